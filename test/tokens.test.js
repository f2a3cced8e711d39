import times from 'lodash/times';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { createRuntime } from '../stores/createRuntime';
import { createTestRuntime } from './support/createTestRuntime';

const REFRESH_ROUTE = 'POST /auth/refresh';

function isSignedIn(runtime) {
    return runtime.sessionStore.getState().profile !== null;
}

function readStorage(storage) {
    return [...storage.items.values()].join();
}

test('five requests that get 401 together share one refresh and all succeed', async () => {
    const { runtime, fakeApi } = await createTestRuntime();
    fakeApi.expireAccessTokens();

    const lists = await Promise.all(times(5, () => runtime.api.GET('/sites')));

    expect(lists.map((list) => list.items.length)).toEqual([1, 1, 1, 1, 1]);
    expect(fakeApi.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('the next refresh uses the rotated refresh token', async () => {
    const { runtime, fakeApi } = await createTestRuntime();
    fakeApi.expireAccessTokens();
    await runtime.api.GET('/sites');
    fakeApi.expireAccessTokens();

    await runtime.api.GET('/sites');

    const [firstRefresh, secondRefresh] = fakeApi.getRequests(REFRESH_ROUTE);
    expect(secondRefresh.body.refresh_token).not.toBe(firstRefresh.body.refresh_token);
});

test('a refused refresh signs out', async () => {
    const { runtime, fakeApi } = await createTestRuntime();
    fakeApi.expireSessions();

    await expect(runtime.api.GET('/sites')).rejects.toMatchObject({ code: 'session_ended' });

    expect(isSignedIn(runtime)).toBe(false);
});

test.each([500, 429])('a refresh that fails with %i keeps the session', async (status) => {
    const { runtime, fakeApi } = await createTestRuntime();
    fakeApi.expireAccessTokens();
    fakeApi.failRoute(REFRESH_ROUTE, { ...PROBLEMS.internal, status });

    await expect(runtime.api.GET('/sites')).rejects.toMatchObject({ status });

    expect(isSignedIn(runtime)).toBe(true);
});

test('a lost reply to a refresh does no harm', async () => {
    const { runtime, fakeApi } = await createTestRuntime();
    fakeApi.expireAccessTokens();
    const restoreRoute = fakeApi.stallRoute(REFRESH_ROUTE);
    const timedOutRequest = runtime.api.GET('/sites').catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    await timedOutRequest;
    restoreRoute();

    await expect(runtime.api.GET('/sites')).resolves.toHaveProperty('items');
});

test('a network failure keeps the session', async () => {
    const { runtime, fakeApi } = await createTestRuntime();
    fakeApi.setReachable(false);

    await expect(runtime.api.GET('/sites')).rejects.toMatchObject({ code: 'unreachable' });

    expect(isSignedIn(runtime)).toBe(true);
});

test('a response that arrives after sign-out is discarded', async () => {
    const { runtime } = await createTestRuntime();
    const request = runtime.api.GET('/sites');

    runtime.endSession('signed_out');

    await expect(request).rejects.toMatchObject({ code: 'session_ended' });
});

test('tokens are stored only in the secure store', async () => {
    const { device, fakeApi } = await createTestRuntime();
    const [accessToken] = fakeApi.state.accessTokens.keys();

    expect(readStorage(device.services.secureStorage)).toContain(accessToken);
    expect(readStorage(device.services.storage)).not.toContain(accessToken);
});

test('a request names the selected organisation', async () => {
    const { runtime, fakeApi, site } = await createTestRuntime();

    await runtime.api.GET('/sites');

    expect(fakeApi.getRequests('GET /sites')[0].headers.get('Organisation-Id')).toBe(site.org_id);
});

test('a reinstallation discards the tokens that the keychain kept', async () => {
    const { device } = await createTestRuntime();
    device.services.storage.items.clear();

    await createRuntime(device.services).hydrate();

    expect(readStorage(device.services.secureStorage)).not.toContain('refresh_token');
});
