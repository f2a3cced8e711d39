import { expect, test } from '../support/fixtures.js';
import { getControl, pressButton } from '../support/userActions.js';

test('settings', async ({ page, signIn, capture }) => {
    await signIn('admin', '/settings');
    await expect(getControl(page, /^Sign out/)).toBeVisible();
    await capture('settings');
    await capture('settings-end', { scrollTo: getControl(page, /^Sign out/) });

    await pressButton(page, /^Sign out/);
    await capture('sign-out');
});
