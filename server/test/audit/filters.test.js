import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeAuditEntries } from '../../src/audit/writeAuditEntries.js';
import { createAdmin, createMember, createSite, createSiteFixture, PASSWORD } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function writeEntries(site, entries) {
    const defaults = { actor_type: 'system', action: 'command.power', at: server.clock.getCurrentTime() };
    return writeAuditEntries(
        server.database,
        entries.map((entry) => ({ org_id: site.org_id, site_id: site.id, ...defaults, ...entry })),
    );
}

async function listEntries(member, query) {
    const response = await member.get('/audit', query).expect(200);
    return response.body.items;
}

async function listReasons(member, query) {
    const entries = await listEntries(member, { action_type: 'automation', ...query });
    return entries.map((entry) => entry.reason);
}

test('filters by user', async () => {
    const { admin, viewer, unit } = await createSiteFixture(server);
    await viewer.post(`/units/${unit.id}/commands`, { kind: 'power', value: 'on' });

    const entries = await listEntries(admin, { user_id: viewer.user.id });

    expect(entries).toMatchObject([{ action: 'command.power', user_email: viewer.user.email }]);
});

test('filters by unit', async () => {
    const { manager, site, units } = await createSiteFixture(server, { unitCount: 2 });
    await writeEntries(site, [{ unit_id: units[0].id }, { unit_id: units[1].id }]);

    expect(await listEntries(manager, { unit_id: units[1].id })).toMatchObject([{ unit_id: units[1].id }]);
});

test('filters by action type', async () => {
    const admin = await createAdmin(server);
    await createSite(admin);

    expect(await listEntries(admin, { action_type: 'equipment' })).toMatchObject([{ action: 'site.create' }]);
});

const ENTRIES_AROUND_MIDNIGHT = [
    { at: '2026-02-09T18:29:59.999Z', reason: 'day before' },
    { at: '2026-02-09T18:30:00.000Z', reason: 'first instant' },
    { at: '2026-02-10T18:29:59.999Z', reason: 'last instant' },
    { at: '2026-02-10T18:30:00.000Z', reason: 'day after' },
];

test("counts days in the site's zone", async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin, { timezone: 'Asia/Kolkata' });
    await writeEntries(site, ENTRIES_AROUND_MIDNIGHT);

    const query = { site_id: site.id, from: '2026-02-10', to: '2026-02-10', timezone: 'America/Denver' };

    expect(await listReasons(admin, query)).toEqual(['last instant', 'first instant']);
});

test("counts days in the phone's zone without a site", async () => {
    const admin = await createAdmin(server);
    await writeEntries(await createSite(admin), ENTRIES_AROUND_MIDNIGHT);

    const query = { from: '2026-02-10', to: '2026-02-10', timezone: 'Asia/Kolkata' };

    expect(await listReasons(admin, query)).toEqual(['last instant', 'first instant']);
});

test.each([
    ['from', { from: '2026-02-30' }],
    ['to', { from: '2026-02-11', to: '2026-02-10' }],
    ['timezone', { timezone: 'Mars/Olympus' }],
])('names an invalid %s', async (field, query) => {
    const admin = await createAdmin(server);

    const response = await admin.get('/audit', query).expect(400);

    expect(response.body.errors).toMatchObject([{ field }]);
});

test("merges a manager's sites across pages, and leaves out the others", async () => {
    const admin = await createAdmin(server);
    const sites = [await createSite(admin), await createSite(admin), await createSite(admin)];
    const manager = await createMember(server, admin.orgId, 'manager', [sites[0].id, sites[1].id]);
    for (const [index, site] of [sites[0], sites[1], sites[2], sites[0]].entries()) {
        await writeEntries(site, [{ reason: `entry ${index}` }]);
    }

    const { body: firstPage } = await manager.get('/audit', { limit: 2 });

    expect(firstPage.items).toMatchObject([{ reason: 'entry 3' }, { reason: 'entry 1' }]);
    expect(await listReasons(manager, { cursor: firstPage.next_cursor })).toEqual(['entry 0']);
});

test('shows a manager no entry without a site', async () => {
    const admin = await createAdmin(server);
    const manager = await createMember(server, admin.orgId, 'manager', [(await createSite(admin)).id]);

    expect(await listEntries(manager)).toMatchObject([{ action: 'site.create' }]);
});

test.each(['site_id', 'unit_id', 'user_id'])(
    "gives 404 for a %s outside the manager's sites",
    async (field) => {
        const { admin, site, unit, viewer } = await createSiteFixture(server);
        const otherManager = await createMember(server, admin.orgId, 'manager', [
            (await createSite(admin)).id,
        ]);
        const ids = { site_id: site.id, unit_id: unit.id, user_id: viewer.user.id };

        await otherManager.get('/audit', { [field]: ids[field] }).expect(404);
    },
);

test.each(['site_id', 'unit_id', 'user_id'])('gives 404 for an unknown %s', async (field) => {
    const admin = await createAdmin(server);

    await admin.get('/audit', { [field]: randomUUID() }).expect(404);
});

test("offers a manager the users who can act or have acted at the manager's sites", async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    const manager = await createMember(server, admin.orgId, 'manager', [site.id]);
    const removedTechnician = await createMember(server, admin.orgId, 'technician', []);
    await createMember(server, admin.orgId, 'viewer', []);
    await writeEntries(site, [{ actor_type: 'user', user_id: removedTechnician.user.id }]);

    const { body } = await manager.get('/audit/filters').expect(200);

    const expectedEmails = [admin, manager, removedTechnician].map(({ user }) => user.email);
    expect(body.users.map((user) => user.email).sort()).toEqual(expectedEmails.sort());
});

test('names the member whom an entry concerns', async () => {
    const admin = await createAdmin(server);
    const viewer = await createMember(server, admin.orgId, 'viewer', []);
    await admin.put(`/users/${viewer.memberId}`, { role: 'technician', site_ids: [] }).expect(200);

    const [entry] = await listEntries(admin);

    expect(entry.text).toMatchObject({
        actor: admin.user.email,
        subject: viewer.user.email,
        changes: [{ label: 'Role', before: 'Viewer', after: 'Technician' }],
    });
});

test('reads "deleted user" once an account is deleted', async () => {
    const admin = await createAdmin(server);
    const viewer = await createMember(server, admin.orgId, 'viewer', []);
    await viewer.delete('/me', { password: PASSWORD }).expect(204);

    const [entry] = await listEntries(admin);

    expect(entry).toMatchObject({
        user_email: null,
        text: { actor: 'deleted user', subject: 'deleted user' },
    });
});
