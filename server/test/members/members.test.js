import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createInvite, getOwnMemberId } from '../support/accounts.js';
import { createAdmin, createMember, createSite, listAuditEntries } from '../support/fixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const VIEWER_ACCESS = { role: 'viewer', site_ids: [] };

async function createTeam(role = 'viewer') {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    const member = await createMember(server, admin.orgId, role, [site.id]);
    return { admin, site, member, adminId: await getOwnMemberId(admin) };
}

function listActiveAdmins(orgId) {
    return server.database.query(sql`
        SELECT id FROM members WHERE org_id = ${orgId} AND role = 'admin' AND status = 'active'`);
}

test('lists members and invites, but not removed members', async () => {
    const { admin, member } = await createTeam();
    await createInvite(server, admin, { email: 'invited@example.com' });
    await admin.delete(`/users/${member.memberId}`).expect(204);

    const response = await admin.get('/users').expect(200);

    expect(response.body.items).toMatchObject([
        { email: 'invited@example.com', status: 'invited', user_id: null },
        { email: admin.user.email, status: 'active', role: 'admin' },
    ]);
});

test("applies a change of sites to the member's next request", async () => {
    const { admin, site, member } = await createTeam();

    await admin.put(`/users/${member.memberId}`, VIEWER_ACCESS).expect(200);

    await member.get(`/sites/${site.id}`).expect(404);
});

test("keeps a member's sites when only the role is changed", async () => {
    const { admin, site, member } = await createTeam('manager');

    const response = await admin.put(`/users/${member.memberId}`, { role: 'viewer' });

    expect(response.body).toMatchObject({ role: 'viewer', site_ids: [site.id] });
});

test('audits the role and sites before and after a change', async () => {
    const { admin, member } = await createTeam('manager');

    await admin.put(`/users/${member.memberId}`, VIEWER_ACCESS).expect(200);

    expect(await listAuditEntries(admin, 'member.update')).toMatchObject([
        {
            before: { member_id: member.memberId, role: 'manager', site_names: ['Library'] },
            after: { member_id: member.memberId, role: 'viewer', site_names: [] },
        },
    ]);
});

test("tells the member's phone of a change", async () => {
    const { admin, member } = await createTeam();
    const live = await connectLive(server, member, { site_ids: [] });

    await admin.put(`/users/${member.memberId}`, VIEWER_ACCESS).expect(200);

    await live.takeMessage('invalidate', (message) => message.topic === 'members');
});

test("refuses a removed member's next request", async () => {
    const { admin, member } = await createTeam();

    await admin.delete(`/users/${member.memberId}`).expect(204);

    await member.get('/sites').expect(403);
});

test("closes a removed member's live connection", async () => {
    const { admin, member } = await createTeam();
    const live = await connectLive(server, member, { site_ids: [] });

    await admin.delete(`/users/${member.memberId}`).expect(204);

    await expect(live.closed).resolves.toMatchObject({ code: 4403 });
});

test('lets a removed member be invited again', async () => {
    const { admin, member } = await createTeam();
    await admin.delete(`/users/${member.memberId}`).expect(204);

    const { code } = await createInvite(server, admin, { email: member.user.email });
    await member.post('/invites/accept', { code }).expect(200);

    await member.get('/sites').expect(200);
});

test("refuses a manager's own promotion", async () => {
    const { member } = await createTeam('manager');

    await member.put(`/users/${member.memberId}`, { role: 'admin', site_ids: [] }).expect(403);
});

test("audits a manager's own promotion as denied", async () => {
    const { admin, member } = await createTeam('manager');

    await member.put(`/users/${member.memberId}`, { role: 'admin', site_ids: [] });

    expect(await listAuditEntries(admin, 'member.update')).toMatchObject([
        { result: 'denied', after: { role: 'admin' } },
    ]);
});

test('refuses to remove the only admin, with an explanation', async () => {
    const { admin, adminId } = await createTeam();

    const response = await admin.delete(`/users/${adminId}`).expect(409);

    expect(response.body).toMatchObject({
        code: 'last_admin',
        title: 'An organisation needs at least one admin. Make someone else an admin first.',
    });
});

test('refuses to demote the only admin', async () => {
    const { admin, adminId } = await createTeam();

    await admin.put(`/users/${adminId}`, VIEWER_ACCESS).expect(409);
});

test('does not count an invited admin', async () => {
    const { admin, adminId } = await createTeam();
    await createInvite(server, admin, { role: 'admin' });

    await admin.delete(`/users/${adminId}`).expect(409);
});

test('lets an admin leave when another remains', async () => {
    const { admin, adminId } = await createTeam('admin');

    await admin.delete(`/users/${adminId}`).expect(204);
});

test.each([
    ['remove each other', (client, ownId, otherId) => client.delete(`/users/${otherId}`)],
    ['demote themselves', (client, ownId) => client.put(`/users/${ownId}`, VIEWER_ACCESS)],
    ['delete their accounts', (client) => client.delete('/me')],
])('keeps one admin when two %s at once', async (description, sendRequest) => {
    const { admin, adminId, member } = await createTeam('admin');
    const countWaitingRequests = () =>
        server.database.queryOne(sql`
            SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);

    // Holding the organisation's lock makes both requests pass authorisation before either takes effect.
    const { responses } = await server.database.runTransaction(async (transaction) => {
        await transaction.query(sql`SELECT FROM organisations WHERE id = ${admin.orgId} FOR NO KEY UPDATE`);
        const pendingResponses = Promise.all([
            sendRequest(admin, adminId, member.memberId),
            sendRequest(member, member.memberId, adminId),
        ]);
        await expect.poll(countWaitingRequests).toEqual({ count: 2 });
        return { responses: pendingResponses };
    });

    expect((await responses).filter((response) => response.ok)).toHaveLength(1);
    expect(await listActiveAdmins(admin.orgId)).toHaveLength(1);
});

test('ends the access of a member who leaves', async () => {
    const { member } = await createTeam();

    await member.post('/organisation/leave').expect(204);

    await member.get('/sites').expect(403);
});

test('audits who left', async () => {
    const { admin, member } = await createTeam('technician');

    await member.post('/organisation/leave');

    expect(await listAuditEntries(admin, 'member.leave')).toMatchObject([
        { user_id: member.user.id, before: { role: 'technician' } },
    ]);
});

test('refuses to let the only admin leave', async () => {
    const { admin } = await createTeam();

    const response = await admin.post('/organisation/leave').expect(409);

    expect(response.body.code).toBe('last_admin');
});
