import { expect, test } from '../support/fixtures.js';
import { getControl, getLabelled, getText, pressButton } from '../support/userActions.js';

test('acceptance check 4: a setpoint of 23.5 is applied, shown and audited with before and after', async ({
    page,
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

    await page.goto(`/sites/${unit.site_id}`);
    await pressButton(page, 'Audit');

    const entry = getControl(page, /Setpoint changed/);
    await expect(entry).toContainText('24.0 °C → 23.5 °C');
    await expect(entry).toContainText('manager@example.com');
    await expect(entry).toContainText('Reading room · Library');
    await expect(entry).toContainText('OK');
});
