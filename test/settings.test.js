import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderProbe } from './support/probeScreens';
import { advanceTime, renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

async function signOut() {
    await pressButton('Sign out');
    await pressButton('Sign out');
}

test("shows the user's role", async () => {
    await renderApp({ role: 'technician', route: '/settings' });

    expect(screen.getByText('Technician · 1 site')).toBeOnTheScreen();
});

test('keeps the temperature unit across a restart', async () => {
    const app = await renderApp({ route: '/settings' });
    await pressButton('°F', 'radio');

    await app.restart();

    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

test('signing out ends the session on the server', async () => {
    const { fakeApi } = await renderApp({ route: '/settings' });

    await signOut();

    expect(fakeApi.getRequests('POST /auth/signout')).toHaveLength(1);
});

test('signing out wipes the stored cache and profile', async () => {
    const { device } = await renderProbe();
    act(() => router.dismissTo('/settings'));
    await advanceTime(5_000);

    await signOut();

    expect([...device.services.storage.items.values()].join()).not.toMatch(/Harbour Hotel|admin@example/);
});

test('signing out works offline', async () => {
    const app = await renderApp({ route: '/settings' });
    await app.setNetwork(false);

    await signOut();

    expect(app.getPathname()).toBe('/sign-in');
});
