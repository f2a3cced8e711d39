import { once } from 'node:events';
import { createServer } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

/** Listens on loopback only. While offline it keeps its port and resets every connection. */
export async function startTcpServer({ port = 0, handleConnection }) {
    const sockets = new Set();
    let isOnline = true;

    const server = createServer({ noDelay: true }, (socket) => {
        socket.on('error', () => socket.destroy());
        if (!isOnline) {
            socket.resetAndDestroy();
            return;
        }
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
        handleConnection(socket);
    });

    function setOnline(value) {
        isOnline = value;
        if (!isOnline) {
            sockets.forEach((socket) => socket.destroy());
        }
    }

    async function stop() {
        setOnline(false);
        await new Promise((resolve) => server.close(resolve));
    }

    await once(server.listen(port, LOOPBACK_HOST), 'listening');
    return { host: LOOPBACK_HOST, port: server.address().port, setOnline, stop };
}
