import { fireEvent, screen } from '@testing-library/react-native';

import { PASSWORD } from '../dev/fakeApi/factories';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton, submitSignIn } from './support/userActions';

async function submitSignUp(email, password) {
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressButton('Create account');
}

describe('sign in', () => {
    test('is the first screen of a signed-out user', async () => {
        const app = await renderApp({ role: null });

        expect(app.getPathname()).toBe('/sign-in');
    });

    test('opens Sites for a member', async () => {
        await renderApp({ role: null });

        await submitSignIn('admin@example.com');

        expect(screen.getByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
    });

    test('ignores case and outer spaces in the address', async () => {
        const app = await renderApp({ role: null });

        await submitSignIn(' Admin@Example.com ');

        expect(app.getPathname()).toBe('/');
    });

    test('shows a wrong password beside the field', async () => {
        await renderApp({ role: null });

        await submitSignIn('admin@example.com', 'not the password');

        expect(screen.getByText('The e-mail or password is wrong.')).toBeOnTheScreen();
    });

    test('rejects a malformed address without a request', async () => {
        const { fakeApi } = await renderApp({ role: null });

        await submitSignIn('admin');

        expect(screen.getByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
        expect(fakeApi.getRequests('POST /auth/signin')).toHaveLength(0);
    });

    test('ignores the return key while a request is pending', async () => {
        const { fakeApi } = await renderApp({ role: null });
        fakeApi.stallRoute('POST /auth/signin');
        await submitSignIn('admin@example.com');

        fireEvent(screen.getByLabelText('Password'), 'submitEditing');
        await advanceTime(250);

        expect(fakeApi.getRequests('POST /auth/signin')).toHaveLength(1);
    });

    test('is disabled without a network', async () => {
        const app = await renderApp({ role: null });

        await app.setNetwork(false);

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    });
});

describe('sign up', () => {
    test('leads to Create Organisation', async () => {
        const app = await renderApp({ role: null, route: '/sign-up' });

        await submitSignUp('new@example.com', PASSWORD);

        expect(app.getPathname()).toBe('/create-organisation');
    });

    test('rejects a password of 9 characters', async () => {
        await renderApp({ role: null, route: '/sign-up' });

        await submitSignUp('new@example.com', '123456789');

        expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
    });

    test('shows a taken address beside the field', async () => {
        await renderApp({ role: null, route: '/sign-up' });

        await submitSignUp('admin@example.com', PASSWORD);

        expect(screen.getByText('An account with this e-mail already exists.')).toBeOnTheScreen();
    });
});
