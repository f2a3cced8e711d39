import { once } from 'node:events';
import net from 'node:net';

/** Forwards a loopback port to the host of `targetUrl`, with faults on demand. `url` is `targetUrl` via the proxy. */
export async function startTcpProxy(targetUrl, defaultPort) {
    const url = new URL(targetUrl);
    const target = { host: url.hostname.replace(/^\[|\]$/g, ''), port: Number(url.port || defaultPort) };
    const sockets = new Set();
    const blackholedSockets = new WeakSet();
    let isDroppingTraffic = false;

    function trackSocket(socket) {
        sockets.add(socket);
        socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    }

    function forwardTraffic(source, destination) {
        source.pipe(destination);
        source.on('close', () => blackholedSockets.has(source) || destination.end());
    }

    const server = net.createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
        trackSocket(client);
        if (!isDroppingTraffic) {
            const upstream = net.connect({ ...target, noDelay: true, allowHalfOpen: true });
            trackSocket(upstream);
            forwardTraffic(client, upstream);
            forwardTraffic(upstream, client);
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address();
    url.host = `127.0.0.1:${port}`;

    /** Closes every connection, and refuses new ones. */
    function refuseConnections() {
        server.close();
        sockets.forEach((socket) => socket.destroy());
    }

    /** Drops all traffic without closing anything, and without passing on a close, as a lost route does. */
    function dropTraffic() {
        isDroppingTraffic = true;
        for (const socket of sockets) {
            blackholedSockets.add(socket);
            socket.unpipe().resume();
        }
    }

    /** Forwards new connections again. The blackholed ones keep dropping traffic. */
    async function restore() {
        isDroppingTraffic = false;
        if (!server.listening) {
            await once(server.listen(port, '127.0.0.1'), 'listening');
        }
    }

    return { url: url.href.replace(/\/$/, ''), refuseConnections, dropTraffic, restore };
}
