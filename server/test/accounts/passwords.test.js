import { times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import {
    createInvite,
    createIpHeader,
    getProfile,
    requestPasswordReset,
    signIn,
    WRONG_CODE,
} from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { createAdmin, createEmail, createUser, PASSWORD } from '../support/fixtures.js';
import { waitForJobs } from '../support/mail.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const NEW_PASSWORD = 'a different passphrase';

function postPasswordResetRequest(email, ipHeader = createIpHeader()) {
    return createApiClient(server).post('/auth/forgot-password', { email }).set(ipHeader);
}

function resetPassword(body, ipHeader = createIpHeader()) {
    return createApiClient(server)
        .post('/auth/reset-password', { new_password: NEW_PASSWORD, ...body })
        .set(ipHeader);
}

async function createResetFixture() {
    const client = await createUser(server);
    const { email } = client.user;
    return { client, email, reset: await requestPasswordReset(server, email) };
}

describe('password reset', () => {
    test('replaces the password for the mailed code', async () => {
        const { email, reset } = await createResetFixture();

        await resetPassword(reset).expect(200);

        await signIn(server, email, NEW_PASSWORD).expect(200);
        await signIn(server, email, PASSWORD).expect(401);
    });

    test('ends all sessions', async () => {
        const { client, reset } = await createResetFixture();

        await resetPassword(reset).expect(200);

        await client.get('/me').expect(401);
    });

    test('starts a new session', async () => {
        const { reset } = await createResetFixture();

        const { body } = await resetPassword(reset).expect(200);

        await createApiClient(server, { accessToken: body.access_token }).get('/me').expect(200);
    });

    test('answers alike for an unknown address', async () => {
        const { reset } = await createResetFixture();

        const { body } = await postPasswordResetRequest(createEmail()).expect(202);
        const unknownResponse = await resetPassword({ ...body, code: WRONG_CODE });
        const knownResponse = await resetPassword({ ...reset, code: WRONG_CODE });

        expect(unknownResponse.body).toEqual(knownResponse.body);
    });

    test('mails nothing to an unknown address', async () => {
        const unknownEmail = createEmail();

        await postPasswordResetRequest(unknownEmail).expect(202);
        await waitForJobs(server);

        expect(server.mailServer.messages.map((message) => message.to)).not.toContain(unknownEmail);
    });

    test('withdraws every reset code once one is used', async () => {
        const { email, reset } = await createResetFixture();
        const secondReset = await requestPasswordReset(server, email);

        await resetPassword(reset).expect(200);

        await resetPassword(reset).expect(400);
        await resetPassword(secondReset).expect(400);
    });

    test('refuses a code after 30 min', async () => {
        const { reset } = await createResetFixture();
        server.clock.advance(30 * MINUTE_MS);

        await resetPassword(reset).expect(400);
    });

    test('keeps the code valid when the new password is too common', async () => {
        const { reset } = await createResetFixture();

        const response = await resetPassword({ ...reset, new_password: 'qwertyuiop' }).expect(400);

        expect(response.body.errors).toMatchObject([{ field: 'new_password' }]);
        await resetPassword(reset).expect(200);
    });

    test("keeps the owner's code valid despite a third party's requests and failures", async () => {
        const { email, reset } = await createResetFixture();
        const { body } = await postPasswordResetRequest(email).expect(202);
        await Promise.all(times(6, () => resetPassword({ ...body, code: WRONG_CODE }).expect(400)));

        await resetPassword(reset).expect(200);
    });

    test('limits the mails that one IP address can cause', async () => {
        const email = createEmail();
        const ipHeader = createIpHeader();
        await Promise.all(times(5, () => postPasswordResetRequest(email, ipHeader).expect(202)));

        await postPasswordResetRequest(email, ipHeader).expect(429);
    });

    test('limits wrong codes from one IP address', async () => {
        const { body } = await postPasswordResetRequest(createEmail());
        const ipHeader = createIpHeader();
        await Promise.all(
            times(50, () => resetPassword({ ...body, code: WRONG_CODE }, ipHeader).expect(400)),
        );

        await resetPassword({ ...body, code: WRONG_CODE }, ipHeader).expect(429);
    });

    test('gives the account and its invite to the owner of an address that a third party signed up with', async () => {
        const admin = await createAdmin(server);
        const { email } = await createInvite(server, admin);
        const unconfirmedUser = await createUser(server, { email, isEmailConfirmed: false });
        await Promise.all(
            times(5, () => unconfirmedUser.post('/invites/accept', { code: WRONG_CODE }).expect(400)),
        );

        const { body } = await resetPassword(await requestPasswordReset(server, email)).expect(200);

        await unconfirmedUser.get('/me').expect(401);
        expect(await getProfile(createApiClient(server, { accessToken: body.access_token }))).toMatchObject({
            email_confirmed: true,
            memberships: [{ org_id: admin.orgId }],
        });
    });
});

describe('password change', () => {
    const CHANGE = { current_password: PASSWORD, new_password: NEW_PASSWORD };

    test('replaces the password', async () => {
        const client = await createUser(server);

        await client.put('/me/password', CHANGE).expect(204);

        await signIn(server, client.user.email, NEW_PASSWORD).expect(200);
    });

    test('needs the current password', async () => {
        const client = await createUser(server);

        const response = await client
            .put('/me/password', { ...CHANGE, current_password: 'wrong' })
            .expect(400);

        expect(response.body.errors).toMatchObject([{ field: 'current_password' }]);
    });

    test('ends only the other sessions', async () => {
        const client = await createUser(server);
        const { body } = await signIn(server, client.user.email).expect(200);

        await client.put('/me/password', CHANGE).expect(204);

        await client.get('/me').expect(200);
        await createApiClient(server, { accessToken: body.access_token }).get('/me').expect(401);
    });
});
