import { readFile } from 'node:fs/promises';
import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, openInFahrenheit, pressButton } from '../support/userActions.js';

const LONG_POLICY_NAME = 'Opening hours of the reading rooms during examination weeks';
const A4_VIEWPORT = { width: 688, height: 1000 };

async function openAuditTrail({ page, signIn }, role = 'admin') {
    await signIn(role, '/audit');
    await expect(getControl(page, 'Export')).toBeEnabled();
}

test('audit trail and its filters', async ({ page, context, signIn, capture }) => {
    await openAuditTrail({ page, signIn });
    await capture('list');

    await pressButton(page, /Setpoint refused/);
    await capture('entry-denied');
    await pressButton(page, 'Show only this unit');
    await expect(getControl(page, 'Bar')).toBeVisible();
    await capture('one-unit');

    await pressButton(page, 'Action');
    await capture('action-filter');
    await pressButton(page, 'Service parameters', 'radio');
    await expect(getText(page, 'No matching entries')).toBeVisible();
    await capture('no-results');

    await pressButton(page, 'Clear filters');
    await context.setOffline(true);
    await capture('offline');
});

test('long entry in °F', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Central Library');
    const entries = [
        { weekdays: [1, 2, 3, 4, 5], time: '07:30', action: { power: true, mode: 'cool', setpoint: 22 } },
        { weekdays: [6, 7], time: '18:00', action: { power: false } },
    ];
    const policy = {
        name: LONG_POLICY_NAME,
        type: 'schedule',
        scope: 'site',
        config: { entries },
        enabled: false,
    };
    await backend.clients.manager.post('/policies', { site_id: site.id, ...policy });
    await signIn('manager');
    await openInFahrenheit(page, '/audit');
    await expect(getControl(page, 'Export')).toBeEnabled();
    await capture('list-fahrenheit');

    await getControl(page, /Policy added/)
        .first()
        .click();
    await capture('entry-long');
});

test('exported document', async ({ page, signIn, capture }) => {
    await openAuditTrail({ page, signIn });
    await pressButton(page, 'Export');
    await capture('export');

    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, /Document/);
    const markup = await readFile(await (await downloadPromise).path(), 'utf8');
    const documentPage = await page.context().newPage();
    await documentPage.setViewportSize(A4_VIEWPORT);
    await documentPage.setContent(markup);
    await documentPage.screenshot({ path: 'screenshots/audit/document.png' });
});

test('document that would be too long', async ({ page, backend, signIn, capture }) => {
    await backend.server.database.query({
        text: `INSERT INTO audit_entries (org_id, actor_type, action, result, at)
            SELECT id, 'system', 'schedule.skip', 'failed', '2020-01-01' FROM organisations, generate_series(1, 1000)`,
    });
    await openAuditTrail({ page, signIn });
    await pressButton(page, 'Export');
    await pressButton(page, /Document/);
    await expect(getText(page, 'Too long for a PDF')).toBeVisible();
    await capture('export-too-long');
});

test('audit trail while loading', async ({ page, backend, signIn, capture }) => {
    await stallRequests(page, backend, '/audit');
    await signIn('admin', '/audit');
    await capture('loading');
});

test('audit trail after a server error', async ({ page, backend, signIn, capture }) => {
    await failRequests(page, backend, '/audit');
    await signIn('admin', '/audit');
    await expect(getControl(page, 'Try again')).toBeVisible();
    await capture('error');
});

test('audit trail for a role without access', async ({ signIn, capture }) => {
    await signIn('viewer', '/audit');
    await capture('denied');
});
