import Ajv from 'ajv';
import { groupBy } from 'lodash-es';
import { createChangeSet } from '../database/changeBus.js';
import {
    CloseError,
    closeSocket,
    createSocketServer,
    PING_INTERVAL_MS,
    STANDARD_CLOSE_CODES,
} from '../http/socketServer.js';
import { renewParameterSubscriptions } from '../parameters/subscriptions.js';
import { hashToken } from '../secrets.js';
import { createSerialTask } from '../serialTask.js';
import { deliverChanges } from './deliverChanges.js';
import { authoriseConnections, LIVE_CLOSE_CODES, sendMessage } from './liveConnection.js';
import { selectRound } from './selectRound.js';

const SOCKET_LIMITS = { maxFrameBytes: 4096, frameRateLimit: { frameCount: 100, windowSeconds: 10 } };

/** Accepts phones at /live, and sends them the changes of every process. */
export function createLiveEndpoint(runtime, { changeBus, apiDocument }) {
    const { logger } = runtime;
    const socketServer = createSocketServer(runtime, SOCKET_LIMITS);
    const validateMessage = new Ajv().compile(apiDocument.components.schemas.LiveClientMessage);
    const connections = new Set();
    // Rounds are far more frequent than connects, so the grouping is kept until the set changes.
    let connectionsByOrgId = null;
    const undeliveredChanges = createChangeSet();

    const deliveryTask = createSerialTask(deliverRound, handleDeliveryError);
    const heartbeatTask = createSerialTask(sendHeartbeats, handleDeliveryError);
    let heartbeatTimer;

    function parseMessage(frame, expectedType) {
        let message;
        try {
            message = JSON.parse(frame);
        } catch {
            throw new CloseError(LIVE_CLOSE_CODES.invalidMessage, 'frame is not valid JSON');
        }
        if (!validateMessage(message) || message.type !== expectedType) {
            throw new CloseError(LIVE_CLOSE_CODES.invalidMessage, `expected a valid ${expectedType} message`);
        }
        return message;
    }

    async function servePhone(socket, frames) {
        const connection = { socket, parameterUnitIds: [] };
        try {
            for await (const frame of frames) {
                if (connections.has(connection)) {
                    await subscribe(connection, parseMessage(frame, 'subscribe'));
                } else {
                    await authenticate(connection, parseMessage(frame, 'authenticate'));
                }
            }
        } finally {
            connections.delete(connection);
            connectionsByOrgId = null;
        }
    }

    async function authenticate(connection, { access_token, org_id }) {
        Object.assign(connection, { accessTokenHash: hashToken(access_token), orgId: org_id });
        const [recipient] = await authoriseConnections(runtime, [connection]);
        if (recipient) {
            connection.orgId = recipient.member.org_id;
            connections.add(connection);
            connectionsByOrgId = null;
            sendMessage(connection, { type: 'ready' });
        }
    }

    async function subscribe(connection, { site_ids, parameter_unit_ids = [] }) {
        Object.assign(connection, { siteIds: site_ids, parameterUnitIds: parameter_unit_ids });
        for (const { member } of await authoriseConnections(runtime, [connection])) {
            await renewParameterSubscriptions(runtime, member, parameter_unit_ids);
        }
        sendMessage(connection, { type: 'subscribed' });
    }

    function handleChange(change) {
        // Changes without an organisation pass between server processes only.
        if (change.org_id !== null && connections.size > 0) {
            undeliveredChanges.add(change);
            deliveryTask.run();
        }
    }

    /** Under overload the changes of a row merge while they wait, so the backlog never exceeds one id per row. */
    function deliverRound() {
        const changes = undeliveredChanges.take(selectRound);
        if (!undeliveredChanges.isEmpty()) {
            deliveryTask.run();
        }
        connectionsByOrgId ??= groupBy([...connections], 'orgId');
        return deliverChanges(runtime, connectionsByOrgId, changes);
    }

    async function sendHeartbeats() {
        for (const { connection, member } of await authoriseConnections(runtime, [...connections])) {
            sendMessage(connection, { type: 'heartbeat' });
            await renewParameterSubscriptions(runtime, member, connection.parameterUnitIds);
        }
    }

    function handleDeliveryError(error) {
        logger.error({ err: error }, 'live delivery failed');
        requestReload();
    }

    /** Phones reload when they reconnect, which repairs whatever they missed. */
    function requestReload() {
        for (const { socket } of connections) {
            closeSocket(socket, STANDARD_CLOSE_CODES.serviceRestart, 'changes may have been missed');
        }
    }

    function start() {
        socketServer.start();
        changeBus.events.on('change', handleChange);
        changeBus.events.on('gap', requestReload);
        heartbeatTimer = setInterval(heartbeatTask.run, PING_INTERVAL_MS);
    }

    async function stop() {
        clearInterval(heartbeatTimer);
        await socketServer.stop();
        await Promise.all([deliveryTask.waitUntilIdle(), heartbeatTask.waitUntilIdle()]);
    }

    function handleUpgrade(request, socket, head) {
        socketServer.acceptConnection({ request, socket, head }, servePhone);
    }

    return { handleUpgrade, start, stop, countSockets: socketServer.countSockets };
}
