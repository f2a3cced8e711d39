import { once } from 'node:events';
import http from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createSocketServer, sendFrame } from '../../src/http/socketServer.js';
import { createLogger } from '../../src/logger.js';
import { openSocket } from '../support/socketClient.js';

async function startSocketServer(handleConnection) {
    const socketServer = createSocketServer(
        { config: {}, logger: createLogger('error') },
        { maxFrameBytes: 1024, frameRateLimit: { frameCount: 100, windowSeconds: 10 } },
    );
    const httpServer = http.createServer().listen(0, '127.0.0.1');
    httpServer.on('upgrade', (request, socket, head) =>
        socketServer.acceptConnection({ request, socket, head }, handleConnection),
    );
    await once(httpServer, 'listening');
    onTestFinished(() => void httpServer.close());
    return { url: `http://127.0.0.1:${httpServer.address().port}` };
}

test('closes with a reason when the peer does not read what is sent', async () => {
    const frame = JSON.stringify({ padding: 'x'.repeat(100_000) });
    const server = await startSocketServer((socket) => {
        // The peer shares this thread, so it reads nothing until the loop ends.
        while (socket.readyState === socket.OPEN) {
            sendFrame(socket, frame);
        }
    });

    const peer = await openSocket(server, '/');

    expect(await peer.closed).toEqual({ code: 4429, reason: 'messages are not being read' });
});
