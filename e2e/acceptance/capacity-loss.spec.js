import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

const TWO_HOURS_MS = 2 * 3_600_000;

test.use({
    equipment: {
        timeScale: 1,
        climate: { mean: 34, amplitude: 0 },
        units: [
            { address: 'L1.100', name: 'Reading room', roomTemperature: 22 },
            { address: 'L1.101', name: 'Archive', roomTemperature: 30 },
        ],
    },
});

test('only the unit that loses its capacity is reported as not reaching its setpoint', async ({
    page,
    gateway,
    signIn,
    advanceTime,
}) => {
    test.slow();
    gateway.emulator.updateUnit('L1.100', { capacity: 0 });
    await advanceTime(TWO_HOURS_MS);

    await signIn('technician', '/alerts');
    await expect(getControl(page, /Not reaching setpoint/)).toHaveCount(1);
    await pressButton(page, /Not reaching setpoint/);

    await expect(getText(page, 'Reading room')).toBeVisible();
    await expect(getText(page, /above its setpoint\.$/)).toBeVisible();
});
