import { expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import {
    createAdmin,
    createMember,
    createSite,
    createSiteFixture,
    createUser,
    listAuditEntries,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const POWER_OFF = { kind: 'power', value: 'off' };

test("makes an organisation's creator its admin", async () => {
    const user = await createUser(server);

    await user.post('/organisations', { name: '  North Campus ' }).expect(201);

    const { body } = await user.get('/me');
    expect(body.memberships).toMatchObject([{ org_name: 'North Campus', role: 'admin' }]);
});

test('selects the only membership when Organisation-Id is left out', async () => {
    const { accessToken } = await createAdmin(server);

    expect((await createApiClient(server, { accessToken }).get('/sites')).status).toBe(200);
});

test('requires Organisation-Id from a user with several memberships', async () => {
    const admin = await createAdmin(server);
    await admin.post('/organisations', { name: 'South Campus' });

    const response = await createApiClient(server, { accessToken: admin.accessToken }).get('/sites');

    expect(response.body.code).toBe('organisation_required');
});

test("refuses another organisation's id", async () => {
    const [admin, otherAdmin] = [await createAdmin(server), await createAdmin(server)];

    const response = await admin.get('/sites').set('Organisation-Id', otherAdmin.orgId);

    expect(response.body.code).toBe('not_a_member');
});

test('lists only the assigned sites', async () => {
    const { admin, site, viewer } = await createSiteFixture(server);
    await createSite(admin, { name: 'Unassigned' });

    expect((await viewer.get('/sites')).body.items).toMatchObject([{ id: site.id }]);
});

test('treats empty site_ids as no sites', async () => {
    const { site } = await createSiteFixture(server);
    const manager = await createMember(server, site.org_id, 'manager', []);

    expect((await manager.get('/sites')).body.items).toEqual([]);
});

test("refuses a viewer's command", async () => {
    const { viewer, unit } = await createSiteFixture(server);

    await viewer.post(`/units/${unit.id}/commands`, POWER_OFF).expect(403);
});

test("audits a viewer's command as denied", async () => {
    const { admin, viewer, unit } = await createSiteFixture(server);

    await viewer.post(`/units/${unit.id}/commands`, POWER_OFF);

    expect(await listAuditEntries(admin, 'command.power')).toMatchObject([
        { user_id: viewer.user.id, result: 'denied', before: { power: true }, after: { power: false } },
    ]);
});

test('gives 404 for a write at an unassigned site', async () => {
    const { site, unit } = await createSiteFixture(server);
    const manager = await createMember(server, site.org_id, 'manager', []);

    await manager.post(`/units/${unit.id}/commands`, POWER_OFF).expect(404);
});

test('audits a write at an unassigned site as denied', async () => {
    const { admin, site, unit } = await createSiteFixture(server);
    const manager = await createMember(server, site.org_id, 'manager', []);

    await manager.post(`/units/${unit.id}/commands`, POWER_OFF);

    expect(await listAuditEntries(admin, 'command.power')).toMatchObject([{ result: 'denied' }]);
});

test("hides another organisation's unit without auditing", async () => {
    const { admin, unit } = await createSiteFixture(server);
    const otherAdmin = await createAdmin(server);

    await otherAdmin.post(`/units/${unit.id}/commands`, POWER_OFF).expect(404);

    expect(await listAuditEntries(admin, 'command.power')).toEqual([]);
});
