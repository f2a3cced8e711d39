import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import times from 'lodash/times';

import { createId } from '../dev/fakeApi/factories';
import { onUnitRender, renderProbe, SITE_ROUTE } from './support/probeScreens';
import { advanceTime } from './support/renderApp';

async function countSiteLoads(fakeApi, durationMs) {
    const initialCount = fakeApi.getRequests(SITE_ROUTE).length;
    await advanceTime(durationMs);
    return fakeApi.getRequests(SITE_ROUTE).length - initialCount;
}

function invalidateSites(fakeApi, siteId = null) {
    fakeApi.live.publish({ type: 'invalidate', topic: 'sites', site_id: siteId });
}

describe('the connection', () => {
    test('uses wss and has no token in its URL', async () => {
        const { fakeApi } = await renderProbe();

        expect(fakeApi.live.getConnections()).toMatchObject([{ url: 'wss://plenum.example.com/live' }]);
    });

    test('subscribes to the site on screen', async () => {
        const { fakeApi, site } = await renderProbe();

        expect(fakeApi.live.getConnections()[0].subscription.site_ids).toEqual([site.id]);
    });

    test('unsubscribes when the screen closes', async () => {
        const { fakeApi } = await renderProbe();

        act(() => router.back());
        await advanceTime(1_000);

        expect(fakeApi.live.getConnections()[0].subscription.site_ids).toEqual([]);
    });

    test('closes in the background', async () => {
        const app = await renderProbe();

        await app.setForeground(false);

        expect(app.fakeApi.live.getConnections()).toEqual([]);
    });

    test('reconnects after its access token has expired', async () => {
        const { fakeApi, unit } = await renderProbe();
        fakeApi.expireAccessTokens();
        await advanceTime(4_000);

        fakeApi.updateUnit(unit, { setpoint: 21 });
        await advanceTime(250);

        expect(screen.getByText('Lobby 21')).toBeOnTheScreen();
    });

    test('is replaced when heartbeats stop', async () => {
        const { fakeApi } = await renderProbe();
        const [silentConnection] = fakeApi.live.getConnections();
        clearInterval(silentConnection.heartbeatTimer);

        await advanceTime(47_000);

        expect(fakeApi.live.getConnections()).toHaveLength(1);
        expect(fakeApi.live.getConnections()[0]).not.toBe(silentConnection);
    });
});

describe('rows', () => {
    test('a live unit renders only its own row', async () => {
        const { fakeApi, unit } = await renderProbe();
        onUnitRender.mockClear();

        fakeApi.updateUnit(unit, { setpoint: 21 });
        await advanceTime(250);

        expect(onUnitRender.mock.calls).toEqual([['Lobby']]);
    });

    test('an older response does not replace a newer live row', async () => {
        const { fakeApi, unit } = await renderProbe();
        fakeApi.live.publish({
            type: 'units',
            items: [{ ...unit, setpoint: 21, revision: unit.revision + 1 }],
        });

        invalidateSites(fakeApi);
        await advanceTime(2_000);

        expect(screen.getByText('Lobby 21')).toBeOnTheScreen();
    });
});

describe('reloads', () => {
    test('poll every 5 s while /live is down', async () => {
        const { fakeApi } = await renderProbe();
        fakeApi.live.setAvailable(false);
        await advanceTime(2_000);

        expect(await countSiteLoads(fakeApi, 15_000)).toBe(3);
    });

    test('do not poll every 5 s while /live is up', async () => {
        const { fakeApi } = await renderProbe();

        expect(await countSiteLoads(fakeApi, 15_000)).toBe(0);
    });

    test('follow a return from the background', async () => {
        const app = await renderProbe();
        await app.setForeground(false);
        app.site.name = 'Quay Hotel';

        await app.setForeground(true);

        expect(screen.getByText('Site Quay Hotel')).toBeOnTheScreen();
    });

    test('are throttled during a burst of invalidations', async () => {
        const { fakeApi } = await renderProbe();

        times(20, () => invalidateSites(fakeApi));

        expect(await countSiteLoads(fakeApi, 5_000)).toBe(2);
    });

    test("ignore another site's invalidation", async () => {
        const { fakeApi } = await renderProbe();

        invalidateSites(fakeApi, createId());

        expect(await countSiteLoads(fakeApi, 2_000)).toBe(0);
    });

    test('skip a screen that is not focused', async () => {
        const { fakeApi } = await renderProbe();
        act(() => router.push('/paged-probe'));

        invalidateSites(fakeApi);

        expect(await countSiteLoads(fakeApi, 2_000)).toBe(0);
    });
});
