import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createApiClient } from '../support/apiClient.js';
import { createUser, PASSWORD } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createTokens() {
    const { user } = await createUser(server);
    const response = await createApiClient(server).post('/auth/signin', {
        email: user.email,
        password: PASSWORD,
    });
    return response.body;
}

const createClient = (tokens) => createApiClient(server, { accessToken: tokens.access_token });
const refreshTokens = ({ refresh_token }) => createApiClient(server).post('/auth/refresh', { refresh_token });

test('stores no token in clear', async () => {
    const tokens = await createTokens();

    const storedText = JSON.stringify(await server.database.query(sql`SELECT * FROM session_tokens`));

    expect(storedText).not.toContain(tokens.access_token);
    expect(storedText).not.toContain(tokens.refresh_token);
});

test('accepts an access token for 15 min', async () => {
    const client = createClient(await createTokens());

    server.clock.advance(15 * MINUTE_MS - 1);
    expect((await client.get('/me')).status).toBe(200);

    server.clock.advance(1);
    expect((await client.get('/me')).status).toBe(401);
});

test('exchanges a refresh token for a working access token', async () => {
    const tokens = await createTokens();
    server.clock.advance(29 * DAY_MS);

    const { body: newTokens } = await refreshTokens(tokens);

    expect((await createClient(newTokens).get('/me')).status).toBe(200);
});

test('refuses a refresh token after 30 days', async () => {
    const tokens = await createTokens();
    server.clock.advance(30 * DAY_MS);

    expect((await refreshTokens(tokens)).status).toBe(401);
});

test('accepts a refresh token again after a lost reply', async () => {
    const tokens = await createTokens();
    await refreshTokens(tokens).expect(200);

    expect((await refreshTokens(tokens)).status).toBe(200);
});

test('refuses a refresh token once its successor has been used', async () => {
    const tokens = await createTokens();
    const { body: successorTokens } = await refreshTokens(tokens);
    await refreshTokens(successorTokens).expect(200);

    expect((await refreshTokens(tokens)).status).toBe(401);
});

test('revokes both tokens at sign-out', async () => {
    const tokens = await createTokens();

    await createClient(tokens).post('/auth/signout').expect(204);

    expect((await createClient(tokens).get('/me')).status).toBe(401);
    expect((await refreshTokens(tokens)).status).toBe(401);
});

test('does not accept a refresh token as an access token', async () => {
    const tokens = await createTokens();

    expect((await createClient({ access_token: tokens.refresh_token }).get('/me')).status).toBe(401);
});

test('deletes a session once its refresh token has expired', async () => {
    const tokens = await createTokens();
    const { body: user } = await createClient(tokens).get('/me').expect(200);
    const listSessions = () => server.database.query(sql`SELECT FROM sessions WHERE user_id = ${user.id}`);
    const sessionCount = (await listSessions()).length;

    await server.advanceTime(30 * DAY_MS);

    expect(await listSessions()).toHaveLength(sessionCount - 1);
});
