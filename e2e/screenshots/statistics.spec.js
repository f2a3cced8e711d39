import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../scripts/expoCli.js';
import { addSite } from '../../server/dev/demo/sites.js';
import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, openInFahrenheit, pressButton } from '../support/userActions.js';

const MONTH_PATTERN = /^[A-Z][a-z]+ \d{4}$/;

async function openStatistics({ backend, signIn, page }) {
    const site = await backend.getSite('Harbour Hotel');
    await signIn('manager', `/statistics?siteId=${site.id}`);
    await expect(getText(page, 'Most used units')).toBeVisible();
}

test('site', async ({ page, backend, signIn, capture }) => {
    await openStatistics({ page, backend, signIn });
    await getControl(page, /Operating hours by day/, 'img').click({ position: { x: 120, y: 80 } });
    await capture('days');
    await capture('most-used', { scrollTo: getControl(page, 'Show more units') });

    await pressButton(page, 'Week', 'radio');
    await expect(getControl(page, /Operating hours by week/, 'img')).toBeVisible();
    await capture('weeks');

    await pressButton(page, 'Month', 'radio');
    await expect(getControl(page, /Operating hours by month/, 'img')).toBeVisible();
    await capture('months');

    await pressButton(page, 'All units');
    await capture('unit-filter');
});

test('unit in °F', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Boardroom');
    await signIn('viewer');
    await openInFahrenheit(page, `/statistics?unitId=${unit.id}`);
    await pressButton(page, '14 days');
    await capture('dates');
    await pressButton(page, '90 days');
    await expect(getText(page, 'Average setpoint')).toBeVisible();
    await capture('unit');
});

test('no data', async ({ page, backend, signIn, capture }) => {
    const site = await addSite(backend, {
        name: 'St Bartholomew’s Conference and Exhibition Centre, East Wing',
    });
    await signIn('admin', `/statistics?siteId=${site.id}`);
    await expect(getText(page, 'No data for this period')).toBeVisible();
    await capture('no-data');
});

test('offline', async ({ page, context, backend, signIn, capture }) => {
    await openStatistics({ page, backend, signIn });
    await context.setOffline(true);
    await pressButton(page, 'Week', 'radio');
    await expect(getText(page, 'Not available offline')).toBeVisible();
    await capture('offline');
});

test('24 h chart', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Lobby');
    await signIn('manager', `/units/${unit.id}`);
    const chart = getControl(page, /last 24 hours/, 'img');
    await chart.click();
    await capture('history', { scrollTo: chart });
});

test('monthly report that does not load', async ({ page, context, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await openStatistics({ page, backend, signIn });
    await failRequests(page, backend, `/sites/${site.id}/report`);
    await pressButton(page, 'Export');
    await pressButton(page, /Monthly report/);
    await getControl(page, MONTH_PATTERN, 'radio').first().click();
    await expect(getControl(page, 'Retry')).toBeVisible();
    await capture('report-error');

    await stallRequests(page, backend, `/sites/${site.id}/report`);
    await pressButton(page, 'Retry');
    await capture('report-loading');

    await context.setOffline(true);
    await expect(getControl(page, 'Export')).toBeDisabled();
    await capture('report-offline');
});

test('monthly report', async ({ page, context, backend, signIn, capture }) => {
    await openStatistics({ page, backend, signIn });
    await pressButton(page, 'Export');
    await capture('export');
    await pressButton(page, /Monthly report/);
    const lastMonth = getControl(page, MONTH_PATTERN, 'radio').first();
    await expect(lastMonth).toBeVisible();
    await capture('report-months');

    const [download] = await Promise.all([page.waitForEvent('download'), lastMonth.click()]);
    const reportPage = await context.newPage();
    await reportPage.setContent(await readFile(await download.path(), 'utf8'));
    await reportPage.pdf({
        path: path.join(REPOSITORY_DIRECTORY, 'screenshots/statistics/report.pdf'),
        preferCSSPageSize: true,
    });
});
