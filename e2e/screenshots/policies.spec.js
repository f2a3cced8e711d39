import { expect, test } from '../support/fixtures.js';
import {
    fillField,
    getControl,
    getLabelled,
    getText,
    openInFahrenheit,
    pressButton,
} from '../support/userActions.js';

async function getPoliciesRoute(backend, siteName) {
    const site = await backend.getSite(siteName);
    return `/policies?siteId=${site.id}`;
}

test('list and limits', async ({ page, context, backend, signIn, capture }) => {
    await signIn('manager', await getPoliciesRoute(backend, 'Harbour Hotel'));
    await expect(getText(page, 'Public areas')).toBeVisible();
    await capture('list');

    await getText(page, 'Public areas').click();
    await getControl(page, 'Increase minimum').click({ clickCount: 5 });
    await expect(getControl(page, 'Show')).toBeVisible();
    await capture('limits', { scrollTo: getControl(page, 'Show') });

    await pressButton(page, 'Show');
    await capture('changes');
    await pressButton(page, 'Close');

    await pressButton(page, /^Ground floor/);
    await capture('zones');
    await pressButton(page, 'Done');

    const { items } = await backend.clients.admin.get('/policies');
    const policy = items.find(({ name }) => name === 'Public areas');
    await backend.clients.admin.put(`/policies/${policy.id}`, { ...policy, config: { min: 21, max: 26 } });
    await pressButton(page, 'Save policy');
    await expect(getControl(page, 'Load theirs')).toBeVisible();
    await capture('edit-conflict');
    await pressButton(page, 'Load theirs');

    await pressButton(page, 'Back');
    await context.setOffline(true);
    await capture('offline');
});

test('schedule and schedule exceptions', async ({ page, backend, signIn, capture }) => {
    await signIn('admin', await getPoliciesRoute(backend, 'Central Library'));
    await getText(page, 'Opening hours').click();
    await expect(getText(page, 'Week')).toBeVisible();
    await capture('schedule');

    await pressButton(page, /^08:00/);
    await getControl(page, 'Decrease setpoint').click({ clickCount: 6 });
    await capture('entry');
    await pressButton(page, 'Done');
    const warning = getText(page, /^The 08:00 entry/);
    await expect(warning).toBeVisible();
    await capture('schedule-warning', { scrollTo: warning });
    await pressButton(page, 'Save policy');

    await pressButton(page, /^Holidays/);
    await expect(getText(page, 'Winter closure')).toBeVisible();
    await capture('holidays');

    await pressButton(page, 'Add a holiday');
    await capture('holiday-dates');
});

test('new policy', async ({ page, backend, signIn, capture }) => {
    await signIn('admin', await getPoliciesRoute(backend, 'Riverside Offices'));
    await pressButton(page, 'Add a policy');
    await pressButton(page, 'Mode lock', 'radio');
    await pressButton(page, 'Units', 'radio');
    await pressButton(page, 'Save policy');
    await capture('field-errors');

    await fillField(page, 'Name', 'Winter heating');
    await pressButton(page, 'Heat', 'checkbox');
    await pressButton(page, 'Site', 'radio');
    const conflict = getText(page, /^This conflicts with/);
    await expect(conflict).toBeVisible();
    await capture('conflict', { scrollTo: conflict });

    await pressButton(page, 'Auto-off', 'radio');
    await expect(getLabelled(page, 'Switch off after')).toBeVisible();
    await capture('auto-off');
});

test('viewer in °F', async ({ page, backend, signIn, capture }) => {
    await signIn('viewer');
    await openInFahrenheit(page, await getPoliciesRoute(backend, 'Harbour Hotel'));
    await expect(getText(page, /^View only/)).toBeVisible();
    await capture('viewer-list');

    await getText(page, 'Guest rooms').click();
    await expect(getText(page, 'Minimum')).toBeVisible();
    await capture('viewer-policy');
});

test('empty', async ({ page, backend, signIn, capture }) => {
    const site = await backend.clients.admin.post('/sites', { name: 'Depot', timezone: 'Europe/Berlin' });
    await signIn('admin', `/policies?siteId=${site.id}`);
    await expect(getText(page, 'No policies yet')).toBeVisible();
    await capture('empty');
});

test('unit', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Lobby');
    const lock = {
        name: 'Summer',
        type: 'mode_lock',
        unit_ids: [unit.id],
        config: { modes: ['cool', 'fan'] },
    };
    await backend.clients.admin.post('/policies', { ...lock, site_id: unit.site_id });
    await signIn('manager', `/units/${unit.id}`);
    await expect(getText(page, /^“Public areas” allows/)).toBeVisible();
    await capture('unit');

    await pressButton(page, 'Heat', 'radio');
    await expect(getText(page, /^Failed: /)).toBeVisible();
    await capture('unit-refused');
    await capture('unit-next-action', { scrollTo: getText(page, /^Next: /) });
});
