import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('a replacement gateway takes over a unit, which then obeys commands', async ({
    page,
    backend,
    gateway,
    unit,
    signIn,
}) => {
    await gateway.powerOff();
    const newGateway = await backend.addGateway({ units: [{ address: unit.address, setpoint: 24 }] });
    await signIn('admin', `/gateways/${gateway.id}/replace`);
    await fillField(page, 'Serial', newGateway.serial);
    await fillField(page, 'Claim code', newGateway.claim_code);
    await pressButton(page, 'Replace gateway');

    await pressButton(page, /^Reading room.*Cool to/);
    await pressButton(page, 'Decrease setpoint');

    await expect(getText(page, 'Applied')).toBeVisible();
    expect(newGateway.emulator.getUnit(unit.address).setpoint).toBe(23.5);
});

test('a decommissioned unit is not added again when the bridge reconnects', async ({
    page,
    backend,
    site,
    unit,
    signIn,
}) => {
    await backend.updateUnit(unit.name, { reachable: false });
    await signIn('admin', `/units/${unit.id}`);
    await pressButton(page, /^Retire unit/);
    await pressButton(page, 'Retire');
    await expect(page).toHaveURL(new RegExp(`/sites/${site.id}`));

    await backend.updateUnit('Archive', { setpoint: 19 });

    await expect(getControl(page, /^Archive.*Cool to 19/)).toBeVisible();
    await expect(getText(page, unit.name)).toBeHidden();
});
