import { expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('answers an unknown route with problem details', async () => {
    const response = await createApiClient(server).get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

test('answers a request without a token with 401', async () => {
    expect((await createApiClient(server).get('/sites')).body.code).toBe('unauthenticated');
});

test('refuses a body that is not valid JSON', async () => {
    const response = await createApiClient(server).post('/auth/signin', '{"email":').type('json');

    expect(response.body.code).toBe('invalid_request');
});

test('refuses a body over the size limit', async () => {
    const response = await createApiClient(server).post('/auth/signin', { email: 'x'.repeat(300_000) });

    expect(response.body.code).toBe('payload_too_large');
});

test('refuses text with a NUL character', async () => {
    const admin = await createAdmin(server);

    expect((await admin.post('/organisations', { name: 'North\0Campus' })).status).toBe(400);
});

test('lists at most 100 field errors', async () => {
    const admin = await createAdmin(server);

    const response = await admin.delete('/me', { organisations: Array(50_000).fill({}) }).expect(400);

    expect(response.body.errors).toHaveLength(100);
});
