import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton, submitClaim } from '../support/userActions.js';

test('claim gateway', async ({ page, backend, signIn, advanceTime, capture }) => {
    const site = await backend.getSite('Central Library');
    await signIn('admin', `/gateways/claim?siteId=${site.id}`);
    await expect(getControl(page, 'Claim gateway')).toBeVisible();
    await capture('form');

    await pressButton(page, 'Claim gateway');
    await capture('field-errors');

    await submitClaim(page, { serial: 'PL00000000', claim_code: '123456' });
    await expect(getText(page, 'Code invalid')).toBeVisible();
    await capture('code-invalid');

    await submitClaim(page, await backend.getGateway('Spa wing'));
    await expect(getText(page, 'Already claimed')).toBeVisible();
    await capture('already-claimed');

    const gateway = await backend.getUnclaimedGateway();
    await gateway.powerOff();
    await advanceTime(3 * 60_000);
    await submitClaim(page, gateway);
    await expect(getText(page, 'Gateway offline')).toBeVisible();
    await capture('gateway-offline');
});
