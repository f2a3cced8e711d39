import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import {
    createInvite,
    getProfile,
    listTablesContaining,
    signIn,
    takeMailedCode,
    WRONG_CODE,
} from '../support/accounts.js';
import { createAdmin, createEmail, createSite, createUser, listAuditEntries } from '../support/fixtures.js';
import { runPendingJobs, takeMail } from '../support/mail.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** An invite, and an account with its address that has not proven that address. */
async function createInviteFixture() {
    const admin = await createAdmin(server);
    const invite = await createInvite(server, admin);
    const invitee = await createUser(server, { email: invite.email, isEmailConfirmed: false });
    const acceptInvite = (code) => invitee.post('/invites/accept', { code });
    return { admin, invitee, acceptInvite, ...invite };
}

function inviteViewer(admin, email, siteIds = []) {
    return admin.post('/users', { email, role: 'viewer', site_ids: siteIds });
}

test('grants the invited role and sites for the mailed code', async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    const { email, code } = await createInvite(server, admin, { role: 'manager', site_ids: [site.id] });
    const invitee = await createUser(server, { email, isEmailConfirmed: false });

    await invitee.post('/invites/accept', { code }).expect(200, { org_id: admin.orgId });

    expect(await getProfile(invitee)).toMatchObject({
        email_confirmed: true,
        memberships: [{ org_id: admin.orgId, role: 'manager', site_ids: [site.id] }],
    });
});

test('names the organisation and the inviter in the mail', async () => {
    const admin = await createAdmin(server);
    const email = createEmail();

    await inviteViewer(admin, email).expect(201);

    expect(await takeMail(server, email)).toMatchObject({
        subject: "You're invited to North Campus on Plenum",
        text: expect.stringContaining(`${admin.user.email} has invited you`),
    });
});

test("escapes the organisation's name in the mail's HTML", async () => {
    const admin = await createAdmin(server);
    await admin.put('/organisation', { name: '<b>Süd</b> & Co' }).expect(200);
    const email = createEmail();

    await inviteViewer(admin, email).expect(201);

    const mail = await takeMail(server, email);
    expect(mail.html).toContain('Join &lt;b&gt;Süd&lt;/b&gt; &amp; Co on Plenum');
});

test('retries the mail after the SMTP server refuses it', async () => {
    const email = createEmail();
    server.mailServer.failNext(1);

    await inviteViewer(await createAdmin(server), email).expect(201);
    await runPendingJobs(server);

    const invitee = await createUser(server, { email, isEmailConfirmed: false });
    await invitee.post('/invites/accept', { code: await takeMailedCode(server, email) }).expect(200);
});

test('stores no code in clear', async () => {
    const { code } = await createInviteFixture();

    expect(await listTablesContaining(server, code)).toEqual([]);
    expect(await listTablesContaining(server, code.replace('-', ''))).toEqual([]);
});

test('grants and reveals nothing to an unproven account with the invited address', async () => {
    const { email, invitee } = await createInviteFixture();

    await signIn(server, email).expect(200);

    expect(await getProfile(invitee)).toEqual({ ...invitee.user, email_confirmed: false, memberships: [] });
});

test('accepts the invite when a proven address signs in', async () => {
    const admin = await createAdmin(server);
    const invitee = await createUser(server);
    await createInvite(server, admin, { email: invitee.user.email });

    await signIn(server, invitee.user.email).expect(200);

    expect((await getProfile(invitee)).memberships).toMatchObject([{ org_id: admin.orgId }]);
});

test('takes the code of an invite that signing in has already accepted', async () => {
    const admin = await createAdmin(server);
    const invitee = await createUser(server);
    const { code } = await createInvite(server, admin, { email: invitee.user.email });
    await signIn(server, invitee.user.email).expect(200);

    await invitee.post('/invites/accept', { code }).expect(200, { org_id: admin.orgId });
});

test('does not accept an expired invite at sign-in', async () => {
    const invitee = await createUser(server);
    await createInvite(server, await createAdmin(server), { email: invitee.user.email });
    server.clock.advance(7 * DAY_MS);

    await signIn(server, invitee.user.email).expect(200);

    expect((await getProfile(invitee)).memberships).toEqual([]);
});

test('accepts the other invites to the address with one code', async () => {
    const { email, code, invitee, acceptInvite } = await createInviteFixture();
    await createInvite(server, await createAdmin(server), { email });

    await acceptInvite(code).expect(200);

    expect((await getProfile(invitee)).memberships).toHaveLength(2);
});

test('refuses the code from an account with another address', async () => {
    const { code } = await createInviteFixture();
    const otherUser = await createUser(server);

    const response = await otherUser.post('/invites/accept', { code }).expect(400);

    expect(response.body.code).toBe('code_invalid');
});

test('tolerates case, spaces, dashes and look-alike letters in the code', async () => {
    const { code, acceptInvite } = await createInviteFixture();
    const typedCode = [...code.toLowerCase()]
        .join(' ')
        .replace('-', '–')
        .replaceAll('0', 'o')
        .replaceAll('1', 'l');

    await acceptInvite(typedCode).expect(200);
});

test('takes a code once, also from two requests at once', async () => {
    const { code, acceptInvite } = await createInviteFixture();

    const responses = await Promise.all([acceptInvite(code), acceptInvite(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

test.each([
    [4, 200],
    [5, 400],
])('after %i wrong attempts, answers the right code with %i', async (attemptCount, expectedStatus) => {
    const { code, acceptInvite } = await createInviteFixture();
    await Promise.all(times(attemptCount, () => acceptInvite(WRONG_CODE).expect(400)));

    await acceptInvite(code).expect(expectedStatus);
});

test.each([
    [7 * DAY_MS - 1, 200],
    [7 * DAY_MS, 400],
])('after %i ms, answers the code with %i', async (elapsedMs, expectedStatus) => {
    const { code, acceptInvite } = await createInviteFixture();
    server.clock.advance(elapsedMs);

    await acceptInvite(code).expect(expectedStatus);
});

test('renews an expired invite by resending it', async () => {
    const { admin, member, email, acceptInvite } = await createInviteFixture();
    await server.advanceTime(8 * DAY_MS);

    await admin.post(`/users/${member.id}/resend`).expect(200);

    await acceptInvite(await takeMailedCode(server, email)).expect(200);
});

test('withdraws the previous code on resending', async () => {
    const { admin, member, code, acceptInvite } = await createInviteFixture();

    await admin.post(`/users/${member.id}/resend`).expect(200);

    await acceptInvite(code).expect(400);
});

test('refuses to resend an accepted invite', async () => {
    const { admin, member, code, acceptInvite } = await createInviteFixture();
    await acceptInvite(code).expect(200);

    await admin.post(`/users/${member.id}/resend`).expect(409);
});

test('withdraws the code of a revoked invite', async () => {
    const { admin, member, code, acceptInvite } = await createInviteFixture();

    await admin.delete(`/users/${member.id}`).expect(204);

    await acceptInvite(code).expect(400);
});

test('refuses a second invite to the same address in another case', async () => {
    const { admin, email } = await createInviteFixture();

    const response = await inviteViewer(admin, ` ${email.toUpperCase()} `).expect(409);

    expect(response.body.errors).toMatchObject([{ field: 'email' }]);
});

test("refuses another organisation's site", async () => {
    const foreignSite = await createSite(await createAdmin(server));

    await inviteViewer(await createAdmin(server), createEmail(), [foreignSite.id]).expect(404);
});

test('limits the mails to one address', async () => {
    const { admin, member } = await createInviteFixture();
    await Promise.all(times(4, () => admin.post(`/users/${member.id}/resend`).expect(200)));

    await admin.post(`/users/${member.id}/resend`).expect(429);
});

test('audits the invite and its acceptance by member id', async () => {
    const { admin, member, invitee, code, acceptInvite } = await createInviteFixture();

    await acceptInvite(code).expect(200);

    expect((await listAuditEntries(admin)).slice(0, 2)).toMatchObject([
        { action: 'member.join', user_id: invitee.user.id, after: { member_id: member.id } },
        { action: 'member.invite', user_id: admin.user.id, after: { member_id: member.id, role: 'viewer' } },
    ]);
});
