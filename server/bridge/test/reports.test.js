import { expect, test } from 'vitest';
import { stopBridge } from '../src/bridge.js';
import { CLOSE_CODES } from '../src/protocol.js';
import { startSuccessorBridge, startSystem, startTestBridge } from './support/fixtures.js';
import { startScriptedServer, waitUntil } from './support/scriptedServer.js';

function waitForBufferedCount(bridge, count) {
    return waitUntil(() => expect(bridge.reportBuffer.listSequences().length).toBeGreaterThanOrEqual(count));
}

function listBacklogSequences(server) {
    return server
        .listMessages('report')
        .filter((report) => report.backlog)
        .map((report) => report.sequence);
}

async function startOfflineSystem(bufferedCount) {
    const system = await startSystem({
        serverBehavior: { isOnline: false },
        timing: { fullReportIntervalMs: 0 },
    });
    await waitForBufferedCount(system.bridge, bufferedCount);
    return system;
}

test('sends the inventory and then all units', async () => {
    const { server } = await startSystem();

    expect(server.messages.slice(0, 3)).toMatchObject([
        { type: 'handshake', model: 'CoolMaster' },
        { type: 'inventory', units: [{ address: 'L1.100' }, { address: 'L1.101' }] },
        { type: 'report', readings: [{ address: 'L1.100', room_temp: 24 }, { address: 'L1.101' }] },
    ]);
});

test('reports only the unit that changed', async () => {
    const { server, emulator } = await startSystem();

    emulator.updateUnit('L1.101', { errorCode: 'U4' });

    await server.waitForReading('L1.101', { error_code: 'U4' });
    expect(server.listMessages('report').at(-1).readings).toHaveLength(1);
});

test('repeats unchanged units at the full report interval', async () => {
    const { server } = await startSystem({ timing: { fullReportIntervalMs: 50 } });

    await server.waitForMessageCount('report', 4);

    expect(server.listMessages('report').at(-1).readings).toHaveLength(2);
});

test("sends a new unit's definition before its first reading", async () => {
    const { server, emulator } = await startSystem();

    emulator.addUnit({ address: 'L2.A12' });

    await server.waitForReading('L2.A12', { reachable: true });
    const firstMessage = server.messages.find((message) => JSON.stringify(message).includes('L2.A12'));
    expect(firstMessage.type).toBe('inventory');
});

test('reports a unit that the device has lost as unreachable', async () => {
    const { server, emulator } = await startSystem();

    emulator.updateUnit('L1.100', { reachable: false });

    await server.waitForReading('L1.100', { reachable: false });
    await server.waitForReading('L1.101', { reachable: true });
});

test('reports the known units as unreachable when it starts while the device is down', async () => {
    const { server, emulator, bridge } = await startSystem();
    await stopBridge(bridge);
    emulator.setOnline(false);

    await startSuccessorBridge(bridge, server);

    await server.waitForReading('L1.100', { reachable: false });
    await server.waitForReading('L1.101', { reachable: false });
});

test('sends the current state before the backlog', async () => {
    const { server } = await startOfflineSystem(3);

    server.behavior.isOnline = true;

    const backlogReport = await server.waitForMessage('report', (report) => report.backlog);
    expect(server.listMessages('report')[0].sequence).toBeGreaterThan(backlogReport.sequence);
});

test('replays the reports of an outage once and oldest first after a restart', async () => {
    const { server, bridge } = await startOfflineSystem(12);
    await stopBridge(bridge);
    const bufferedSequences = bridge.reportBuffer.listSequences();
    server.behavior.isOnline = true;

    const successor = await startSuccessorBridge(bridge, server);
    await waitUntil(() => expect(successor.reportBuffer.listSequences()).toEqual([]));
    server.closeConnection(CLOSE_CODES.sessionEnded);
    await server.waitForMessageCount('inventory', 2);
    await server.executeCommand({ address: 'L1.100', kind: 'power', value: 'off' });

    const replayedSequences = listBacklogSequences(server).filter(
        (sequence) => sequence <= bufferedSequences.at(-1),
    );
    expect(replayedSequences).toEqual(bufferedSequences);
});

test('sends no more than 8 unacknowledged backlog reports', async () => {
    const { server } = await startOfflineSystem(12);

    Object.assign(server.behavior, { isOnline: true, acknowledgesReports: false });

    await server.waitForMessageCount('report', 15);
    expect(listBacklogSequences(server)).toHaveLength(8);
});

test("counts on above the server's last sequence", async () => {
    const { server } = await startSystem({ serverBehavior: { lastSequence: 500_000 } });

    expect(server.listMessages('report')[0].sequence).toBe(500_001);
});

test('sends no units while unclaimed', async () => {
    const { server } = await startSystem({
        serverBehavior: { isClaimed: false },
        timing: { heartbeatIntervalMs: 50 },
    });

    await server.waitForMessageCount('heartbeat', 3);

    expect(new Set(server.messages.map(({ type }) => type))).toEqual(new Set(['handshake', 'heartbeat']));
});

test('drops the backlog while unclaimed', async () => {
    const { server, bridge } = await startSystem({
        serverBehavior: { isClaimed: false },
        timing: { heartbeatIntervalMs: 50 },
    });

    await server.waitForMessageCount('heartbeat', 3);

    expect(bridge.reportBuffer.listSequences()).toEqual([]);
});

test('splits an inventory that exceeds the frame limit', async () => {
    const addresses = Array.from({ length: 60 }, (unused, index) => String(index));
    const parameters = Array.from({ length: 300 }, (unused, index) => ({
        code: `parameter_${index}`,
        label: 'Service value',
        value_type: 'number',
        writable: false,
    }));
    const capabilities = { modes: [], fan_speeds: [], setpoint_min: 16, setpoint_max: 32, setpoint_step: 1 };
    const driver = {
        model: 'Fake',
        disconnect: async () => {},
        async *pollUnits() {
            yield addresses.map((address) => ({ address, reachable: true }));
        },
        describeUnit: async (address) => ({ address, ...capabilities, parameters }),
        readParameters: async () => ({}),
    };
    const server = await startScriptedServer();

    await startTestBridge({ server, driver });

    await server.waitForMessage('report');
    const definitions = server.listMessages('inventory').flatMap(({ units }) => units);
    expect(definitions.map(({ address }) => address)).toEqual(addresses);
});
