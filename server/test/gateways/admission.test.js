import { expect, test } from 'vitest';
import { createGatewayEndpoint, MAX_WAITING_SESSION_QUERIES } from '../../src/gateways/gatewayEndpoint.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('refuses a connection with 503 while too many sessions wait for the database', async () => {
    const sessionDatabase = { pool: { waitingCount: MAX_WAITING_SESSION_QUERIES } };
    const endpoint = createGatewayEndpoint(server, { sessionDatabase });

    await expect(endpoint.handleUpgrade({ headers: {} })).rejects.toMatchObject({ body: { status: 503 } });
});
