import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

function renderWithoutMembership() {
    return renderApp({
        arrange: ({ user, runtime }) => {
            user.memberships = [];
            return runtime.loadProfile();
        },
    });
}

async function submitName(name) {
    await fillField('Organisation name', name);
    await pressButton('Create organisation');
}

test('opens the sites of the first organisation', async () => {
    const app = await renderWithoutMembership();

    await submitName('South Campus');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('South Campus')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
});

test.each([' A ', 'A'.repeat(61)])('rejects the name %p', async (name) => {
    await renderWithoutMembership();

    await submitName(name);

    expect(screen.getByText('Enter a name of 2 to 60 characters.')).toBeOnTheScreen();
});

test('creates one organisation when the profile load needs a retry', async () => {
    const { fakeApi } = await renderWithoutMembership();
    const restoreRoute = fakeApi.failRoute('GET /me', PROBLEMS.internal);
    await submitName('South Campus');
    restoreRoute();

    await pressButton('Retry');

    expect(fakeApi.getRequests('POST /organisations')).toHaveLength(1);
});

test('lets a user without a membership sign out', async () => {
    const app = await renderWithoutMembership();

    await pressButton('Sign out');

    expect(app.getPathname()).toBe('/sign-in');
});

test('switches to a further organisation', async () => {
    const app = await renderApp({ route: '/settings' });
    act(() => router.push('/create-organisation'));
    await advanceTime(1_000);

    await submitName('South Campus');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('South Campus')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
});
