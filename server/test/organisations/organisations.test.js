import { countBy, times } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { MAX_ORGANISATIONS_PER_ADMIN } from '../../src/organisations/organisations.js';
import { createInvite, getProfile, listTablesContaining } from '../support/accounts.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import {
    claimGateway,
    createAdmin,
    createMember,
    createSite,
    createSiteFixture,
    createUser,
    listAuditEntries,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function deleteOrganisation(client, name = 'North Campus') {
    return client.delete('/organisation', { name });
}

test('renames the organisation', async () => {
    const admin = await createAdmin(server);

    await admin.put('/organisation', { name: 'South Campus' }).expect(200);

    expect((await getProfile(admin)).memberships).toMatchObject([{ org_name: 'South Campus' }]);
});

test('audits a new name with before and after', async () => {
    const admin = await createAdmin(server);

    await admin.put('/organisation', { name: 'South Campus' }).expect(200);

    expect(await listAuditEntries(admin, 'organisation.update')).toMatchObject([
        { before: { name: 'North Campus' }, after: { name: 'South Campus' } },
    ]);
});

test("leaves a deleted organisation's id in no table", async () => {
    const { admin, unit } = await createSiteFixture(server);
    await admin.post(`/units/${unit.id}/commands`, { kind: 'power', value: 'off' });
    await createInvite(server, admin);

    await deleteOrganisation(admin).expect(204);

    expect(await listTablesContaining(server, admin.orgId)).toEqual([]);
});

test('cascades the deletion to every table with an org_id, except gateways', async () => {
    const remainingTables = await server.database.query(sql`
        WITH RECURSIVE cascaded (table_id) AS (
            SELECT 'organisations'::regclass::oid
            UNION
            SELECT conrelid FROM pg_constraint JOIN cascaded ON confrelid = table_id WHERE confdeltype = 'c'
        )
        SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
        WHERE attname = 'org_id' AND relkind IN ('r', 'p') AND NOT relispartition
            AND pg_class.oid NOT IN (SELECT table_id FROM cascaded)`);

    expect(remainingTables).toEqual([{ name: 'gateways' }]);
});

test("keeps the accounts of a deleted organisation's members", async () => {
    const admin = await createAdmin(server);
    const viewer = await createMember(server, admin.orgId, 'viewer', []);

    await deleteOrganisation(admin).expect(204);

    expect((await getProfile(viewer)).memberships).toEqual([]);
});

test("lets the next owner claim a deleted organisation's gateway, without its units", async () => {
    const { admin, gateway, bridge } = await createSiteFixture(server);
    const nextAdmin = await createAdmin(server);
    const nextSite = await createSite(nextAdmin);

    await deleteOrganisation(admin).expect(204);
    await bridge.closed;
    const reconnectedBridge = await connectFakeBridge(server, gateway);
    await claimGateway(nextAdmin, nextSite, gateway).expect(201);

    expect(reconnectedBridge.claimed).toBe(false);
    expect((await nextAdmin.get(`/sites/${nextSite.id}`)).body.units).toEqual([]);
});

test('refuses deletion for a mistyped name', async () => {
    const response = await deleteOrganisation(await createAdmin(server), 'North').expect(400);

    expect(response.body.errors).toMatchObject([{ field: 'name' }]);
});

test('ignores case and extra spaces in the typed name', async () => {
    await deleteOrganisation(await createAdmin(server), ' north  campus ').expect(204);
});

test('refuses deletion while there is another active admin', async () => {
    const admin = await createAdmin(server);
    await createMember(server, admin.orgId, 'admin', []);

    const response = await deleteOrganisation(admin).expect(409);

    expect(response.body.code).toBe('other_admins');
});

test("refuses a manager's deletion", async () => {
    const admin = await createAdmin(server);
    const manager = await createMember(server, admin.orgId, 'manager', []);

    await deleteOrganisation(manager).expect(403);
});

test("audits a manager's deletion as denied", async () => {
    const admin = await createAdmin(server);
    const manager = await createMember(server, admin.orgId, 'manager', []);

    await deleteOrganisation(manager);

    expect(await listAuditEntries(admin, 'organisation.delete')).toMatchObject([{ result: 'denied' }]);
});

test("refuses organisations beyond an admin's limit, also when requested at once", async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
        times(MAX_ORGANISATIONS_PER_ADMIN + 3, () => user.post('/organisations', { name: 'Campus' })),
    );

    expect(countBy(responses, 'status')).toEqual({ 201: MAX_ORGANISATIONS_PER_ADMIN, 400: 3 });
});
