import { fireEvent, screen } from '@testing-library/react-native';

import { PASSWORD } from '../dev/fakeApi/factories';
import { MAILED_CODE } from '../dev/fakeApi/mailedCodes';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const NEW_PASSWORD = 'a different passphrase';

async function resetPassword(code) {
    const app = await renderApp({ role: null, route: '/sign-in' });
    await fillField('E-mail', 'viewer@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillField('Code', code);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Set new password');
    return app;
}

async function changePassword(currentPassword) {
    const app = await renderApp({ route: '/settings' });
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');
    return app;
}

async function confirmAccountDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete');
}

test('signs in after a password reset', async () => {
    const app = await resetPassword(MAILED_CODE);

    expect(app.getPathname()).toBe('/');
});

test('shows a wrong reset code beside its field', async () => {
    await resetPassword('00000-00000');

    expect(screen.getByText(/^This code is wrong/)).toBeOnTheScreen();
});

test('spends no attempt on a code of the wrong length', async () => {
    const { fakeApi } = await resetPassword('ABCDE-1234');

    expect(screen.getByText('Enter the 10 letters and digits from the e-mail.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auth/reset-password')).toEqual([]);
});

test('offers a reset when the address is taken at sign-up', async () => {
    await renderApp({ role: null, route: '/sign-up' });
    await fillField('E-mail', 'viewer@example.com');
    await fillField('Password', NEW_PASSWORD);
    await pressButton('Create account');

    await pressButton('Reset the password');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('viewer@example.com');
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('changes the password', async () => {
    const { user } = await changePassword(PASSWORD);

    expect(user.password).toBe(NEW_PASSWORD);
    expect(screen.getByText('Password changed.')).toBeOnTheScreen();
});

test('submits a password change from the keyboard', async () => {
    const { user } = await renderApp({ route: '/account/password' });
    await fillField('Current password', PASSWORD);
    await fillField('New password', NEW_PASSWORD);

    fireEvent(screen.getByLabelText('New password'), 'submitEditing');
    await advanceTime(1_000);

    expect(user.password).toBe(NEW_PASSWORD);
});

test('shows a wrong current password beside its field', async () => {
    await changePassword('not my password');

    expect(screen.getByText("This isn't your current password.")).toBeOnTheScreen();
});

test('shows a saved name in Settings', async () => {
    const app = await renderApp({ route: '/settings' });
    await pressButton(/admin@example.com/);
    await fillField('Name (optional)', 'Facilities Desk');

    await pressButton('Save profile');

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByText('Facilities Desk')).toBeOnTheScreen();
});

test('confirms the address with the mailed code', async () => {
    await renderApp({
        route: '/settings',
        arrange: ({ user }) => Object.assign(user, { email_confirmed: false }),
    });
    await pressButton(/^Confirm your e-mail/);
    await pressButton('Send code');
    await fillField('Code', MAILED_CODE);

    await pressButton('Confirm address');

    expect(screen.getByText('Address confirmed')).toBeOnTheScreen();
});

test('leaves nothing of a deleted account on the device', async () => {
    const app = await renderApp({ role: 'viewer', route: '/delete-account' });

    await confirmAccountDeletion();

    expect(app.getPathname()).toBe('/sign-in');
    expect([...app.device.services.storage.items.values()].join()).not.toMatch(/viewer@example|North Campus/);
});

test('lets a user without an organisation delete their account', async () => {
    const app = await renderApp({
        role: 'viewer',
        arrange: ({ user }) => Object.assign(user, { memberships: [] }),
    });
    await pressButton('Delete account');

    await confirmAccountDeletion();

    expect(app.fakeApi.state.users).not.toContain(app.user);
});

test('leads a sole admin to choose another admin', async () => {
    const app = await renderApp({ route: '/delete-account' });

    await pressButton('Choose an admin');

    expect(app.getPathname()).toBe('/users');
});

test("needs the organisation's name from a sole admin", async () => {
    await renderApp({ route: '/delete-account' });

    await pressButton('Delete my account');

    expect(screen.getByText('Type the organisation’s name to confirm.')).toBeOnTheScreen();
});

test("deletes a sole admin's organisation with the account", async () => {
    const { fakeApi } = await renderApp({ route: '/delete-account' });
    await fillField('Type its name to confirm', 'North Campus');

    await confirmAccountDeletion();

    expect(fakeApi.state.organisations).toEqual([]);
});
