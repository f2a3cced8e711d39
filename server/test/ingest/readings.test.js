import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture, getUnit } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('stores a reading', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    const values = {
        power: false,
        mode: 'heat',
        setpoint: 21,
        room_temp: 19.4,
        fan: 'low',
        error_code: 'U4',
    };

    await bridge.sendReport([values]);

    expect(await getUnit(viewer, unit)).toMatchObject({ ...values, online: true });
});

test('ignores a reading with an earlier sequence', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ setpoint: 24 }], { sequence: 10 });

    await bridge.sendReport([{ setpoint: 22 }], { sequence: 9 });

    expect((await getUnit(viewer, unit)).setpoint).toBe(24);
});

test('keeps the last sequence across connections of one stream', async () => {
    const { gateway, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{}], { sequence: 10 });

    const { handshakeAck } = await connectFakeBridge(server, gateway, {
        stream_id: bridge.handshake.stream_id,
    });

    expect(handshakeAck.last_sequence).toBe(10);
});

test('accepts sequence 1 from a new stream', async () => {
    const { viewer, unit, gateway, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ setpoint: 24 }], { sequence: 10 });
    const resetBridge = await connectFakeBridge(server, gateway);

    await resetBridge.sendReport([{ setpoint: 22 }], { sequence: 1 });

    expect((await getUnit(viewer, unit)).setpoint).toBe(22);
});

test('keeps the current state when a backlog report arrives', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ setpoint: 18 }], { backlog: true });

    expect((await getUnit(viewer, unit)).setpoint).toBe(24);
});

test('takes the last of two readings of one unit in a report', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ setpoint: 20 }, { setpoint: 21 }]);

    expect((await getUnit(viewer, unit)).setpoint).toBe(21);
});

test('stores an impossible temperature as null', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ room_temp: 6550 }]);

    expect((await getUnit(viewer, unit)).room_temp).toBeNull();
});

test('does not clamp a reported setpoint', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ mode: 'heat', setpoint: 10 }]);

    expect((await getUnit(viewer, unit)).setpoint).toBe(10);
});

test('shows an unknown mode and fan speed as reported', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ mode: 'HExc', fan: 'Top' }]);

    expect(await getUnit(viewer, unit)).toMatchObject({ mode: 'HExc', fan: 'Top', online: true });
});

test('stores the other readings of a report that names an unknown unit', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ address: 'L9.999' }, { setpoint: 20 }]);

    expect((await getUnit(viewer, unit)).setpoint).toBe(20);
});

test('keeps the last values and their age for an unreachable unit', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    server.clock.advance(MINUTE_MS);

    await bridge.sendReport([{ reachable: false, setpoint: 30 }]);

    expect(await getUnit(viewer, unit)).toMatchObject({
        online: false,
        gateway_online: true,
        setpoint: 24,
        last_seen: unit.last_seen,
    });
});

test('takes a unit offline when its gateway has not reported it for 2 min', async () => {
    const { viewer, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    server.clock.advance(2 * MINUTE_MS + 1);

    await bridge.sendReport([{ address: units[0].address }]);

    expect((await getUnit(viewer, units[1])).online).toBe(false);
});

test('keeps old values offline until a reconnected gateway reports them again', async () => {
    const { viewer, unit, gateway } = await createSiteFixture(server);
    await server.advanceTime(10 * MINUTE_MS);

    await connectFakeBridge(server, gateway);

    expect(await getUnit(viewer, unit)).toMatchObject({ gateway_online: true, online: false });
});

test("corrects observation times by the handshake's clock offset", async () => {
    const { viewer, unit, gateway } = await createSiteFixture(server);
    const bridge = await connectFakeBridge(server, gateway, { bridge_time: 0 });
    server.clock.advance(MINUTE_MS);

    await bridge.sendReport([{}], { observed_at: MINUTE_MS });

    expect((await getUnit(viewer, unit)).last_seen).toBe(server.clock.getCurrentTime().toISOString());
});

test("updates a known unit's capabilities and keeps its name", async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server, { definition: { name: 'Lobby' } });

    bridge.sendInventory([{ name: 'Renamed', modes: ['cool'] }]);
    await bridge.sendReport([{}]);

    expect(await getUnit(viewer, unit)).toMatchObject({ name: 'Lobby', modes: ['cool'] });
});
