import { addSite } from '../../server/dev/demo/sites.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

const FLOOR_COUNT = 5;
const UNITS_PER_FLOOR = 100;

function createFloorGateway(floor) {
    const units = Array.from({ length: UNITS_PER_FLOOR }, (_, index) => ({
        address: `L1.${100 + index}`,
        name: `Room ${floor * 1000 + index + 1}`,
        zone: `Floor ${floor}`,
        power: index % 4 !== 1,
        mode: index % 7 === 2 ? 'heat' : 'cool',
    }));
    return { name: `Riser ${floor}`, units };
}

test('a site with 500 units', async ({ page, backend, signIn, capture }) => {
    test.slow();
    const gateways = Array.from({ length: FLOOR_COUNT }, (_, index) => createFloorGateway(index + 1));
    await addSite(backend, { name: 'Airport Hotel', gateways });
    await signIn('admin');
    await expect(getText(page, '500 of 500')).toBeVisible();
    await capture('list');

    await pressButton(page, /^Airport Hotel/);
    await expect(getControl(page, 'Select units')).toBeVisible();
    await capture('site');

    await pressButton(page, 'Select units');
    await pressButton(page, 'Select all units');
    await capture('selection');

    await pressButton(page, 'Setpoint');
    await capture('group-setpoint');
});
