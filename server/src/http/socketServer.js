import { once } from 'node:events';
import { Readable } from 'node:stream';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocketServer } from 'ws';

export const PING_INTERVAL_MS = 30_000;
export const STANDARD_CLOSE_CODES = { goingAway: 1001, internalError: 1011, serviceRestart: 1012 };

// On both endpoints, for a peer that floods or has stopped reading.
const OVERLOADED_CLOSE_CODE = 4429;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const CLOSE_TIMEOUT_MS = 2000;
const FIRST_FRAME_TIMEOUT_MS = 10_000;
const MAX_UNREAD_FRAMES = 8;
// RFC 6455 allows 123 bytes.
const MAX_CLOSE_REASON_LENGTH = 120;

/** Thrown by a connection's handler to close the socket with this code and reason. */
export class CloseError extends Error {
    constructor(closeCode, reason) {
        super(reason);
        this.closeCode = closeCode;
    }
}

export function closeSocket(socket, closeCode, reason) {
    socket.close(closeCode, reason.replace(/[^ -~]/g, '?').slice(0, MAX_CLOSE_REASON_LENGTH));
    // A paused socket would not read the peer's closing frame. What arrives before that frame is discarded.
    socket.removeAllListeners('message');
    socket.resume();
}

export function closeSocketAfterError(socket, error, logger) {
    if (error instanceof CloseError) {
        closeSocket(socket, error.closeCode, error.message);
    } else if (socket.readyState === socket.OPEN) {
        logger.error({ err: error }, 'connection handler failed');
        closeSocket(socket, STANDARD_CLOSE_CODES.internalError, 'internal error');
    }
}

/** Sends a serialised message, or closes a socket whose peer has stopped reading. */
export function sendFrame(socket, frame) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
        closeSocket(socket, OVERLOADED_CLOSE_CODE, 'messages are not being read');
    } else {
        socket.send(frame);
    }
}

/**
 * A WebSocket server that drops half-open and idle peers, stops reading from one whose handler falls behind, and closes
 * one that exceeds `frameRateLimit`, which is `{ frameCount, windowSeconds }`.
 */
export function createSocketServer({ config, logger }, { maxFrameBytes, frameRateLimit }) {
    const server = new WebSocketServer({
        noServer: true,
        maxPayload: maxFrameBytes,
        closeTimeout: CLOSE_TIMEOUT_MS,
    });
    const socketsAwaitingPong = new WeakSet();
    const runningHandlers = new Set();
    let pingTimer;

    /** Upgrades the request, then calls `handleConnection(socket, frames)` with an async iterable of frames. */
    function acceptConnection({ request, socket, head }, handleConnection) {
        server.handleUpgrade(request, socket, head, async (webSocket) => {
            const handler = runHandler(webSocket, handleConnection);
            runningHandlers.add(handler);
            await handler;
            runningHandlers.delete(handler);
        });
    }

    async function runHandler(socket, handleConnection) {
        const firstFrameTimer = setTimeout(() => socket.terminate(), FIRST_FRAME_TIMEOUT_MS);
        socket.once('message', () => clearTimeout(firstFrameTimer));
        limitFrameRate(socket);
        socket.on('pong', () => socketsAwaitingPong.delete(socket));
        socket.on('error', (error) => logger.info({ reason: error.message }, 'socket closed after an error'));
        try {
            await handleConnection(socket, readFrames(socket));
        } catch (error) {
            closeSocketAfterError(socket, error, logger);
        } finally {
            clearTimeout(firstFrameTimer);
        }
    }

    /** Counts frames as they arrive, not as they are handled. */
    function limitFrameRate(socket) {
        const { frameCount, windowSeconds } = frameRateLimit;
        const rateLimiter = new RateLimiterMemory({ points: frameCount, duration: windowSeconds });

        function closeFloodingSocket() {
            if (socket.readyState === socket.OPEN) {
                const reason = `more than ${frameCount} frames in ${windowSeconds} s`;
                logger.warn({ reason }, 'closing a flooding socket');
                closeSocket(socket, OVERLOADED_CLOSE_CODE, reason);
            }
        }

        socket.on('message', () => rateLimiter.consume('frames').catch(closeFloodingSocket));
    }

    function pingSockets() {
        for (const socket of server.clients) {
            if (socketsAwaitingPong.has(socket)) {
                socket.terminate();
            } else {
                socketsAwaitingPong.add(socket);
                socket.ping();
            }
        }
    }

    function start() {
        pingTimer = setInterval(pingSockets, config.pingIntervalMs ?? PING_INTERVAL_MS);
    }

    async function stop() {
        clearInterval(pingTimer);
        const closed = once(server, 'close');
        server.close();
        server.clients.forEach((socket) =>
            closeSocket(socket, STANDARD_CLOSE_CODES.goingAway, 'server stopping'),
        );
        await Promise.all([closed, ...runningHandlers]);
    }

    return { acceptConnection, start, stop, countSockets: () => server.clients.size };
}

/** Ends once the socket is closing. The frames left unread were never acknowledged, so their sender repeats them. */
async function* readFrames(socket) {
    // A stream rather than `events.on`, whose queues take 32 kB for each socket.
    const frames = new Readable({
        objectMode: true,
        highWaterMark: MAX_UNREAD_FRAMES,
        read: () => socket.resume(),
    });
    socket.on('message', (frame) => {
        if (!frames.destroyed && !frames.push(frame)) {
            socket.pause();
        }
    });
    socket.on('close', () => frames.push(null));
    for await (const frame of frames) {
        if (socket.readyState !== socket.OPEN) {
            return;
        }
        yield frame;
    }
}
