import { expect, test } from '../support/fixtures.js';
import { confirmParameterChange, typeParameterValue } from '../support/parameters.js';
import { fillField, getControl, getText } from '../support/userActions.js';

const WINDOW_DELAY_REGISTER = 13;

test.use({
    equipment: {
        driver: 'jsmodbus',
        units: [{ address: '1' }],
        // An Intesis interface: on, cool, fan high, louvre 2, 22.0 °C, room 24.6 °C, and a delay of 15 min.
        holding: { 0: [1, 4, 4, 2, 220, 246], [WINDOW_DELAY_REGISTER]: 15 },
        configuration: {
            profile: 'intesis',
            slave_id: 1,
            units: [{}],
            settings: { brand: 'Daikin', fan_steps: 4 },
        },
    },
});

test('a parameter written in the app changes the register of an independent Modbus server', async ({
    page,
    backend,
    gateway,
    signIn,
}) => {
    const { units } = await backend.clients.admin.get(`/gateways/${gateway.id}`);
    await signIn('technician', `/units/${units[0].id}/parameters`);
    await typeParameterValue(page, 'Switch-off delay', '25');

    await confirmParameterChange(page);

    await expect(getText(page, 'Applied')).toBeVisible();
    await expect(getControl(page, /^Switch-off delay.* 25 min /)).toBeVisible();
    expect(gateway.emulator.getHoldingWord(WINDOW_DELAY_REGISTER)).toBe(25);
    const { items } = await backend.clients.admin.get('/audit');
    expect(items[0]).toMatchObject({ action: 'command.parameter', result: 'ok' });
});

test.describe('with an emulated CoolMaster', () => {
    test.use({ equipment: { driver: 'modbus', units: [{ address: '1-01', name: 'Reading room' }] } });

    test('a row follows the equipment while the screen is open', async ({ page, backend, unit, signIn }) => {
        await signIn('technician', `/units/${unit.id}/parameters`);
        await fillField(page, 'Search code or label', 'filter_sign');
        await expect(getControl(page, /^Filter sign.* Off /)).toBeVisible();

        await backend.updateUnit(unit.name, { filterDirty: true });

        await expect(getControl(page, /^Filter sign.* On /)).toBeVisible();
    });
});
