import { PASSWORD } from '../../server/dev/demo/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { takeMailedCode } from '../support/mail.js';
import {
    createOrganisation,
    fillField,
    getControl,
    getText,
    pressButton,
    signUp,
    submitSignIn,
} from '../support/userActions.js';

async function signOut(page) {
    await page.goto('/settings');
    await pressButton(page, 'Sign out');
    await getControl(page.getByRole('dialog'), 'Sign out').click();
    await expect(getControl(page, 'Sign in')).toBeVisible();
}

test('an invited person signs up, enters the mailed code and lands in Sites', async ({
    page,
    backend,
    site,
    signIn,
}) => {
    const email = 'contractor@example.com';
    await signIn('admin', '/users');
    await pressButton(page, 'Invite someone');
    await fillField(page, 'E-mail', email);
    await pressButton(page, /^Technician/, 'radio');
    await pressButton(page, 'Send invite');
    await expect(getText(page, '4 members · 1 invited')).toBeVisible();
    await signOut(page);

    await signUp(page, { email, password: PASSWORD });
    await pressButton(page, 'Enter invite code');
    await fillField(page, 'Invite code', (await takeMailedCode(backend, email)).toLowerCase());
    await pressButton(page, 'Join organisation');

    await expect(getText(page, site.name)).toBeVisible();
    await expect(getControl(page, 'North Campus, switch organisation')).toBeVisible();
});

test('a user resets their password with the mailed code', async ({ page, backend, site }) => {
    const credentials = { email: 'manager@example.com', password: 'a different passphrase' };
    await page.goto('/');
    await fillField(page, 'E-mail', credentials.email);
    await pressButton(page, 'Forgot password?');
    await pressButton(page, 'Send code');

    await fillField(page, 'Code', await takeMailedCode(backend, credentials.email));
    await fillField(page, 'New password', credentials.password);
    await pressButton(page, 'Set new password');

    await expect(getText(page, site.name)).toBeVisible();
    await signOut(page);
    await submitSignIn(page, credentials);
    await expect(getText(page, site.name)).toBeVisible();
});

test('a contractor adds a further organisation and switches back', async ({ page, site, signIn }) => {
    await signIn('technician');
    await pressButton(page, 'North Campus, switch organisation');
    await pressButton(page, 'New organisation');
    await createOrganisation(page, 'South Campus');
    await expect(getText(page, 'No sites yet')).toBeVisible();

    await pressButton(page, 'South Campus, switch organisation');
    await pressButton(page, /^North Campus/, 'radio');

    await expect(getText(page, site.name)).toBeVisible();
});

test('a sole admin can delete their account after promoting another member', async ({
    page,
    backend,
    site,
    signIn,
}) => {
    await signIn('admin', '/settings');
    await pressButton(page, 'Delete account');
    await pressButton(page, 'Choose an admin');
    await pressButton(page, /^manager@example.com/);
    await pressButton(page, /^Admin/, 'radio');
    await pressButton(page, 'Save changes');
    await expect(getText(page, 'Users')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getControl(page, 'Delete my account')).toBeVisible();
    await expect(getControl(page, 'Choose an admin')).toBeHidden();

    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Delete');

    await expect(getControl(page, 'Sign in')).toBeVisible();
    const { items: members } = await backend.clients.manager.get('/users');
    expect(members.filter(({ role }) => role === 'admin')).toMatchObject([
        { email: 'manager@example.com', org_id: site.org_id },
    ]);
});

test('the last admin deletes the organisation by typing its name', async ({
    page,
    backend,
    gateway,
    signIn,
}) => {
    await signIn('admin', '/settings');
    await pressButton(page, 'Delete organisation');

    await fillField(page, 'Type its name to confirm', 'North Campus');
    await pressButton(page, 'Delete for everyone');

    await expect(getControl(page, 'Create organisation')).toBeVisible();
    const gateways = await backend.server.database.query({
        text: 'SELECT org_id FROM gateways WHERE serial = $1',
        values: [gateway.serial],
    });
    expect(gateways).toEqual([{ org_id: null }]);
});

test('deleting one of two organisations opens the other', async ({ page, backend, site, signIn }) => {
    await backend.clients.manager.post('/organisations', { name: 'Annex' });
    await signIn('manager', '/organisation/delete');

    await fillField(page, 'Type its name to confirm', 'Annex');
    await pressButton(page, 'Delete for everyone');

    await expect(getText(page, site.name)).toBeVisible();
});

test('a removed member loses the organisation while the app is open', async ({
    page,
    backend,
    site,
    signIn,
}) => {
    await signIn('viewer');
    await expect(getText(page, site.name)).toBeVisible();
    const [membership] = (await backend.clients.viewer.get('/me')).memberships;

    await backend.clients.admin.delete(`/users/${membership.id}`);

    await expect(getControl(page, 'Create organisation')).toBeVisible();
});
