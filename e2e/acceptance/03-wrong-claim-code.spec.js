import { expect, test } from '../support/fixtures.js';
import { getText, pressButton, submitClaim } from '../support/userActions.js';

test('acceptance check 3: a wrong code shows "Code invalid" and adds no gateway', async ({
    page,
    backend,
    site,
    signIn,
}) => {
    const { serial, claim_code } = await backend.getUnclaimedGateway();
    const wrongCode = claim_code === '000000' ? '111111' : '000000';
    await signIn('admin', `/sites/${site.id}`);
    await pressButton(page, 'Claim a gateway');

    await submitClaim(page, { serial, claim_code: wrongCode });

    await expect(getText(page, 'Code invalid')).toBeVisible();
    const { gateways } = await backend.clients.admin.get(`/sites/${site.id}`);
    expect(gateways).toEqual([]);
});
