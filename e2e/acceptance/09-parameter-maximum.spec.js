import { expect, test } from '../support/fixtures.js';
import { typeParameterValue } from '../support/parameters.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

test.use({ equipment: { driver: 'modbus', units: [{ address: '1-01', name: 'Reading room' }] } });

test('acceptance check 9: a value above a parameter’s maximum gets a field error that blocks saving', async ({
    page,
    unit,
    signIn,
}) => {
    await signIn('technician', `/units/${unit.id}`);
    await pressButton(page, 'Service parameters');

    await typeParameterValue(page, 'Highest setpoint', '33');

    await expect(getText(page, 'Enter a value from 16 to 32 °C.')).toBeVisible();
    await expect(getControl(page, 'Review change')).toBeDisabled();
});
