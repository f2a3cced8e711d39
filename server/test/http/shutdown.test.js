import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';

test('stops although a peer has connected and sends no request', async () => {
    const { databaseUrl, drop } = await createTestDatabase();
    onTestFinished(drop);
    const server = await startTestServer({ config: { databaseUrl, shutdownTimeoutMs: 10 } });
    const { hostname, port } = new URL(server.url);
    const socket = connect(port, hostname).resume();
    await once(socket, 'connect');
    // Connections are accepted in order, so the server has the first once it has answered a second.
    await createApiClient(server).get('/health');

    await Promise.all([server.stop(), once(socket, 'close')]);

    expect(socket.destroyed).toBe(true);
});
