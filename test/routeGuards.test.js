import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderProbe } from './support/probeScreens';
import { advanceTime, renderApp } from './support/renderApp';
import { pressButton, submitSignIn } from './support/userActions';

async function renderExpiredSession() {
    const app = await renderProbe({ route: ({ site }) => `/probe/${site.id}?tab=history` });
    app.fakeApi.expireSessions();
    await advanceTime(2_000);
    return app;
}

test('session expiry opens Sign in with an explanation', async () => {
    await renderExpiredSession();

    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('session expiry keeps the route and its query', async () => {
    const app = await renderExpiredSession();

    await submitSignIn('admin@example.com');

    expect(app.getUrl()).toBe(`/probe/${app.site.id}?tab=history`);
});

test('session expiry keeps the tab', async () => {
    const app = await renderApp({ route: '/settings' });
    app.fakeApi.expireSessions();
    await advanceTime(2_000);

    await submitSignIn('admin@example.com');

    expect(app.getUrl()).toBe('/settings');
});

test('Sites is the only screen after a first sign-in', async () => {
    await renderApp({ role: null });

    await submitSignIn('admin@example.com');

    expect(router.canGoBack()).toBe(false);
});

test('Back from the kept route opens Sites', async () => {
    const app = await renderExpiredSession();
    await submitSignIn('admin@example.com');

    act(() => router.back());
    await advanceTime(1_000);

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
});

test('a link opened while signed out is kept', async () => {
    const app = await renderProbe({ role: null });

    await submitSignIn('admin@example.com');

    expect(app.getPathname()).toBe(`/probe/${app.site.id}`);
});

test('signing out does not keep the route', async () => {
    const app = await renderApp({ route: '/settings' });
    await pressButton('Sign out');
    await pressButton('Sign out');

    await submitSignIn('viewer@example.com');

    expect(app.getPathname()).toBe('/');
});

test('a signed-out user cannot open Create Organisation', async () => {
    const app = await renderApp({ role: null, route: '/create-organisation' });

    expect(app.getPathname()).toBe('/sign-in');
});

test('losing the only membership leads to Create Organisation', async () => {
    const app = await renderApp({ route: '/settings' });
    app.user.memberships = [];

    app.fakeApi.live.closeAll(4403);
    await advanceTime(2_000);

    expect(app.getPathname()).toBe('/create-organisation');
});

test('losing the only membership is explained', async () => {
    const app = await renderApp({ route: '/settings' });
    const [{ org_name }] = app.user.memberships.splice(0);

    app.fakeApi.live.closeAll(4403);
    await advanceTime(2_000);

    expect(screen.getByText(`You are no longer a member of ${org_name}.`)).toBeOnTheScreen();
});

test('an unknown route leads back to Sites', async () => {
    const app = await renderApp({ route: '/no/such/route' });

    await pressButton('Go to Sites');

    expect(app.getPathname()).toBe('/');
});

test('a render error shows the error screen', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    function BrokenScreen() {
        throw new Error('Render failed');
    }

    await renderApp({ route: '/broken', extraRoutes: { '(member)/broken': BrokenScreen } });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});
