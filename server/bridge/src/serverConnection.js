import { once } from 'node:events';
import { WebSocket } from 'ws';
import { CLOSE_CODES, MAX_FRAME_BYTES } from './protocol.js';
import { createSession, handleFrame, sendHandshake, sendHeartbeatIfIdle } from './session.js';

const NORMAL_CLOSURE = 1000;
const CLOSE_TIMEOUT_MS = 1000;
const STABLE_CONNECTION_MS = 5000;
const MAX_IMMEDIATE_RECONNECTS = 10;
const IMMEDIATE_RECONNECT_CODES = [CLOSE_CODES.sessionEnded, CLOSE_CODES.clockChanged];
const REJECTION_MESSAGES = {
    [CLOSE_CODES.invalidMessage]: 'the server rejected a message as invalid',
    [CLOSE_CODES.replaced]: 'another bridge connected with the same serial',
    [CLOSE_CODES.unsupportedVersion]: 'the server does not support this protocol version; update the bridge',
    [CLOSE_CODES.rateLimited]: 'the bridge exceeded the frame rate limit of the server',
};

export function openServerSocket({ serverUrl, serial, secret, timeoutMs }) {
    const credentials = Buffer.from(`${serial}:${secret}`).toString('base64');
    return new WebSocket(serverUrl, {
        headers: { Authorization: `Basic ${credentials}` },
        handshakeTimeout: timeoutMs,
        maxPayload: MAX_FRAME_BYTES,
    });
}

// ws gives the HTTP status of a refused upgrade only in the error's message.
function isUnauthorized(error) {
    return error?.message === 'Unexpected server response: 401';
}

export function describeSocketError(error) {
    return isUnauthorized(error)
        ? 'the server rejected the credentials (HTTP 401); check serial and secret'
        : error.message || error.code;
}

/** Exponential backoff with jitter, so that bridges do not return all at once after a server restart. */
export function getReconnectDelay({ closeCode, error, attemptCount, timing }) {
    if (IMMEDIATE_RECONNECT_CODES.includes(closeCode) && attemptCount < MAX_IMMEDIATE_RECONNECTS) {
        return 0;
    }
    const isRejected = closeCode in REJECTION_MESSAGES || isUnauthorized(error);
    const backoffMs = isRejected ? Infinity : timing.reconnectMinDelayMs * 2 ** attemptCount;
    return Math.round(Math.min(backoffMs, timing.reconnectMaxDelayMs) * (0.5 + Math.random() / 2));
}

/** Terminates a socket that is half-open, or whose server never completes the handshake. */
function monitorSession(bridge, session) {
    const { socket } = session;
    const { timing } = bridge;
    let isAlive = true;

    function terminateSocket(reason) {
        session.error = new Error(reason);
        socket.terminate();
    }

    function checkLiveness() {
        if (!isAlive) {
            terminateSocket(`no reply to a ping within ${timing.pingIntervalMs} ms`);
            return;
        }
        isAlive = false;
        socket.ping();
    }

    function checkHandshake() {
        if (session.isClaimed === null) {
            terminateSocket(`no reply to the handshake within ${timing.handshakeTimeoutMs} ms`);
        }
    }

    for (const eventName of ['message', 'ping', 'pong']) {
        socket.on(eventName, () => {
            isAlive = true;
        });
    }
    const timers = [
        setInterval(checkLiveness, timing.pingIntervalMs),
        setInterval(() => sendHeartbeatIfIdle(session), timing.heartbeatIntervalMs),
        setTimeout(checkHandshake, timing.handshakeTimeoutMs),
    ];
    socket.once('close', () => timers.forEach((timer) => clearTimeout(timer)));
}

function scheduleReconnect(bridge, session, closeCode) {
    const { error, handshakeSentTime } = session;
    if (handshakeSentTime !== null && performance.now() - handshakeSentTime > STABLE_CONNECTION_MS) {
        bridge.reconnectAttemptCount = 0;
    }
    const attemptCount = bridge.reconnectAttemptCount++;
    const delayMs = getReconnectDelay({ closeCode, error, attemptCount, timing: bridge.timing });
    const reason = REJECTION_MESSAGES[closeCode] ?? (error && describeSocketError(error));

    if (reason) {
        bridge.logger.warn({ closeCode, delayMs }, `no connection to the server: ${reason}`);
    } else {
        bridge.logger.info({ closeCode, delayMs }, 'the server closed the connection');
    }
    bridge.reconnectTimer = setTimeout(() => connectToServer(bridge), delayMs);
}

export function connectToServer(bridge) {
    const { serverUrl, serial, secret, timing } = bridge;
    const socket = openServerSocket({ serverUrl, serial, secret, timeoutMs: timing.handshakeTimeoutMs });
    const session = createSession(socket);
    bridge.session = session;

    socket.on('open', () => {
        monitorSession(bridge, session);
        sendHandshake(bridge, session);
    });
    socket.on('message', (frame) => handleFrame(bridge, session, frame.toString()));
    socket.on('error', (error) => {
        session.error = error;
    });
    socket.on('close', (closeCode) => {
        bridge.session = null;
        if (!bridge.abortController.signal.aborted) {
            scheduleReconnect(bridge, session, closeCode);
        }
    });
}

export async function closeServerSocket(socket) {
    if (socket.readyState === WebSocket.CLOSED) {
        return;
    }
    // Closing a socket that is still connecting emits an error, which is the expected outcome here.
    const closed = Promise.allSettled([once(socket, 'close')]);
    const timer = setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS);
    socket.close(NORMAL_CLOSURE);
    await closed;
    clearTimeout(timer);
}

export async function disconnectFromServer(bridge) {
    clearTimeout(bridge.reconnectTimer);
    if (bridge.session) {
        await closeServerSocket(bridge.session.socket);
    }
}
