import { expect, test } from 'vitest';
import {
    createInvite,
    getProfile,
    listTablesContaining,
    requestPasswordReset,
    signIn,
} from '../support/accounts.js';
import {
    createAdmin,
    createMember,
    createSiteFixture,
    createUser,
    listAuditEntries,
} from '../support/fixtures.js';
import { waitForJobs } from '../support/mail.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test("leaves a deleted user's address and name in no table", async () => {
    const name = 'Night Shift Lead';
    const { admin, manager, site, unit } = await createSiteFixture(server);
    const { email } = manager.user;
    await manager.patch('/me', { name }).expect(200);
    await manager.post(`/units/${unit.id}/commands`, { kind: 'setpoint', value: '23' });
    await admin.put(`/users/${manager.memberId}`, { role: 'admin', site_ids: [site.id] }).expect(200);
    await createInvite(server, manager);
    const otherAdmin = await createAdmin(server);
    const revokedInvite = await createInvite(server, otherAdmin, { email });
    await otherAdmin.delete(`/users/${revokedInvite.member.id}`).expect(204);
    await createInvite(server, otherAdmin, { email });
    await requestPasswordReset(server, email);
    await signIn(server, email, 'wrong password').expect(401);
    server.mailServer.failNext(1);
    await manager.post('/me/email/send-code').expect(204);
    await waitForJobs(server);
    expect(await listTablesContaining(server, email)).toEqual(['mailed_codes', 'members', 'users']);

    await manager.delete('/me').expect(204);

    expect(await listTablesContaining(server, email)).toEqual([]);
    expect(await listTablesContaining(server, name)).toEqual([]);
});

test("attributes a deleted user's audit entries to a deleted user, also where they had been removed", async () => {
    const admin = await createAdmin(server);
    const secondAdmin = await createMember(server, admin.orgId, 'admin', []);
    await secondAdmin.put('/organisation', { name: 'South Campus' }).expect(200);
    await admin.delete(`/users/${secondAdmin.memberId}`).expect(204);

    await secondAdmin.delete('/me').expect(204);

    expect(await listAuditEntries(admin, 'organisation.update')).toMatchObject([
        { actor_type: 'deleted_user', user_id: null, after: { name: 'South Campus' } },
    ]);
});

test('audits that the member has left', async () => {
    const admin = await createAdmin(server);
    const viewer = await createMember(server, admin.orgId, 'viewer', []);

    await viewer.delete('/me').expect(204);

    expect(await listAuditEntries(admin, 'member.delete_account')).toMatchObject([
        { actor_type: 'deleted_user', before: { role: 'viewer' } },
    ]);
});

test("refuses a deleted user's token", async () => {
    const client = await createUser(server);

    await client.delete('/me').expect(204);

    await client.get('/me').expect(401);
});

test("refuses a deleted user's password", async () => {
    const client = await createUser(server);

    await client.delete('/me').expect(204);

    await signIn(server, client.user.email).expect(401);
});

test('keeps the invites to an address that the deleted account had not proven', async () => {
    const { email, code } = await createInvite(server, await createAdmin(server));
    const unconfirmedUser = await createUser(server, { email, isEmailConfirmed: false });

    await unconfirmedUser.delete('/me').expect(204);

    const owner = await createUser(server, { email, isEmailConfirmed: false });
    await owner.post('/invites/accept', { code }).expect(200);
});

test('lists only the organisations in which the user is the only admin', async () => {
    const admin = await createAdmin(server);
    await createMember(server, admin.orgId, 'viewer', []);
    const { body: sharedOrganisation } = await admin.post('/organisations', { name: 'Shared' }).expect(201);
    await createMember(server, sharedOrganisation.id, 'admin', []);

    const response = await admin.get('/me/sole-admin-organisations').expect(200);

    expect(response.body.items).toEqual([{ id: admin.orgId, name: 'North Campus', other_member_count: 1 }]);
});

test('refuses to delete a sole admin, naming the organisation', async () => {
    const admin = await createAdmin(server);

    const response = await admin.delete('/me').expect(409);

    expect(response.body).toMatchObject({
        code: 'last_admin',
        title: expect.stringContaining('North Campus'),
    });
});

test("deletes a sole admin's organisation with the account for its typed name", async () => {
    const { admin, viewer } = await createSiteFixture(server);

    await admin.delete('/me', { organisations: [{ id: admin.orgId, name: 'North Campus' }] }).expect(204);

    expect((await getProfile(viewer)).memberships).toEqual([]);
});

test('deletes nothing for a mistyped name', async () => {
    const admin = await createAdmin(server);

    const response = await admin.delete('/me', { organisations: [{ id: admin.orgId, name: 'North' }] });

    expect(response.body.errors).toMatchObject([{ field: 'organisations.0.name' }]);
    await admin.get('/sites').expect(200);
});

test('never deletes an organisation that has another admin', async () => {
    const admin = await createAdmin(server);
    const viewer = await createMember(server, admin.orgId, 'viewer', []);

    await viewer.delete('/me', { organisations: [{ id: admin.orgId, name: 'North Campus' }] }).expect(204);

    await admin.get('/sites').expect(200);
});
