import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('changes to a gateway', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await signIn('admin', `/sites/${site.id}`);
    await pressButton(page, /^Spa wing/);
    await expect(getText(page, 'Firmware')).toBeVisible();
    await capture('detail');

    await pressButton(page, 'Rename gateway');
    await capture('rename');
    await pressButton(page, 'Cancel');

    await pressButton(page, /^Move to another site/);
    await pressButton(page, 'Central Library', 'radio');
    await expect(getControl(page, 'Move')).toBeVisible();
    await capture('move');
    await pressButton(page, 'Move');
    await expect(getText(page, 'Moved to Central Library')).toBeVisible();
    await capture('moved');

    await pressButton(page, /^Release gateway/);
    await capture('release');
    await pressButton(page, 'Release');
    await expect(getText(page, 'Basement plant room')).toBeVisible();
    await capture('released');
});

test('replacing a broken gateway', async ({ page, backend, signIn, advanceTime, capture }) => {
    const gateway = await backend.getGateway('Spa wing');
    await gateway.powerOff();
    await advanceTime(3 * 60_000);
    await signIn('admin', `/gateways/${gateway.id}`);
    await expect(getText(page, 'Offline')).toBeVisible();
    await capture('offline-gateway');

    await pressButton(page, /^Replace gateway/);
    await capture('replace');

    await fillField(page, 'Serial', 'PL23456789AB');
    await fillField(page, 'Claim code', '123456');
    await pressButton(page, 'Replace gateway');
    await expect(getText(page, 'Code invalid')).toBeVisible();
    await capture('replace-refused');
});

test('retiring a unit', async ({ page, backend, signIn, capture }) => {
    const unit = await backend.getUnit('Gym');
    await backend.updateUnit(unit.name, { reachable: false });
    await signIn('admin', `/units/${unit.id}`);
    const decommissionButton = getControl(page, /^Retire unit/);
    await expect(decommissionButton).toBeVisible();
    await capture('unreachable-unit', { scrollTo: decommissionButton });

    await decommissionButton.click();
    await capture('retire');
});
