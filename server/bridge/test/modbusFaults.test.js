import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startModbusEmulator } from '../../dev/emulators/modbusEmulator.js';
import { startTcpServer } from '../../dev/emulators/tcpServer.js';
import { createMessageParser } from '../src/protocol.js';
import { pollReadings, startTestBridge, writeYamlFile } from './support/fixtures.js';
import { createModbusTestDriver } from './support/modbusPeer.js';
import { startScriptedServer } from './support/scriptedServer.js';

const parseBridgeMessage = createMessageParser('BridgeMessage');

// Two units behind one slave id, each with its power and its setpoint in adjacent registers.
const PROFILE = {
    model: 'Fan coils',
    address_setting: 'index',
    settings: { index: {} },
    blocks: { unit: { table: 'holding', start: 20, setting: 'index', stride: 2 } },
    setpoint_range: [{ min: 16, max: 32, step: 1 }],
    status: { power: [{ block: 'unit' }], setpoint: [{ block: 'unit', offset: 1 }] },
    parameters: [10, 11].map((offset) => ({
        code: `p${offset}`,
        label: 'Value',
        type: 'number',
        block: 'unit',
        offset,
    })),
};

function createFrame(request, body) {
    return Buffer.from([...request.subarray(0, 5), body.length + 1, request[6], ...body]);
}

/** Every register holds its own address. */
function createReadReply(request) {
    const words = Array.from({ length: request[11] }, (unused, index) => [0, request[9] + index]);
    return createFrame(request, [3, words.length * 2, ...words.flat()]);
}

async function startScriptedDevice(handleRequest) {
    const device = await startTcpServer({
        handleConnection: (socket) => socket.on('data', (request) => handleRequest(socket, request)),
    });
    onTestFinished(device.stop);
    const units = [{ settings: { index: 0 } }, { settings: { index: 1 } }];
    return createModbusTestDriver(device, { profile: writeYamlFile(PROFILE), units, timeout_ms: 200 });
}

async function startEmulatedSystem() {
    const emulator = await startModbusEmulator({ units: [{ address: 'A' }, { address: 'B' }], timeScale: 0 });
    onTestFinished(emulator.stop);
    const server = await startScriptedServer();
    await startTestBridge({ server, driver: createModbusTestDriver(emulator, emulator.driverConfiguration) });
    await server.waitForReading('B', { reachable: true, setpoint: 22, room_temp: 24 });
    return { emulator, server };
}

test('reads a reply that arrives in two parts', async () => {
    const driver = await startScriptedDevice((socket, request) => {
        const reply = createReadReply(request);
        socket.write(reply.subarray(0, 8), () => setTimeout(() => socket.write(reply.subarray(8)), 5));
    });

    expect(await pollReadings(driver)).toMatchObject([{ setpoint: 21 }, { setpoint: 23 }]);
});

test("does not take one unit's late reply for the next unit's", async () => {
    let lateReply;
    const driver = await startScriptedDevice((socket, request) => {
        if (lateReply) {
            lateReply.socket.write(lateReply.frame);
            socket.write(createReadReply(request));
        } else {
            lateReply = { socket, frame: createReadReply(request) };
        }
    });

    expect(await pollReadings(driver)).toMatchObject([{ reachable: false }, { setpoint: 23 }]);
});

test('reads the other units when one gives an exception', async () => {
    const driver = await startScriptedDevice((socket, request) => {
        socket.write(request[9] === 20 ? createFrame(request, [0x83, 2]) : createReadReply(request));
    });

    expect(await pollReadings(driver)).toMatchObject([{ reachable: false }, { setpoint: 23 }]);
});

test('reads the other parameters when the device lacks a register', async () => {
    const driver = await startScriptedDevice((socket, request) => {
        socket.write(request[9] === 30 ? createFrame(request, [0x83, 2]) : createReadReply(request));
    });

    expect(await driver.readParameters('1.0')).toEqual({ p10: null, p11: '31' });
});

test('gives a valid reading of the right unit for any reply to the unit before it', async () => {
    let createFirstReply;
    const driver = await startScriptedDevice((socket, request) => {
        if (request[9] === 20) {
            socket.end(createFirstReply(request));
        } else {
            socket.write(createReadReply(request));
        }
    });

    const property = fc.asyncProperty(
        fc.uint8Array({ maxLength: 24 }),
        fc.boolean(),
        async (bytes, isFramed) => {
            createFirstReply = (request) => (isFramed ? createFrame(request, bytes) : bytes);
            const readings = await pollReadings(driver);

            parseBridgeMessage(JSON.stringify({ type: 'report', sequence: 1, observed_at: 0, readings }));
            expect([23, undefined]).toContain(readings[1].setpoint);
        },
    );
    await fc.assert(property, { seed: 20260101, numRuns: 200 });
});

test('reports all units as unreachable while the device is down, and again when it returns', async () => {
    const { emulator, server } = await startEmulatedSystem();

    emulator.setOnline(false);
    await server.waitForReading('B', { reachable: false });
    emulator.setOnline(true);

    await server.waitForReading('B', { reachable: true });
});

test('turns an exception on a write into a readable reason', async () => {
    const { emulator, server } = await startEmulatedSystem();
    emulator.updateUnit('A', { modes: ['cool'] });

    const result = await server.executeCommand({ address: 'A', kind: 'mode', value: 'heat' });

    expect(result).toMatchObject({ outcome: 'failed', reason: 'the equipment refused the value' });
});

test('reads a value for every parameter of the emulator', async () => {
    const { server } = await startEmulatedSystem();

    const { values } = await server.waitForMessage('parameter_report');

    expect(Object.values(values)).not.toContain(null);
});
