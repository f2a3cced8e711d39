import { assertMatchesContract } from './support/contract';
import { createTestRuntime } from './support/createTestRuntime';

async function createDisconnectedRuntime() {
    const app = await createTestRuntime();
    app.fakeApi.state.disconnectedGatewayIds.add(app.gateway.id);
    return app;
}

async function getCommandAfter({ runtime, unit }, durationMs) {
    const body = { kind: 'setpoint', value: '23.5' };
    const command = await runtime.api.POST('/units/{unitId}/commands', {
        params: { path: { unitId: unit.id } },
        body,
    });
    await jest.advanceTimersByTimeAsync(durationMs);
    return runtime.api.GET('/commands/{commandId}', { params: { path: { commandId: command.id } } });
}

test('applies a command', async () => {
    const app = await createTestRuntime();

    expect(await getCommandAfter(app, 1_000)).toMatchObject({ state: 'applied' });
});

test.each([
    [29_000, 'pending'],
    [30_000, 'expired'],
])('after %i ms without a reply, a command is %s', async (durationMs, state) => {
    const app = await createDisconnectedRuntime();

    expect(await getCommandAfter(app, durationMs)).toMatchObject({ state });
});

test.each([
    [119_000, true],
    [121_000, false],
])('after %i ms without contact, a gateway has online: %p', async (durationMs, online) => {
    const { gateway } = await createDisconnectedRuntime();

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(gateway.online).toBe(online);
});

test('the contract check rejects a reply that lacks a required field', () => {
    const reply = { status: 200, body: { items: [{ name: 'Hotel' }], next_cursor: null } };

    expect(() => assertMatchesContract({ route: 'GET /sites' }, reply)).toThrow('violates openapi.yaml');
});
