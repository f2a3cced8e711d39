import { expect, test } from '../support/fixtures.js';
import { getText, pressButton, submitClaim } from '../support/userActions.js';

test('acceptance check 2: a claimed gateway shows online, and its units appear within 60 s', async ({
    page,
    backend,
    site,
    equipment,
    signIn,
}) => {
    const gateway = await backend.addGateway(equipment);
    await signIn('admin', `/sites/${site.id}`);
    await pressButton(page, 'Claim a gateway');

    await submitClaim(page, gateway);

    await expect(getText(page, '3 of 3 units online')).toBeVisible({ timeout: 60_000 });
    await expect(getText(page, 'Online')).toBeVisible();
    for (const { name } of equipment.units) {
        await expect(getText(page, name)).toBeVisible();
    }
});
