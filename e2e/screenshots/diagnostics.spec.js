import { expect, test } from '../support/fixtures.js';
import { openParameterEditor } from '../support/parameters.js';
import { fillField, getControl, getText, openInFahrenheit, pressButton } from '../support/userActions.js';

test('alerts with evidence and a snapshot', async ({ page, signIn, capture }) => {
    await signIn('technician', '/alerts');
    await pressButton(page, /Not reaching setpoint/);
    await expect(getText(page, 'Before the alert')).toBeVisible();
    await capture('setpoint-alert');
    await capture('snapshot', { scrollTo: getControl(page, /^Show all/) });

    await openInFahrenheit(page, '/alerts');
    await pressButton(page, /Room too warm/);
    await expect(getText(page, 'Before the alert')).toBeVisible();
    await capture('threshold-alert-fahrenheit');
});

test('thresholds', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await signIn('admin', `/policies?siteId=${site.id}`);
    await capture('policies-link', { scrollTo: getControl(page, /Temperature thresholds/) });
    await pressButton(page, /Temperature thresholds/);
    await expect(getText(page, 'Frost protection')).toBeVisible();
    await capture('thresholds');

    await pressButton(page, /Gym comfort/);
    await capture('editor');
    await fillField(page, 'Temperature', '82');
    await pressButton(page, 'Save threshold');
    await capture('editor-error', { scrollTo: getText(page, /^It applies whether/) });
});

test('a unit without thresholds', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Boardroom');
    await signIn('admin', `/units/${unit.id}`);
    await capture('unit-link', { scrollTo: getControl(page, /Temperature thresholds/) });
    await pressButton(page, /Temperature thresholds/);
    await expect(getText(page, 'No thresholds yet')).toBeVisible();
    await capture('thresholds-empty');
});

test('parameter history', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Spa lounge');
    await signIn('technician', `/units/${unit.id}/parameters`);
    await expect(getText(page, 'Live')).toBeVisible();
    await capture('parameters');
    await pressButton(page, /^Liquid pipe/);
    await expect(getText(page, 'Average')).toBeVisible();
    await capture('history-day');

    await openInFahrenheit(page, `/units/${unit.id}/parameter-history?code=gas_pipe_temp`);
    await pressButton(page, '7 days', 'radio');
    await expect(getText(page, /^Hourly averages/)).toBeVisible();
    await capture('history-week-fahrenheit');

    await page.goto(`/units/${unit.id}/parameters`);
    await openParameterEditor(page, 'Highest setpoint');
    await capture('editor-history-link');

    await backend.server.database.query({ text: 'DELETE FROM parameter_history' });
    await pressButton(page, 'Show history');
    await expect(getText(page, /^No data for this period/)).toBeVisible();
    await capture('history-empty');
});
