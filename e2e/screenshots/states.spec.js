import { randomUUID } from 'node:crypto';
import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

// Each test opens every screen in turn.
test.slow();

/** Each screen's route, and the API path of its content. */
async function listScreens(backend) {
    const unit = await backend.getUnit('Lobby');
    const gateway = await backend.getGateway('Spa wing');
    const modbusUnit = await backend.getUnit('Spa lounge');
    const historyPath = `/units/${modbusUnit.id}/parameter-history`;
    const [alert] = (await backend.clients.admin.get('/alerts', { state: 'active' })).items;
    const sitePath = `/sites/${unit.site_id}`;
    return [
        { name: 'site', route: sitePath },
        { name: 'unit', route: `/units/${unit.id}` },
        { name: 'gateway', route: `/gateways/${gateway.id}` },
        { name: 'alerts', route: '/alerts' },
        { name: 'alert', route: `/alerts/${alert.id}` },
        { name: 'statistics', route: '/statistics', apiPath: '/usage' },
        { name: 'policies', route: '/policies' },
        { name: 'holidays', route: `${sitePath}/holidays`, apiPath: `${sitePath}/schedule-exceptions` },
        { name: 'commissioning', route: `${sitePath}/units`, apiPath: sitePath },
        { name: 'thresholds', route: `${sitePath}/thresholds` },
        { name: 'parameter-history', route: `${historyPath}?code=gas_pipe_temp`, apiPath: historyPath },
    ].map((screen) => ({ apiPath: screen.route, ...screen }));
}

test('loading', async ({ page, backend, signIn, capture }) => {
    const screens = await listScreens(backend);
    await Promise.all(screens.map(({ apiPath }) => stallRequests(page, backend, apiPath)));
    await signIn('admin');
    for (const { name, route } of screens) {
        await page.goto(route);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await capture(`${name}-loading`);
    }
});

test('server error', async ({ page, backend, signIn, capture }) => {
    const screens = await listScreens(backend);
    await Promise.all(screens.map(({ apiPath }) => failRequests(page, backend, apiPath)));
    await signIn('admin');
    for (const { name, route } of screens) {
        await page.goto(route);
        await expect(getControl(page, 'Try again')).toBeVisible();
        await capture(`${name}-error`);
    }
});

test('offline', async ({ page, context, backend, signIn, capture }) => {
    await signIn('admin');
    for (const { name, route, apiPath } of await listScreens(backend)) {
        await context.setOffline(false);
        await Promise.all([
            page.waitForResponse((response) => response.url().startsWith(backend.server.url + apiPath)),
            page.goto(route),
        ]);
        await page.waitForLoadState('networkidle');
        await context.setOffline(true);
        await expect(getText(page, /^No internet/)).toBeVisible();
        await capture(`${name}-offline`);
    }
});

test('denied', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Lobby');
    const gateway = await backend.getGateway('Spa wing');
    const routesByName = {
        commissioning: `/sites/${unit.site_id}/units`,
        'replace-gateway': `/gateways/${gateway.id}/replace`,
        'add-threshold': `/sites/${unit.site_id}/thresholds/new`,
        'add-policy': `/policies/new?siteId=${unit.site_id}`,
    };
    await signIn('viewer');
    for (const [name, route] of Object.entries(routesByName)) {
        await page.goto(route);
        await expect(getControl(page, 'Back')).toBeVisible();
        await capture(`${name}-denied`);
    }
});

test('not found', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Spa lounge');
    const routesByName = {
        unit: `/units/${randomUUID()}`,
        alert: `/alerts/${randomUUID()}`,
        gateway: `/gateways/${randomUUID()}`,
        policy: `/policies/${randomUUID()}`,
        member: `/users/${randomUUID()}`,
        threshold: `/sites/${unit.site_id}/thresholds/${randomUUID()}`,
        parameter: `/units/${unit.id}/parameter-history?code=unknown`,
        page: '/unknown',
    };
    await signIn('admin');
    for (const [name, route] of Object.entries(routesByName)) {
        await page.goto(route);
        await expect(getText(page, /not found|doesn’t exist/).first()).toBeVisible();
        await capture(`${name}-not-found`);
    }
});

test('tabs of a member without sites', async ({ page, backend, signIn, capture }) => {
    await backend.server.database.query({ text: "UPDATE members SET site_ids = '{}'" });
    await signIn('manager');
    for (const tab of ['Alerts', 'Statistics', 'Policies']) {
        await pressButton(page, tab, 'tab');
        await capture(`${tab.toLowerCase()}-empty`);
    }
});
