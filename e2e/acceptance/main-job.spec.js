import { PASSWORD } from '../../server/dev/demo/accounts.js';
import { expect, test } from '../support/fixtures.js';
import {
    createOrganisation,
    fillField,
    getLabelled,
    getText,
    pressButton,
    signUp,
    submitClaim,
} from '../support/userActions.js';

test('a new user goes from sign-up to an applied command', async ({ page, backend, equipment }) => {
    const gateway = await backend.addGateway(equipment);

    await test.step('create an account, an organisation and a site', async () => {
        await signUp(page, { email: 'owner@example.com', password: PASSWORD });
        await createOrganisation(page, 'North Campus');
        await pressButton(page, 'Add a site');
        await fillField(page, 'Name', 'Library');
        await pressButton(page, 'Save site');
    });

    await test.step('claim the gateway and see a unit update live', async () => {
        await pressButton(page, 'Claim a gateway');
        await submitClaim(page, gateway);
        await expect(getText(page, '25.0°')).toBeVisible();
        await backend.updateUnit('Reading room', { roomTemperature: 26.4 });
        await expect(getText(page, '26.4°')).toBeVisible();
    });

    await test.step('set 23.5 on equipment that is slow to take it', async () => {
        await backend.updateUnit('Reading room', { writeDelayMs: 1500 });
        await getText(page, 'Reading room').click();
        await pressButton(page, 'Decrease setpoint');
        await expect(getText(page, 'Sending…')).toBeVisible();
        await expect(getText(page, 'Applied')).toBeVisible();
        await expect(getLabelled(page, 'Setpoint 23.5 °C')).toBeVisible();
    });

    expect(gateway.emulator.writeCommands).toEqual(['temp L1.100 23.5']);
});
