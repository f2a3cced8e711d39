import { addSite } from '../../server/dev/demo/sites.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

const FAULT_TITLE = /No signal from outdoor unit/;

test('open alerts and history', async ({ page, backend, signIn, capture, advanceTime }) => {
    await (await backend.getGateway('Roof plant room')).powerOff();
    await advanceTime(6 * 60_000);
    await signIn('admin', '/alerts');
    await expect(getText(page, 'Roof plant room · Riverside Offices')).toBeVisible();
    await capture('prompt');

    await pressButton(page, 'Turn on');
    await capture('open');
    await capture('open-cards', { scrollTo: getControl(page, FAULT_TITLE) });

    await pressButton(page, 'History', 'radio');
    await pressButton(page, 'Any date');
    await pressButton(page, '90 days');
    await capture('history');
    await capture('history-cards', { scrollTo: getText(page, /^Lasted /).first() });

    await pressButton(page, 'Any severity');
    await capture('severity-filter');
    await pressButton(page, 'Critical', 'radio');
    await getControl(page, / · (Harbour|Central|Riverside)/)
        .first()
        .click();
    await expect(getText(page, 'Cleared')).toBeVisible();
    await capture('detail-cleared');
});

test('acknowledging a fault that came back', async ({ page, backend, signIn, capture }) => {
    await signIn('admin', '/alerts');
    await pressButton(page, FAULT_TITLE);
    await backend.updateUnit('Room 312', { errorCode: null });
    await expect(getText(page, 'Cleared')).toBeVisible();
    await backend.updateUnit('Room 312', { errorCode: 'U4' });
    await expect(getText(page, 'Came back')).toBeVisible();
    await capture('detail-open');

    await pressButton(page, 'Acknowledge');
    await fillField(page, 'Note (optional)', 'Engineer booked for 14:00. Guest moved to 310.');
    await capture('acknowledge');

    await getControl(page.getByRole('dialog').last(), 'Acknowledge').click();
    await expect(getText(page, /^Acknowledged by/)).toBeVisible();
    await capture('detail-acknowledged');

    await pressButton(page, /^Room 312/);
    await expect(getText(page, /^Critical · /)).toBeVisible();
    await capture('unit');
});

test('badges', async ({ page, signIn, capture }) => {
    await signIn('admin');
    await expect(getText(page, /^\d open alerts$/).first()).toBeVisible();
    await capture('site-badges');

    await pressButton(page, /^Harbour Hotel/);
    await expect(getControl(page, 'Alerts')).toBeVisible();
    await capture('site-shortcut');
});

test('no match and offline', async ({ page, context, backend, signIn, capture }) => {
    await backend.server.database.query({ text: "DELETE FROM alerts WHERE severity = 'warning'" });
    await signIn('viewer', '/alerts');
    await pressButton(page, 'Any severity');
    await pressButton(page, 'Warning', 'radio');
    await expect(getText(page, 'No open alerts match')).toBeVisible();
    await capture('no-match');

    await pressButton(page, 'Clear filters');
    await pressButton(page, FAULT_TITLE);
    await expect(getText(page, 'Raised')).toBeVisible();
    await context.setOffline(true);
    await capture('detail-viewer-offline');
});

test('no alerts at all', async ({ page, backend, signIn, capture }) => {
    const site = await addSite(backend, { name: 'Depot' });
    await signIn('admin', `/alerts?siteId=${site.id}`);
    await expect(getText(page, /^None raised/)).toBeVisible();
    await capture('empty-trend');

    await pressButton(page, 'History', 'radio');
    await capture('empty-history');
});

test('notification settings', async ({ page, signIn, capture }) => {
    await signIn('manager', '/settings');
    await expect(getControl(page, 'Allow')).toBeVisible();
    await capture('settings-prompt');

    await pressButton(page, 'Allow');
    await pressButton(page, 'Warning alerts by push', 'switch');
    await pressButton(page, 'Send a test notification');
    await expect(getControl(page, 'Push: Test notification')).toBeVisible();
    await capture('settings-test');
});

test('notifications refused and address unconfirmed', async ({ page, backend, signIn, capture }) => {
    await backend.server.database.query({ text: 'UPDATE users SET email_confirmed = false' });
    await signIn('manager', '/settings');
    await page.evaluate(() => (globalThis.fakePush.state.promptAnswer = 'denied'));
    await pressButton(page, 'Allow');
    await capture('settings-refused', { scrollTo: getControl(page, 'Confirm') });
});
