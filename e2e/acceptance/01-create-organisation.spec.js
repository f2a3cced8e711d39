import { PASSWORD } from '../../server/dev/demo/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { createOrganisation, getControl, getText, signUp } from '../support/userActions.js';

test('acceptance check 1: a new organisation has an empty Sites list with "Add a site"', async ({ page }) => {
    await signUp(page, { email: 'owner@example.com', password: PASSWORD });

    await createOrganisation(page, 'North Campus');

    await expect(getText(page, 'North Campus')).toBeVisible();
    await expect(getText(page, 'No sites yet')).toBeVisible();
    await expect(getControl(page, 'Add a site')).toBeEnabled();
});
