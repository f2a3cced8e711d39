import { expect, test } from '../support/fixtures.js';
import { getText } from '../support/userActions.js';

test('site list', async ({ page, signIn, capture }) => {
    await signIn('admin');
    await expect(getText(page, 'Harbour Hotel')).toBeVisible();
    await capture('list');
});
