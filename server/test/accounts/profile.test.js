import { expect, test } from 'vitest';
import { createInvite, getProfile, takeMailedCode, WRONG_CODE } from '../support/accounts.js';
import { createAdmin, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function requestConfirmationCode(client) {
    await client.post('/me/email/send-code').expect(204);
    return takeMailedCode(server, client.user.email);
}

test.each([
    ['  Facilities Desk ', 'Facilities Desk'],
    ['', null],
])('stores the name %j as %j', async (name, expectedName) => {
    const client = await createUser(server, { name: 'Reception' });

    await client.patch('/me', { name }).expect(200);

    expect((await getProfile(client)).name).toBe(expectedName);
});

test('confirms the address for the mailed code', async () => {
    const client = await createUser(server, { isEmailConfirmed: false });

    await client.post('/me/email/confirm', { code: await requestConfirmationCode(client) }).expect(204);

    expect((await getProfile(client)).email_confirmed).toBe(true);
});

test('leaves the address unconfirmed for a wrong code', async () => {
    const client = await createUser(server, { isEmailConfirmed: false });
    await requestConfirmationCode(client);

    await client.post('/me/email/confirm', { code: WRONG_CODE }).expect(400);

    expect((await getProfile(client)).email_confirmed).toBe(false);
});

test('withdraws the previous code when a new one is requested', async () => {
    const client = await createUser(server, { isEmailConfirmed: false });
    const firstCode = await requestConfirmationCode(client);

    await requestConfirmationCode(client);

    await client.post('/me/email/confirm', { code: firstCode }).expect(400);
});

test('accepts open invites when the address is confirmed', async () => {
    const client = await createUser(server, { isEmailConfirmed: false });
    await createInvite(server, await createAdmin(server), { email: client.user.email });

    await client.post('/me/email/confirm', { code: await requestConfirmationCode(client) }).expect(204);

    expect((await getProfile(client)).memberships).toHaveLength(1);
});
