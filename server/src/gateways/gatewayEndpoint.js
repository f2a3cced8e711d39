import { CLOSE_CODES, createMessageParser, MAX_FRAME_BYTES } from 'plenum-bridge/protocol';
import sql from 'sql-template-tag';
import { listGatewaysWithPendingCommands } from '../commands/dispatchCommands.js';
import { closeSocket, createSocketServer } from '../http/socketServer.js';
import { createSerialTask } from '../serialTask.js';
import { SECOND_MS } from '../time.js';
import { createAdmissionQueue } from './admission.js';
import { serveGateway } from './serveGateway.js';

// The bridge peaks at about 200 frames a second, when it replays its backlog while it polls parameters.
const SOCKET_LIMITS = {
    maxFrameBytes: MAX_FRAME_BYTES,
    frameRateLimit: { frameCount: 2000, windowSeconds: 5 },
};

/** Accepts bridges at /gateway, and routes changes from any process to the connections that this one holds. */
export function createGatewayEndpoint(runtime, { changeBus, ingestQueue, sessionDatabase }) {
    const { database, logger } = runtime;
    const sessionRuntime = { ...runtime, database: sessionDatabase };
    const socketServer = createSocketServer(runtime, SOCKET_LIMITS);
    const admitGateway = createAdmissionQueue(sessionDatabase);
    const parseMessage = createMessageParser('BridgeMessage');
    // A gateway has two connections only until the older one is closed.
    const connectionsByGatewayId = new Map();
    const gatewayIdsToCheck = new Set();

    const logFailure = (error) => logger.error({ err: error }, 'gateway endpoint task failed');
    const sessionCheckTask = createSerialTask(closeEndedSessions, logFailure);
    const dispatchSweepTask = createSerialTask(dispatchMissedCommands, logFailure);
    let dispatchSweepTimer;

    function getConnections(gatewayId) {
        return connectionsByGatewayId.get(gatewayId) ?? [];
    }

    /** Returns the function that removes the connection again. */
    function registerConnection(connection) {
        const gatewayId = connection.session.gateway.id;
        connectionsByGatewayId.set(gatewayId, [...getConnections(gatewayId), connection]);
        // The session can have ended between its commit and this registration.
        checkSessions([gatewayId]);

        return function unregisterConnection() {
            const otherConnections = getConnections(gatewayId).filter((other) => other !== connection);
            if (otherConnections.length > 0) {
                connectionsByGatewayId.set(gatewayId, otherConnections);
            } else {
                connectionsByGatewayId.delete(gatewayId);
            }
        };
    }

    function checkSessions(gatewayIds) {
        gatewayIds.forEach((gatewayId) => gatewayIdsToCheck.add(gatewayId));
        sessionCheckTask.run();
    }

    async function closeEndedSessions() {
        const connections = [...gatewayIdsToCheck].flatMap(getConnections);
        gatewayIdsToCheck.clear();
        if (connections.length === 0) {
            return;
        }
        const gateways = await database.query(sql`
            SELECT id, connection_id FROM gateways
            WHERE id = ANY(${connections.map(({ session }) => session.gateway.id)})`);
        const connectionIds = new Map(gateways.map((gateway) => [gateway.id, gateway.connection_id]));

        for (const { socket, session } of connections) {
            const currentConnectionId = connectionIds.get(session.gateway.id);
            if (!currentConnectionId) {
                closeSocket(socket, CLOSE_CODES.sessionEnded, 'session ended');
            } else if (currentConnectionId !== session.connectionId) {
                closeSocket(socket, CLOSE_CODES.replaced, 'another connection has this serial');
            }
        }
    }

    function dispatchCommands(gatewayIds) {
        gatewayIds.flatMap(getConnections).forEach((connection) => connection.dispatchCommands());
    }

    async function dispatchMissedCommands() {
        dispatchCommands(await listGatewaysWithPendingCommands(database));
    }

    function handleChange({ topic, ids }) {
        if (topic === 'command_queues') {
            dispatchCommands(ids);
        } else if (topic === 'gateway_sessions') {
            checkSessions(ids);
        } else if (topic === 'parameter_subscriptions') {
            ids.flatMap(getConnections).forEach((connection) => connection.sendParameterSubscription());
        }
    }

    async function handleUpgrade(request, socket, head) {
        const credentials = await admitGateway(request.headers.authorization);
        socketServer.acceptConnection({ request, socket, head }, (webSocket, frames) =>
            serveGateway(
                runtime,
                { sessionRuntime, ingestQueue, parseMessage, registerConnection },
                { credentials, socket: webSocket, frames },
            ),
        );
    }

    function start() {
        socketServer.start();
        changeBus.events.on('change', handleChange);
        changeBus.events.on('gap', () => checkSessions([...connectionsByGatewayId.keys()]));
        dispatchSweepTimer = setInterval(dispatchSweepTask.run, SECOND_MS);
    }

    async function stop() {
        clearInterval(dispatchSweepTimer);
        await socketServer.stop();
        await Promise.all([sessionCheckTask.waitUntilIdle(), dispatchSweepTask.waitUntilIdle()]);
    }

    return { handleUpgrade, start, stop, countSockets: socketServer.countSockets };
}
