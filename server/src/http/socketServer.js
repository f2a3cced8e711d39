import { once } from 'node:events';
import { Readable } from 'node:stream';
import { WebSocketServer } from 'ws';

export const PING_INTERVAL_MS = 30_000;
export const STANDARD_CLOSE_CODES = { goingAway: 1001, internalError: 1011, serviceRestart: 1012 };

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
    // A paused socket would not read the peer's closing frame.
    socket.resume();
}

/** A WebSocket server that drops dead and silent peers, and stops reading from one whose handler falls behind. */
export function createSocketServer({ logger, maxFrameBytes }) {
    const server = new WebSocketServer({
        noServer: true,
        maxPayload: maxFrameBytes,
        closeTimeout: CLOSE_TIMEOUT_MS,
    });
    const socketsAwaitingPong = new WeakSet();
    const runningHandlers = new Set();
    let pingTimer;

    /** Upgrades the request, then calls `handleConnection(socket, frames)` with an async iterable of frames. */
    function accept({ request, socket, head }, handleConnection) {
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
        socket.on('pong', () => socketsAwaitingPong.delete(socket));
        socket.on('error', (error) => logger.info({ reason: error.message }, 'socket closed after an error'));
        try {
            await handleConnection(socket, readFrames(socket));
        } catch (error) {
            if (error instanceof CloseError) {
                closeSocket(socket, error.closeCode, error.message);
            } else if (socket.readyState === socket.OPEN) {
                logger.error({ err: error }, 'connection handler failed');
                closeSocket(socket, STANDARD_CLOSE_CODES.internalError, 'internal error');
            }
        } finally {
            clearTimeout(firstFrameTimer);
        }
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
        pingTimer = setInterval(pingSockets, PING_INTERVAL_MS);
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

    return { accept, start, stop };
}

/** A stream rather than `events.on`, whose queues take 32 kB for each socket. */
function readFrames(socket) {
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
    return frames;
}
