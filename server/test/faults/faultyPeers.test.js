import { times } from 'lodash-es';
import { MAX_FRAME_BYTES, MAX_UNITS_PER_GATEWAY } from 'plenum-bridge/protocol';
import { beforeAll, expect, test } from 'vitest';
import { createOffsetClock } from '../../dev/offsetClock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { createReading } from '../support/fakeBridge.js';
import { createAdmin, createSiteFixture, createUnclaimedGateway, getUnit } from '../support/fixtures.js';
import { openCommand } from '../support/gateways.js';
import { connectLive } from '../support/socketClient.js';
import { createBridgeFixture, pollUntilRecovered, setUpDeployment } from './deployment.js';

const FLOOD_FRAME_COUNT = 6000;

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
    // Without pings, only the limit under test can close a connection.
    server = await deployment.startServer({ PING_INTERVAL_MS: HOUR_MS });
});

/** The server is suspended meanwhile, so that the frames arrive in one burst on a machine of any speed. */
function floodWithHeartbeats(bridge) {
    server.child.kill('SIGSTOP');
    times(FLOOD_FRAME_COUNT, () => bridge.send({ type: 'heartbeat' }));
    server.child.kill('SIGCONT');
}

test('closes a gateway that floods, naming the limit', async () => {
    const { bridge } = await createUnclaimedGateway(server);

    floodWithHeartbeats(bridge);

    expect(await bridge.closed).toEqual({ code: 4429, reason: 'more than 2000 frames in 5 s' });
});

test('acknowledges a backlog that arrives in one burst', async () => {
    const { bridge } = await createSiteFixture(server);
    const report = { type: 'report', backlog: true, observed_at: Date.now(), readings: [createReading()] };

    times(200, (index) => bridge.send({ ...report, sequence: index + 2 }));

    await pollUntilRecovered(() => bridge.messages.filter(({ type }) => type === 'report_ack')).toHaveLength(
        200,
    );
});

test('closes a gateway that sends a frame that is not JSON', async () => {
    const { bridge } = await createUnclaimedGateway(server);

    bridge.socket.send('{"type": "heart');

    expect(await bridge.closed).toEqual({ code: 4400, reason: 'frame is not valid JSON' });
});

test('closes a gateway that sends an oversized frame', async () => {
    const { bridge } = await createUnclaimedGateway(server);

    bridge.send({ type: 'heartbeat', padding: 'x'.repeat(MAX_FRAME_BYTES) });

    expect(await bridge.closed).toMatchObject({ code: 1009 });
});

test('applies a command while other gateways flood and send invalid frames', async () => {
    const { admin, unit } = await createBridgeFixture(server);
    const [flooding, invalid] = await Promise.all(times(2, () => createUnclaimedGateway(server)));

    floodWithHeartbeats(flooding.bridge);
    invalid.bridge.socket.send(Buffer.alloc(MAX_FRAME_BYTES));
    const getCommand = await openCommand(admin, unit);

    await pollUntilRecovered(getCommand).toMatchObject({ state: 'applied' });
});

test("dates a reading by the server's clock when the bridge's is a year behind", async () => {
    const { unit } = await createBridgeFixture(server, { clock: createOffsetClock(-365 * DAY_MS) });

    expect(Math.abs(Date.parse(unit.last_seen) - Date.now())).toBeLessThan(MINUTE_MS);
});

test("stores readings again after the bridge's clock has jumped", async () => {
    const clock = createOffsetClock();
    const { admin, unit, emulator } = await createBridgeFixture(server, { clock });

    clock.advance(DAY_MS);
    emulator.updateUnit(unit.address, { roomTemperature: 29 });

    await pollUntilRecovered(() => getUnit(admin, unit)).toMatchObject({ room_temp: 29 });
});

test('closes a phone that floods', async () => {
    const live = await connectLive(server, await createAdmin(server), { site_ids: [] });

    times(200, () => live.send({ type: 'subscribe', site_ids: [] }));

    expect(await live.closed).toEqual({ code: 4429, reason: 'more than 100 frames in 10 s' });
});

test('drops a phone that has stopped reading, and keeps serving another', async () => {
    const { admin, site, units, bridge } = await createSiteFixture(server, {
        unitCount: MAX_UNITS_PER_GATEWAY,
    });
    const stalledPhone = await connectLive(server, admin, { site_ids: [site.id] });
    const readingPhone = await connectLive(server, admin, { site_ids: [site.id] });
    let roomTemperature = 20;

    async function changeAllUnits() {
        roomTemperature = roomTemperature === 20 ? 21 : 20;
        await bridge.sendReport(units.map(({ address }) => ({ address, room_temp: roomTemperature })));
        await readingPhone.takeMessage('units', ({ items }) => items[0].room_temp === roomTemperature);
    }

    stalledPhone.socket.pause();
    while ((await server.getMetric('plenum_connections{path="/live"}')) > 1) {
        await changeAllUnits();
    }

    await changeAllUnits();
});
