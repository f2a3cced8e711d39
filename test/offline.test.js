import { screen } from '@testing-library/react-native';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { COMMAND_ROUTE, renderProbe } from './support/probeScreens';
import { advanceTime } from './support/renderApp';
import { pressButton } from './support/userActions';

const BANNER_TITLE = 'No internet – read-only cached view';
const MINUTE_MS = 60_000;

test('shows the banner over the cached data', async () => {
    const app = await renderProbe();

    await app.setNetwork(false);

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Site Harbour Hotel')).toBeOnTheScreen();
});

test('disables writes', async () => {
    const app = await renderProbe();

    await app.setNetwork(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('does not queue a retry for the reconnection', async () => {
    const app = await renderProbe();
    app.fakeApi.failRoute(COMMAND_ROUTE, PROBLEMS.internal);
    await pressButton('Send');
    await app.setNetwork(false);

    await pressButton('Retry');
    await app.setNetwork(true);

    expect(app.fakeApi.getRequests(COMMAND_ROUTE)).toHaveLength(1);
});

test("shows the data's age after a cold start", async () => {
    const app = await renderProbe();
    await app.setNetwork(false);
    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);

    await app.restart();

    expect(screen.getByText('Updated 6 min ago')).toBeOnTheScreen();
});

test('shows the latest live row after a cold start', async () => {
    const app = await renderProbe();
    app.fakeApi.updateUnit(app.unit, { setpoint: 21 });
    await advanceTime(250);
    await app.setNetwork(false);

    await app.restart();

    expect(screen.getByText('Lobby 21')).toBeOnTheScreen();
});

test('explains a screen that was never cached', async () => {
    await renderProbe({ arrange: ({ device }) => device.setNetwork(false) });

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});

test('reloads on reconnection', async () => {
    const app = await renderProbe();
    await app.setNetwork(false);
    app.site.name = 'Quay Hotel';

    await app.setNetwork(true);

    expect(screen.getByText('Site Quay Hotel')).toBeOnTheScreen();
});

describe('an unreachable server', () => {
    async function renderUnreachable() {
        const app = await renderProbe();
        app.fakeApi.setReachable(false);
        await advanceTime(2_000);
        return app;
    }

    test('shows the banner with the cause', async () => {
        await renderUnreachable();

        expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
        expect(screen.getByText('Can’t reach the server · Updated just now')).toBeOnTheScreen();
    });

    test('disables writes', async () => {
        await renderUnreachable();

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    test('clears the banner within 5 s of its return', async () => {
        const { fakeApi } = await renderUnreachable();

        fakeApi.setReachable(true);
        await advanceTime(5_000);

        expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    });

    test('is not inferred from one slow request', async () => {
        const { fakeApi } = await renderProbe();
        fakeApi.stallRoute(COMMAND_ROUTE);

        await pressButton('Send');
        await advanceTime(16_000);

        expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    });
});
