import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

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
