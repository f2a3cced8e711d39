import { PASSWORD } from '../../server/dev/demo/accounts.js';
import { expect, test } from '../support/fixtures.js';
import {
    createOrganisation,
    getControl,
    getText,
    pressButton,
    signUp,
    submitSignIn,
} from '../support/userActions.js';

test('sign in', async ({ page, capture }) => {
    await page.goto('/');
    await expect(getControl(page, 'Sign in')).toBeVisible();
    await capture('sign-in');

    await pressButton(page, 'Sign in');
    await capture('sign-in-field-errors');

    await submitSignIn(page, { email: 'admin@example.com', password: 'not the password' });
    await capture('sign-in-refused');
});

test('expired session', async ({ page, backend, signIn, capture }) => {
    await signIn('manager');
    await backend.expireTokens({ includeRefreshTokens: true });
    await page.reload();
    await expect(getText(page, /Your session has ended/)).toBeVisible();
    await capture('session-expired');
});

test('sign up', async ({ page, capture }) => {
    await page.goto('/sign-up');
    await expect(getControl(page, 'Create account')).toBeVisible();
    await capture('sign-up');

    await signUp(page, { email: 'admin@example.com', password: PASSWORD });
    await expect(getText(page, /already exists/)).toBeVisible();
    await capture('sign-up-address-taken');
});

test('create organisation', async ({ page, capture }) => {
    await signUp(page, { email: 'owner@example.com', password: PASSWORD });
    await expect(getControl(page, 'Create organisation')).toBeVisible();
    await capture('create-organisation');

    await createOrganisation(page, 'N');
    await capture('create-organisation-field-error');

    await createOrganisation(page, 'Northern Counties Facilities and Building Services Partners');
    await expect(getText(page, 'No sites yet')).toBeVisible();
    await capture('new-organisation-long-name');
});
