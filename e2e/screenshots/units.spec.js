import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

async function getUnitRoute(backend, name) {
    const unit = await backend.getUnit(name);
    return `/units/${unit.id}`;
}

test('commands', async ({ page, backend, signIn, capture }) => {
    await signIn('manager', await getUnitRoute(backend, 'Lobby'));
    await expect(getControl(page, 'Power', 'switch')).toBeEnabled();
    await capture('cooling');

    await backend.updateUnit('Lobby', { writeDelayMs: 7000 });
    await pressButton(page, 'Increase setpoint');
    await expect(getText(page, 'Sending…')).toBeVisible();
    await capture('sending');

    await expect(getText(page, 'Applied')).toBeVisible();
    await capture('applied');

    await backend.updateUnit('Lobby', { refusal: 'Unsupported Feature' });
    await pressButton(page, 'Heat', 'radio');
    await expect(getText(page, /^Failed: /)).toBeVisible();
    await capture('failed');
});

test('states of a unit', async ({ page, backend, signIn, capture }) => {
    await signIn('technician');
    await backend.updateUnit('Bar', { reachable: false });
    const unitNamesByState = {
        heating: 'Treatment 1',
        off: 'Ballroom',
        fault: 'Room 312',
        unreachable: 'Bar',
    };

    for (const [state, name] of Object.entries(unitNamesByState)) {
        await page.goto(await getUnitRoute(backend, name));
        await expect(getControl(page, 'Power', 'switch')).toBeVisible();
        await capture(state);
    }
});

test('rows that are running, off and stale', async ({ page, context, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Bar');
    await backend.updateUnit('Bar', { reachable: false });
    await signIn('manager', `/sites/${unit.site_id}`);
    await expect(getControl(page, 'Offline 1')).toBeVisible();
    await fillField(page, 'Search units', 'ground');
    await capture('rows', { scrollTo: getText(page, 'Bar') });

    await context.setOffline(true);
    await capture('rows-offline', { scrollTo: getText(page, 'Bar') });
});

test('viewer', async ({ page, backend, signIn, capture }) => {
    await signIn('viewer', await getUnitRoute(backend, 'Lobby'));
    await expect(getText(page, /^View only/)).toBeVisible();
    await capture('viewer');
});

test('offline', async ({ page, context, backend, signIn, capture }) => {
    await signIn('manager', await getUnitRoute(backend, 'Lobby'));
    await expect(getControl(page, 'Power', 'switch')).toBeEnabled();
    await context.setOffline(true);
    await capture('offline');
});
