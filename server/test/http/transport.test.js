import { describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

describe('behind a proxy on loopback', () => {
    const server = setUpTestServer({ config: { trustedProxies: ['loopback'] } });
    const getHealth = (protocol) => createApiClient(server).get('/health').set('X-Forwarded-Proto', protocol);

    test('serves a request forwarded as https', async () => {
        expect((await getHealth('https')).body).toEqual({ status: 'ok' });
    });

    test.each(['http', 'https, http'])('refuses a request forwarded as %s', async (protocol) => {
        expect((await getHealth(protocol)).body.code).toBe('tls_required');
    });

    test('refuses an upgrade forwarded as http', async () => {
        await expect(openSocket(server, '/live', { 'X-Forwarded-Proto': 'http' })).rejects.toThrow('403');
    });

    test('refuses an upgrade with a token in its URL', async () => {
        await expect(openSocket(server, '/live?access_token=secret')).rejects.toThrow('404');
    });
});

describe('behind a proxy at another address', () => {
    const server = setUpTestServer({ config: { trustedProxies: ['192.0.2.10'] } });

    test('refuses a request that only claims to be forwarded', async () => {
        const response = await createApiClient(server).get('/health').set('X-Forwarded-Proto', 'https');

        expect(response.body.code).toBe('tls_required');
    });

    test('refuses an upgrade from another peer', async () => {
        await expect(openSocket(server, '/live')).rejects.toThrow('403');
    });
});
