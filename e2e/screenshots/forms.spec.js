import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('failed and saving', async ({ page, backend, signIn, capture }) => {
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
});

test('offline and discarded', async ({ page, context, signIn, capture }) => {
    await signIn('admin');
    await pressButton(page, 'Add a site');
    await fillField(page, 'Name', 'Depot');
    await context.setOffline(true);
    await capture('offline');

    await pressButton(page, 'Back');
    await capture('discard');
});

test('password field errors', async ({ page, signIn, capture }) => {
    await signIn('admin', '/account/password');
    await pressButton(page, 'Save password');
    await expect(getText(page, 'Choose a password.')).toBeVisible();
    await capture('password-field-errors');
});

test('loading', async ({ page, backend, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await stallRequests(page, backend, `/sites/${site.id}`);
    await signIn('admin', `/sites/${site.id}/edit`);
    await capture('loading');
});
