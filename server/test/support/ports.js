import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a child process, whose settings do not accept port 0. */
export async function findFreePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
}
