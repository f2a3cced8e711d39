import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('site list', async ({ page, context, signIn, capture }) => {
    await signIn('admin');
    await expect(getText(page, 'Harbour Hotel')).toBeVisible();
    await capture('list');

    await fillField(page, 'Search sites and units', 'room 20');
    await expect(getText(page, 'Room 201')).toBeVisible();
    await capture('list-search');

    await fillField(page, 'Search sites and units', 'greenhouse');
    await expect(getText(page, 'No results')).toBeVisible();
    await capture('list-no-results');

    await pressButton(page, 'Clear search');
    await context.setOffline(true);
    await capture('list-offline');
});

test('site list while loading', async ({ page, backend, signIn, capture }) => {
    await stallRequests(page, backend, '/sites');
    await signIn('admin');
    await capture('list-loading');
});

test('site list after a server error', async ({ page, backend, signIn, capture }) => {
    await failRequests(page, backend, '/sites');
    await signIn('admin');
    await expect(getControl(page, 'Try again')).toBeVisible();
    await capture('list-error');
});

test('member without sites', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await backend.server.database.query({ text: "UPDATE members SET site_ids = '{}'" });
    await signIn('viewer');
    await expect(getText(page, 'No sites assigned')).toBeVisible();
    await capture('list-none-assigned');

    await page.goto(`/sites/${site.id}`);
    await expect(getText(page, 'Site not found')).toBeVisible();
    await capture('detail-not-found');

    await page.goto('/sites/new');
    await expect(getText(page, 'Only admins can add sites.')).toBeVisible();
    await capture('add-denied');
});

test('site detail', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await signIn('admin', `/sites/${site.id}`);
    await expect(getText(page, 'Main building')).toBeVisible();
    await capture('detail');

    await pressButton(page, 'Site options');
    await capture('detail-menu');

    await pressButton(page, /^Edit site/);
    await expect(getControl(page, 'Save site')).toBeVisible();
    await capture('edit');

    await pressButton(page, 'Delete site');
    await capture('delete-blocked');
});

test('site with an offline gateway', async ({ page, backend, signIn, advanceTime, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    const gateway = await backend.getGateway('Main building');
    await gateway.powerOff();
    await advanceTime(3 * 60_000);
    await signIn('manager', `/sites/${site.id}`);
    await expect(getText(page, '7 of 54 units online')).toBeVisible();
    await capture('detail-gateway-offline');

    await page.goto('/');
    await expect(getText(page, 'Harbour Hotel')).toBeVisible();
    await capture('list-gateway-offline');
});

test('add site', async ({ page, signIn, capture }) => {
    await signIn('admin', '/sites/new');
    await expect(getControl(page, 'Save site')).toBeVisible();
    await capture('add');

    await pressButton(page, 'Save site');
    await capture('add-field-error');

    await pressButton(page, /^Time zone/);
    await fillField(page, 'Search city or country', 'portugal');
    await capture('add-time-zone');

    await getText(page, 'Lisbon').click();
    await fillField(page, 'Name', 'Depot');
    await pressButton(page, 'Save site');
    await expect(getText(page, 'No gateway yet')).toBeVisible();
    await capture('detail-no-gateway');
});

test("screens opened from a site's shortcuts", async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    const textsByShortcut = {
        Policies: 'Guest rooms',
        Statistics: 'Average setpoint',
        Alerts: 'Alerts per day',
    };
    await signIn('manager', `/sites/${site.id}`);

    for (const [shortcut, text] of Object.entries(textsByShortcut)) {
        await pressButton(page, shortcut);
        await expect(getText(page, text)).toBeVisible();
        await capture(`shortcut-${shortcut.toLowerCase()}`);
        await pressButton(page, 'Back');
    }
});
