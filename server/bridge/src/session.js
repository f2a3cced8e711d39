import { createRequire } from 'node:module';
import { enqueueCommand } from './commands.js';
import { sendMessage } from './messages.js';
import { createMessageParser, PROTOCOL_VERSION } from './protocol.js';
import { publishReadings } from './reports.js';
import { removeUnreachableUnits } from './units.js';

const { version: BRIDGE_VERSION } = createRequire(import.meta.url)('../package.json');

let parseServerMessage;

/** The state of one connection to the server. */
export function createSession(socket) {
    return {
        socket,
        error: null,
        handshakeSentTime: null,
        // The server's time minus the monotonic clock.
        serverClockOffset: null,
        isClaimed: null,
        isSynchronized: false,
        hasSentReport: false,
        inventoryAddresses: new Set(),
        backlogSequences: [],
        inFlightBacklogSequences: new Set(),
        subscribedAddresses: [],
        parameterReports: new Map(),
    };
}

export function sendHandshake(bridge, session) {
    // Compiling the schema takes long enough to distort the clock offset, so it precedes the handshake.
    parseServerMessage ??= createMessageParser('ServerMessage');
    session.handshakeSentTime = performance.now();
    sendMessage(session, {
        type: 'handshake',
        protocol_version: PROTOCOL_VERSION,
        model: bridge.driver.model,
        firmware: BRIDGE_VERSION,
        stream_id: bridge.reportBuffer.streamId,
        boot_id: bridge.bootId,
        bridge_time: bridge.getCurrentTime(),
    });
}

export function sendHeartbeatIfIdle(session) {
    if (!session.hasSentReport) {
        sendMessage(session, { type: 'heartbeat' });
    }
    session.hasSentReport = false;
}

function handleHandshakeAck(bridge, session, message) {
    // Dating server_time at the handshake's departure makes network latency shorten deadlines, never extend them.
    session.serverClockOffset = message.server_time - session.handshakeSentTime;
    bridge.reportBuffer.advanceSequence(message.last_sequence);
}

function handleClaimState(bridge, session, { claimed }) {
    bridge.logger.info({ claimed }, 'connected to the server');
    bridge.isClaimed = claimed;
    session.isClaimed = claimed;
    if (claimed) {
        publishReadings(bridge);
    } else {
        bridge.reportBuffer.clear();
        bridge.commandJournal
            .listUnacknowledgedResults()
            .forEach(({ id }) => bridge.commandJournal.acknowledge(id));
        removeUnreachableUnits(bridge);
    }
}

function handleReportAck(bridge, session, { sequence }) {
    bridge.reportBuffer.remove(sequence);
    session.inFlightBacklogSequences.delete(sequence);
}

function handleCommand(bridge, session, command) {
    if (!session.isClaimed || session.serverClockOffset === null) {
        throw new Error(`command ${command.id} arrived before handshake_ack and claim_state`);
    }
    enqueueCommand(bridge, command, command.deadline - session.serverClockOffset);
}

function handleCommandResultAck(bridge, session, { id }) {
    bridge.commandJournal.acknowledge(id);
}

function handleParameterSubscription(bridge, session, { addresses }) {
    session.subscribedAddresses = addresses;
    bridge.tasks.subscribedParameters.runNow();
}

const MESSAGE_HANDLERS = {
    handshake_ack: handleHandshakeAck,
    claim_state: handleClaimState,
    report_ack: handleReportAck,
    command: handleCommand,
    command_result_ack: handleCommandResultAck,
    parameter_subscription: handleParameterSubscription,
};

/** A frame that is invalid, or of a type from a newer server, is logged and skipped. */
export function handleFrame(bridge, session, frame) {
    try {
        const message = parseServerMessage(frame);
        MESSAGE_HANDLERS[message.type](bridge, session, message);
    } catch (error) {
        bridge.logger.warn({ err: error }, 'skipped a message from the server');
    }
}
