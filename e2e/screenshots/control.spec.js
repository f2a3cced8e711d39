import { addSite } from '../../server/dev/demo/sites.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('search, filters and selection', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await signIn('manager', `/sites/${site.id}`);
    await expect(getControl(page, 'Select units')).toBeVisible();
    await capture('site');

    await pressButton(page, 'Offline 0');
    await capture('filter-empty', { scrollTo: getControl(page, 'Clear filter') });
    await pressButton(page, 'Clear filter');

    await fillField(page, 'Search units', 'ground');
    await pressButton(page, 'Select all in Ground floor');
    await capture('selection', { scrollTo: getText(page, 'Lobby') });

    for (const action of ['Power', 'Mode', 'Setpoint', 'Fan', 'Zone']) {
        await pressButton(page, action);
        await capture(`sheet-${action.toLowerCase()}`);
        await pressButton(page, 'Close');
        await expect(getControl(page, 'Close')).toBeHidden();
    }
});

test('group command results', async ({ page, backend, signIn, capture }) => {
    const units = [
        { name: 'Atrium', refusal: 'Unsupported Feature' },
        { name: 'Studio A', setpointLimits: [24, 28] },
        { name: 'Studio B', zone: 'Archive' },
        { name: 'Studio C', writeDelayMs: 4_000 },
        { name: 'Studio D' },
        { name: 'Workshop' },
    ].map((unit, index) => ({ ...unit, address: `L1.${100 + index}`, setpoint: 24 + (index % 2) }));
    const site = await addSite(backend, { name: 'Arts Centre', gateways: [{ name: 'Roof', units }] });
    await backend.clients.admin.post('/policies', {
        site_id: site.id,
        name: 'Collections',
        type: 'setpoint_limits',
        zones: ['Archive'],
        config: { min: 23, max: 26 },
    });
    await backend.updateUnit('Workshop', { reachable: false });
    await signIn('admin', `/sites/${site.id}`);
    await expect(getControl(page, 'Offline 1')).toBeVisible();
    await pressButton(page, 'Select units');
    await pressButton(page, 'Select all units');
    await pressButton(page, 'Setpoint');
    await pressButton(page, 'Apply to 6 units');

    await pressButton(page, 'Hide');
    await capture('progress');
    await pressButton(page, /^Setpoint 22/);
    await expect(getControl(page, /^Retry/)).toBeVisible();
    await capture('results');
});

test('commissioning', async ({ page, backend, signIn, capture }) => {
    const units = Array.from({ length: 30 }, (_, index) => ({
        address: `L1.${100 + index}`,
        power: index === 2,
    }));
    const site = await addSite(backend, { name: 'Student Halls', gateways: [{ name: 'Roof', units }] });
    await signIn('admin', `/sites/${site.id}`);
    await expect(getControl(page, 'Name units')).toBeVisible();
    await capture('unnamed');

    await pressButton(page, 'Name units');
    await expect(getText(page, '0 of 30 units named')).toBeVisible();
    await capture('commissioning');

    await pressButton(page, /^L1\.100/);
    await fillField(page, 'Name', 'Room 101');
    await fillField(page, 'Zone', 'First floor');
    await fillField(page, 'Units to name', '14');
    await capture('name-series');

    await pressButton(page, 'Save and next');
    await expect(getText(page, 'Saved up to Room 114.')).toBeVisible();
    await capture('name-next');

    await pressButton(page, 'Back');
    await expect(getText(page, '14 of 30 units named')).toBeVisible();
});

test('maintenance mode', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Lobby');
    await signIn('admin', `/units/${unit.id}`);
    await pressButton(page, /^Maintenance mode/);
    await capture('maintenance-sheet');

    await pressButton(page, 'Start maintenance');
    await expect(getControl(page, 'End maintenance')).toBeVisible();
    await capture('maintenance', { scrollTo: getControl(page, 'End maintenance') });

    await page.goto(`/sites/${unit.site_id}`);
    await fillField(page, 'Search units', 'lobby');
    await capture('maintenance-row', { scrollTo: getText(page, /^Maintenance · /) });
});
