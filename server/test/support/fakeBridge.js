import { randomUUID } from 'node:crypto';
import { PROTOCOL_VERSION } from 'plenum-bridge/protocol';
import { openSocket } from './socketClient.js';

function createUnitDefinition(overrides) {
    return {
        address: 'L1.100',
        modes: ['cool', 'heat', 'fan', 'dry', 'auto'],
        fan_speeds: ['low', 'med', 'high', 'auto'],
        setpoint_min: 16,
        setpoint_max: 32,
        setpoint_step: 0.1,
        ...overrides,
    };
}

export function createReading(overrides) {
    return {
        address: 'L1.100',
        reachable: true,
        power: true,
        mode: 'cool',
        setpoint: 24,
        room_temp: 25,
        fan: 'auto',
        ...overrides,
    };
}

export function openGatewaySocket(server, { serial, secret }) {
    const credentials = Buffer.from(`${serial}:${secret}`).toString('base64');
    return openSocket(server, '/gateway', { Authorization: `Basic ${credentials}` });
}

/** Connects a scripted bridge that shares the server's clock. It answers nothing until a test tells it to. */
export async function connectFakeBridge(server, credentials, handshakeOverrides) {
    const connection = await openGatewaySocket(server, credentials);
    const getTime = () => server.clock.getCurrentTime().getTime();
    const handshake = {
        type: 'handshake',
        protocol_version: PROTOCOL_VERSION,
        model: 'Test bridge',
        firmware: '1.0.0',
        stream_id: randomUUID(),
        boot_id: randomUUID(),
        bridge_time: getTime(),
        ...handshakeOverrides,
    };
    connection.send(handshake);
    const handshakeAck = await connection.takeMessage('handshake_ack');
    const { claimed } = await connection.takeMessage('claim_state');
    let sequence = handshakeAck.last_sequence;

    function createReport(readingOverrides, reportOverrides) {
        sequence += 1;
        return {
            sequence,
            observed_at: getTime(),
            readings: readingOverrides.map(createReading),
            ...reportOverrides,
        };
    }

    /** Resolves once the server has stored the report. Each reading lists only what differs from `createReading`. */
    async function sendReport(readingOverrides, reportOverrides) {
        const report = createReport(readingOverrides, reportOverrides);
        connection.send({ type: 'report', ...report });
        await connection.takeMessage('report_ack', (ack) => ack.sequence === report.sequence);
    }

    /** Resolves once the server has stored the result. The default is success, with a reading of the new value. */
    async function sendResult(command, { reading = readBackCommand(command), ...overrides } = {}) {
        const report = createReport([{ address: command.address, ...reading }]);
        connection.send({
            type: 'command_result',
            id: command.id,
            outcome: 'applied',
            value: command.value,
            report,
            ...overrides,
        });
        await connection.takeMessage('command_result_ack', (ack) => ack.id === command.id);
    }

    return {
        ...connection,
        handshake,
        handshakeAck,
        claimed,
        sendReport,
        sendResult,
        sendInventory: (units) =>
            connection.send({ type: 'inventory', units: units.map(createUnitDefinition) }),
        takeCommand: () => connection.takeMessage('command'),
        listCommands: () => connection.messages.filter((message) => message.type === 'command'),
    };
}

function readBackCommand({ kind, value }) {
    const values = { power: value === 'on', setpoint: Number(value), mode: value, fan: value };
    return kind in values ? { [kind]: values[kind] } : {};
}
