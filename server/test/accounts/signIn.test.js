import { times } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createEmail, createUser, PASSWORD } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const signUp = (body) =>
    createApiClient(server).post('/auth/signup', { email: createEmail(), password: PASSWORD, ...body });
const signIn = (email, password = PASSWORD) =>
    createApiClient(server).post('/auth/signin', { email, password });

test('signs up a user who has no membership yet', async () => {
    const email = createEmail();

    const { body: tokens } = await signUp({ email }).expect(201);

    const { body: profile } = await createApiClient(server, { accessToken: tokens.access_token }).get('/me');
    expect(profile).toMatchObject({ email, memberships: [] });
});

test('stores the password as an Argon2id hash', async () => {
    const email = createEmail();

    await signUp({ email });

    const user = await server.database.queryOne(sql`SELECT password_hash FROM users WHERE email = ${email}`);
    expect(user.password_hash).toMatch(/^\$argon2id\$/);
});

test.each([
    ['short', 'Use at least 10 characters.'],
    ['ab12'.repeat(33), 'Use at most 128 characters.'],
    ['Qwertyuiop', 'This password is too easy to guess. Choose another.'],
    ['aaaaaaaaaaaa', 'This password is too easy to guess. Choose another.'],
])('refuses password %s', async (password, message) => {
    const response = await signUp({ password });

    expect(response.body.errors).toEqual([{ field: 'password', message }]);
});

test('refuses an address that is taken in another case', async () => {
    const { user } = await createUser(server);

    const response = await signUp({ email: user.email.toUpperCase() });

    expect(response.body).toMatchObject({ code: 'email_taken', errors: [{ field: 'email' }] });
});

test('ignores case and outer spaces in the address at sign-in', async () => {
    const { user } = await createUser(server);

    expect((await signIn(` ${user.email.toUpperCase()} `)).status).toBe(200);
});

test('keeps the outer spaces of a password', async () => {
    const { user } = await createUser(server);

    expect((await signIn(user.email, `${PASSWORD} `)).status).toBe(401);
});

test('answers alike for an unknown address and a wrong password', async () => {
    const { user } = await createUser(server);

    const wrongPasswordResponse = await signIn(user.email, 'wrong password');

    expect(wrongPasswordResponse.body.code).toBe('invalid_credentials');
    expect((await signIn(createEmail())).body).toEqual(wrongPasswordResponse.body);
});

async function failSignInTenTimes(email, ipAddress) {
    await Promise.all(times(10, () => signIn(email, 'wrong password').set('X-Forwarded-For', ipAddress)));
}

test('limits failed sign-ins from one IP address', async () => {
    const { user } = await createUser(server);
    await failSignInTenTimes(user.email, '192.0.2.1');

    const response = await signIn(user.email).set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test("lets a user sign in despite a third party's failures", async () => {
    const { user } = await createUser(server);
    await failSignInTenTimes(user.email, '192.0.2.2');

    expect((await signIn(user.email).set('X-Forwarded-For', '192.0.2.3')).status).toBe(200);
});
