import { CLOSE_CODES, PROTOCOL_VERSION, ProtocolError } from 'plenum-bridge/protocol';
import { CloseError } from '../http/socketServer.js';
import { storeInventory } from '../ingest/storeInventory.js';
import { SECOND_MS } from '../time.js';
import { OFFLINE_TIMEOUT_MS } from './connectivity.js';
import { createGatewayConnection } from './gatewayConnection.js';
import { openGatewaySession } from './gatewaySession.js';

const MAX_CLOCK_LEAD_MS = 5 * SECOND_MS;

const MESSAGE_HANDLERS = {
    handshake() {
        throw new ProtocolError('handshake was already received');
    },

    async heartbeat({ writer }) {
        await writer.write();
    },

    async inventory({ sessionRuntime, writer, session }, { units }) {
        // An inventory replaces the session's states, which a write in progress would still update.
        await writer.flush();
        if (session.gateway.org_id !== null) {
            await storeInventory(sessionRuntime, session, units);
        }
        await writer.write();
    },

    async report(connection, message) {
        const { writer, send } = connection;
        await writer.writeReport(correctReportTime(connection, message));
        send({ type: 'report_ack', sequence: message.sequence });
    },

    async parameter_report({ writer }, message) {
        await writer.bufferParameterReport(message);
    },

    async command_result(connection, { report, ...result }) {
        const { writer, send } = connection;
        await writer.write({ result, report: report && correctReportTime(connection, report) });
        send({ type: 'command_result_ack', id: result.id });
        if (report) {
            send({ type: 'report_ack', sequence: report.sequence });
        }
    },
};

/**
 * Runs one bridge's connection until it closes. Each message is handled before the next is read, which keeps them
 * in order, gives every gateway an equal share of ingest, and pushes back on one that sends too fast.
 */
export async function serveGateway(runtime, endpoint, { credentials, socket, frames }) {
    let connection;
    try {
        for await (const frame of frames) {
            const message = endpoint.parseMessage(frame);
            if (connection) {
                await MESSAGE_HANDLERS[message.type](connection, message);
            } else {
                requireSupportedHandshake(message);
                const session = await openGatewaySession(endpoint.sessionRuntime, credentials, message);
                connection = createGatewayConnection(runtime, endpoint, { socket, session });
                await acknowledgeHandshake(connection);
            }
        }
    } catch (error) {
        runtime.logger.info(
            { gateway_id: credentials.id, reason: error.message },
            'closing gateway connection',
        );
        throw error instanceof ProtocolError
            ? new CloseError(CLOSE_CODES.invalidMessage, error.message)
            : error;
    } finally {
        await connection?.dispose();
    }
}

function requireSupportedHandshake(message) {
    if (message.type !== 'handshake') {
        throw new ProtocolError(`expected handshake, received ${message.type}`);
    }
    if (message.protocol_version !== PROTOCOL_VERSION) {
        throw new CloseError(CLOSE_CODES.unsupportedVersion, `protocol_version must be ${PROTOCOL_VERSION}`);
    }
}

async function acknowledgeHandshake({ runtime, writer, session, send, startOutboundTasks }) {
    await writer.write();
    send({
        type: 'handshake_ack',
        server_time: runtime.clock.getCurrentTime().getTime(),
        last_sequence: session.lastSequence,
    });
    send({ type: 'claim_state', claimed: session.gateway.org_id !== null });
    startOutboundTasks();
}

/**
 * Moves a report onto the server's clock. A current report that is far off means that a clock was set after the
 * handshake, so the bridge has to make a new one. A backlog report from the future or from before the claim is emptied.
 */
function correctReportTime({ runtime, session }, report) {
    const currentTimeMs = runtime.clock.getCurrentTime().getTime();
    const observedAt = report.observed_at + session.clockOffsetMs;
    const isInFuture = observedAt > currentTimeMs + MAX_CLOCK_LEAD_MS;

    if (!report.backlog && (isInFuture || observedAt < currentTimeMs - OFFLINE_TIMEOUT_MS)) {
        throw new CloseError(
            CLOSE_CODES.clockChanged,
            "observed_at does not match the handshake's bridge_time",
        );
    }
    const isDiscarded = report.backlog && (isInFuture || observedAt < session.gateway.claimed_at?.getTime());
    return {
        ...report,
        observed_at: Math.min(observedAt, currentTimeMs),
        readings: isDiscarded ? [] : report.readings,
    };
}
