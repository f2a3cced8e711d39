import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getLabelled, getText, pressButton } from '../support/userActions.js';

test('acceptance check 5: limits of 20–26 reject 28 by name, send nothing and audit the denial', async ({
    page,
    backend,
    gateway,
    unit,
    signIn,
}) => {
    await signIn('manager', '/policies');
    await pressButton(page, 'Add a policy');
    await fillField(page, 'Name', 'Reading comfort');
    await pressButton(page, 'Save policy');
    await expect(getText(page, 'Setpoint 20–26 °C')).toBeVisible();
    await page.goto(`/units/${unit.id}`);
    await expect(getText(page, '“Reading comfort” allows 20–26 °C')).toBeVisible();

    // Eight quick taps of 0.5 °C make one command, from 24 to 28.
    await getControl(page, 'Increase setpoint').click({ clickCount: 8 });

    await expect(getText(page, /^Failed: .*Reading comfort/)).toBeVisible();
    await expect(getLabelled(page, 'Setpoint 24.0 °C')).toBeVisible();
    expect(gateway.emulator.writeCommands).toEqual([]);
    const { items } = await backend.clients.manager.get('/audit');
    expect(items[0]).toMatchObject({
        unit_id: unit.id,
        policy_name: 'Reading comfort',
        after: { setpoint: 28 },
        result: 'denied',
    });
});
