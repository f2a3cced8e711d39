import { PASSWORD } from '../../server/dev/demo/accounts.js';
import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { takeMailedCode } from '../support/mail.js';
import {
    createOrganisation,
    fillField,
    getControl,
    getText,
    pressButton,
    signUp,
} from '../support/userActions.js';

test('users', async ({ page, backend, context, signIn, capture }) => {
    const site = await backend.getSite('Harbour Hotel');
    await backend.clients.admin.post('/users', {
        email: 'new@example.com',
        role: 'technician',
        site_ids: [site.id],
    });
    await backend.clients.viewer.patch('/me', {
        name: 'Reception and Guest Services, Night Shift and Weekend Cover',
    });
    await signIn('admin', '/users');
    await expect(getText(page, 'new@example.com')).toBeVisible();
    await capture('users');

    await pressButton(page, /^manager@/);
    await capture('member');
    await pressButton(page, 'Remove member');
    await capture('remove-member');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');

    await pressButton(page, /^admin@/);
    await capture('only-admin');
    await pressButton(page, 'Remove member');
    await capture('remove-only-admin');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');

    await pressButton(page, /^new@/);
    await capture('open-invite');
    await pressButton(page, 'Back');

    await context.setOffline(true);
    await expect(getControl(page, 'Invite someone')).toBeDisabled();
    await capture('users-offline');
});

test('users loading and failed', async ({ page, backend, signIn, capture }) => {
    await stallRequests(page, backend, '/users');
    await signIn('admin', '/users');
    await capture('users-loading');

    await failRequests(page, backend, '/users');
    await page.reload();
    await expect(getControl(page, 'Try again').first()).toBeVisible();
    await capture('users-failed');
});

test('invite', async ({ page, signIn, capture }) => {
    await signIn('admin', '/users/invite');
    await expect(getControl(page, /^Assign all/)).toBeVisible();
    await capture('invite');

    await fillField(page, 'E-mail', 'viewer@example.com');
    await pressButton(page, 'Send invite');
    await expect(getText(page, 'This person is already a member or invited.')).toBeVisible();
    await capture('invite-refused');
});

test('organisations', async ({ page, backend, signIn, capture }) => {
    await backend.clients.admin.post('/organisations', { name: 'Westfield Logistics' });
    await signIn('admin', '/settings');
    await capture('settings');
    await pressButton(page, 'Switch organisation');
    await capture('switcher');

    for (const route of [
        'organisation/rename',
        'organisation/delete',
        'delete-account',
        'account/profile',
        'account/password',
    ]) {
        await page.goto(`/${route}`);
        await expect(getControl(page, /^(Save|Delete) /)).toBeVisible();
        await capture(route.replace('/', '-'));
    }
});

test('states that block an admin task', async ({ page, backend, signIn, capture }) => {
    await signIn('manager', '/users');
    await expect(getText(page, 'No access')).toBeVisible();
    await capture('users-denied');

    const [membership] = (await backend.clients.manager.get('/me')).memberships;
    await backend.clients.admin.put(`/users/${membership.id}`, { role: 'admin', site_ids: [] });
    await page.goto('/organisation/delete');
    await expect(getControl(page, 'Manage users')).toBeVisible();
    await capture('organisation-delete-blocked');

    await page.goto('/delete-account');
    await pressButton(page, 'Delete my account');
    await capture('delete-account-confirmation');
});

test('password reset', async ({ page, capture }) => {
    await page.goto('/');
    await fillField(page, 'E-mail', 'manager@example.com');
    await capture('sign-in');
    await pressButton(page, 'Forgot password?');
    await capture('forgot-password');

    await pressButton(page, 'Send code');
    await expect(getText(page, 'Check your e-mail')).toBeVisible();
    await capture('reset-password');
});

test('new account', async ({ page, backend, capture }) => {
    const email = 'owner@example.com';
    await signUp(page, { email, password: PASSWORD });
    await expect(getControl(page, 'Enter invite code')).toBeVisible();
    await capture('create-or-join');

    await pressButton(page, 'Enter invite code');
    await fillField(page, 'Invite code', 'ABCDE-12345');
    await pressButton(page, 'Join organisation');
    await expect(getText(page, /^This code is wrong/)).toBeVisible();
    await capture('invite-code-refused');
    await pressButton(page, 'Back');

    await createOrganisation(page, 'South Campus');
    await pressButton(page, 'Settings', 'tab');
    await capture('settings-unconfirmed');
    await pressButton(page, 'Users');
    await expect(getControl(page, 'Send an invite')).toBeVisible();
    await capture('users-alone');
    await pressButton(page, 'Back');

    await pressButton(page, /^Confirm your e-mail/);
    await capture('confirm-email');
    await pressButton(page, 'Send code');
    await fillField(page, 'Code', await takeMailedCode(backend, email));
    await capture('confirm-email-code');
    await pressButton(page, 'Confirm address');
    await expect(getText(page, 'Address confirmed')).toBeVisible();
    await capture('email-confirmed');
});

test('invite mail', async ({ page, backend, capture }) => {
    const { messages } = backend.server.fakes.mail;
    await backend.clients.admin.post('/users', { email: 'new@example.com', role: 'viewer', site_ids: [] });
    const findMail = () => messages.find((message) => message.to === 'new@example.com');
    await expect.poll(findMail).toBeDefined();

    await page.setContent(findMail().html);
    await capture('invite-mail');
});
