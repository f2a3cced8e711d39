import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { stopBridge } from '../src/bridge.js';
import { CLOSE_CODES } from '../src/protocol.js';
import { startSuccessorBridge, startSystem } from './support/fixtures.js';
import { waitUntil } from './support/scriptedServer.js';

const SETPOINT_COMMAND = { address: 'L1.100', kind: 'setpoint', value: '23.5' };

test.each([
    ['power', 'off', 'off L1.100', { power: false }],
    ['mode', 'heat', 'heat L1.100', { mode: 'heat' }],
    ['setpoint', '23.5', 'temp L1.100 23.5', { setpoint: 23.5 }],
    ['fan', 'med', 'fspeed L1.100 m', { fan: 'med' }],
])(
    'applies %s %s and returns the reading taken afterwards',
    async (kind, value, expectedCommand, expectedReading) => {
        const { server, emulator } = await startSystem();

        const result = await server.executeCommand({ address: 'L1.100', kind, value });

        expect(emulator.writeCommands).toEqual([expectedCommand]);
        expect(result).toMatchObject({ outcome: 'applied', value, report: { readings: [expectedReading] } });
    },
);

test('writes the setpoint in °F to a device set to °F', async () => {
    const { server, emulator } = await startSystem({ emulatorOptions: { temperatureScale: 'F' } });

    const result = await server.executeCommand(SETPOINT_COMMAND);

    expect(emulator.writeCommands).toEqual(['temp L1.100 74.3']);
    expect(result).toMatchObject({ outcome: 'applied', value: '23.5' });
});

test("accepts a read-back within the unit's resolution", async () => {
    const { server } = await startSystem({ emulatorOptions: { brandCode: 'FJ' } });

    const result = await server.executeCommand(SETPOINT_COMMAND);

    expect(result).toMatchObject({ outcome: 'applied', value: '23.4' });
});

test('fails a command that is accepted but reads back differently', async () => {
    const { server, emulator } = await startSystem();
    emulator.updateUnit('L1.100', { ignoresWrites: true });

    const result = await server.executeCommand(SETPOINT_COMMAND);

    expect(result).toMatchObject({
        outcome: 'failed',
        value: '22',
        reason: 'the unit reports another temperature instead',
    });
});

test('repeats the read-back until a slow unit shows the value', async () => {
    const { server, emulator } = await startSystem({ driverOptions: { readBackTimeoutMs: 10_000 } });
    emulator.updateUnit('L1.100', { writeDelayMs: 100 });

    const result = await server.executeCommand(SETPOINT_COMMAND);

    expect(result.outcome).toBe('applied');
});

test("does not delay a unit's command for another unit's read-back", async () => {
    const { server, emulator } = await startSystem({ driverOptions: { readBackTimeoutMs: 25_000 } });
    emulator.updateUnit('L1.100', { ignoresWrites: true });

    server.sendCommand(SETPOINT_COMMAND);
    const result = await server.executeCommand({ ...SETPOINT_COMMAND, address: 'L1.101' });

    expect(server.listMessages('command_result')).toEqual([result]);
});

test.each([
    ['Unsupported Feature', 'the unit does not support this'],
    ['ERROR:103', 'the unit does not answer'],
    ['ERROR:150', 'the equipment refused the command (error 150)'],
])('turns the refusal "%s" into a readable reason', async (refusal, reason) => {
    const { server, emulator } = await startSystem();
    emulator.updateUnit('L1.100', { refusal });

    expect(await server.executeCommand(SETPOINT_COMMAND)).toMatchObject({ outcome: 'failed', reason });
});

test('fails a command while the device is down', async () => {
    const { server, emulator } = await startSystem();
    emulator.setOnline(false);

    const result = await server.executeCommand(SETPOINT_COMMAND);

    expect(result).toMatchObject({ outcome: 'failed', reason: 'no valid reply from the equipment' });
});

test('runs the commands of one unit in order', async () => {
    const { server, emulator } = await startSystem();

    server.sendCommand({ address: 'L1.100', kind: 'power', value: 'on' });
    server.sendCommand({ address: 'L1.100', kind: 'mode', value: 'cool' });
    await server.executeCommand({ address: 'L1.100', kind: 'setpoint', value: '23' });

    expect(emulator.writeCommands).toEqual(['on L1.100', 'cool L1.100', 'temp L1.100 23']);
});

test.each([
    { address: 'L1', kind: 'power', value: 'off' },
    { address: 'L1.100', kind: 'mode', value: 'boot' },
    { address: 'L1.100', kind: 'setpoint', value: '23\r\noff' },
    { address: 'L1.100', kind: 'setpoint', value: '40' },
    { address: 'L1.100', kind: 'parameter', param_code: 'demand', value: 'true' },
    { address: 'L1.100', kind: 'parameter', param_code: 'louvre', value: 'Sideways' },
])('sends nothing to the device for the invalid command %j', async (command) => {
    const { server, emulator } = await startSystem();

    const result = await server.executeCommand(command);

    expect(result.outcome).toBe('failed');
    expect(emulator.writeCommands).toEqual([]);
});

test("refuses a command past its deadline on the server's clock", async () => {
    const { server, emulator } = await startSystem({ serverBehavior: { clockOffsetMs: 3_600_000 } });

    const result = await server.executeCommand({ ...SETPOINT_COMMAND, deadline: Date.now() + 30_000 });

    expect(result.reason).toBe('the command expired before it could be sent');
    expect(emulator.writeCommands).toEqual([]);
});

test("runs a command although the bridge's clock is past its deadline", async () => {
    const { server } = await startSystem({ getCurrentTime: () => Date.now() + 3_600_000 });

    expect(await server.executeCommand(SETPOINT_COMMAND)).toMatchObject({ outcome: 'applied' });
});

test('ignores a repeated id, also after a restart', async () => {
    const { server, emulator, bridge } = await startSystem();
    const command = { ...SETPOINT_COMMAND, id: randomUUID() };
    await server.executeCommand(command);
    await stopBridge(bridge);
    await startSuccessorBridge(bridge, server);
    await server.waitForMessageCount('inventory', 2);

    server.sendCommand(command);
    await server.executeCommand({ address: 'L1.100', kind: 'power', value: 'off' });

    expect(emulator.writeCommands).toEqual(['temp L1.100 23.5', 'off L1.100']);
});

test('repeats an unacknowledged result without its report after a restart', async () => {
    const { server, bridge } = await startSystem({ serverBehavior: { acknowledgesResults: false } });
    const { id } = await server.executeCommand(SETPOINT_COMMAND);

    await stopBridge(bridge);
    await startSuccessorBridge(bridge, server);

    await server.waitForMessageCount('command_result', 2);
    expect(server.listMessages('command_result')[1]).toEqual({
        type: 'command_result',
        id,
        outcome: 'applied',
        value: '23.5',
    });
});

test('does not repeat an acknowledged result', async () => {
    const { server } = await startSystem();
    await server.executeCommand(SETPOINT_COMMAND);

    server.closeConnection(CLOSE_CODES.sessionEnded);
    await server.waitForMessageCount('inventory', 2);
    await server.executeCommand(SETPOINT_COMMAND);

    expect(server.listMessages('command_result')).toHaveLength(2);
});

test('never reports a poll that started before a write after its read-back', async () => {
    const { server, emulator } = await startSystem({
        timing: { pollIntervalMs: 0, fullReportIntervalMs: 0 },
    });
    emulator.updateDevice({ replyDelayMs: 5 });

    for (const value of ['23', '24', '25', '26']) {
        await server.executeCommand({ ...SETPOINT_COMMAND, value });
    }
    await waitUntil(() => expect(server.messages.at(-1).type).toBe('report'));

    const reports = server.messages
        .map((message) => message.report ?? message)
        .filter((report) => report.readings);
    const liveReports = reports.filter((report) => !report.backlog);
    const setpoints = liveReports.map((report) => report.readings[0].setpoint);
    const sequences = liveReports.map((report) => report.sequence);
    expect(setpoints).toEqual(setpoints.toSorted());
    expect(sequences).toEqual(sequences.toSorted((first, second) => first - second));
});
