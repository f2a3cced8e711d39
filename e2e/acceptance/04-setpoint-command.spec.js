import { expect, test } from '../support/fixtures.js';
import { getLabelled, getText, pressButton } from '../support/userActions.js';

test('acceptance check 4: a setpoint of 23.5 is applied, shown and audited with before and after', async ({
    page,
    backend,
    gateway,
    unit,
    signIn,
}) => {
    await signIn('manager', `/units/${unit.id}`);
    await expect(getLabelled(page, 'Setpoint 24.0 °C')).toBeVisible();

    await pressButton(page, 'Decrease setpoint');

    await expect(getText(page, 'Applied')).toBeVisible();
    await expect(getLabelled(page, 'Setpoint 23.5 °C')).toBeVisible();
    expect(gateway.emulator.getUnit(unit.address).setpoint).toBe(23.5);
    const { items } = await backend.clients.manager.get('/audit');
    expect(items[0]).toMatchObject({
        unit_id: unit.id,
        before: { setpoint: 24 },
        after: { setpoint: 23.5 },
        result: 'ok',
    });
});
