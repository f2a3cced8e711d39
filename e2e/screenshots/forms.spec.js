import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('saving, failed, offline and discarded', async ({ page, context, backend, signIn, capture }) => {
    await signIn('admin');
    await pressButton(page, 'Add a site');
    await fillField(page, 'Name', 'Depot');
    await failRequests(page, backend, '/sites');
    await pressButton(page, 'Save site');
    await expect(getControl(page, 'Retry')).toBeVisible();
    await capture('save-failed');

    await stallRequests(page, backend, '/sites');
    await pressButton(page, 'Retry');
    await capture('saving');

    await context.setOffline(true);
    await capture('offline');

    await pressButton(page, 'Back');
    await capture('discard');
});

test('account and organisation', async ({ page, signIn, capture }) => {
    await signIn('admin', '/account/profile');
    await capture('profile');

    await page.goto('/account/password');
    await pressButton(page, 'Save password');
    await expect(getText(page, 'Choose a password.')).toBeVisible();
    await capture('password-field-errors');

    await page.goto('/organisation/rename');
    await expect(getControl(page, 'Back')).toBeVisible();
    await capture('rename-organisation');
});
