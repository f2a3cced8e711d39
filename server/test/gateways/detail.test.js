import { expect, test } from 'vitest';
import {
    createAdmin,
    createClaimedGateway,
    createSiteFixture,
    listAuditEntries,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const WRITES = [
    ['gateway.update', (member, { gateway }) => member.patch(`/gateways/${gateway.id}`, { name: 'Roof' })],
    [
        'gateway.move',
        (member, { gateway, site }) => member.post(`/gateways/${gateway.id}/move`, { site_id: site.id }),
    ],
    [
        'gateway.replace',
        (member, { gateway }) =>
            member.post(`/gateways/${gateway.id}/replace`, { serial: 'UNKNOWN12345', claim_code: '123456' }),
    ],
    ['gateway.unclaim', (member, { gateway }) => member.delete(`/gateways/${gateway.id}`)],
    ['unit.decommission', (member, { unit }) => member.post(`/units/${unit.id}/decommission`)],
];

test('returns a gateway with its site and only its own units', async () => {
    const { admin, site, gateway, unit } = await createSiteFixture(server);
    await createClaimedGateway(server, admin, site);

    const response = await admin.get(`/gateways/${gateway.id}`);

    expect(response.body).toMatchObject({
        model: 'Test bridge',
        firmware: '1.0.0',
        site: { name: site.name },
        units: [{ id: unit.id }],
    });
});

test('refuses the detail to a manager', async () => {
    const { manager, gateway } = await createSiteFixture(server);

    expect((await manager.get(`/gateways/${gateway.id}`)).status).toBe(403);
});

test('audits a new name with before and after', async () => {
    const { admin, gateway } = await createSiteFixture(server);

    await admin.patch(`/gateways/${gateway.id}`, { name: ' Roof ' }).expect(200);

    const [entry] = await listAuditEntries(admin, 'gateway.update');
    expect(entry).toMatchObject({ before: { name: gateway.serial }, after: { name: 'Roof' } });
});

test.each(WRITES)("audits a manager's %s as denied", async (action, sendRequest) => {
    const fixture = await createSiteFixture(server);

    await sendRequest(fixture.manager, fixture).expect(403);

    expect(await listAuditEntries(fixture.admin, action)).toMatchObject([{ result: 'denied' }]);
});

test.each(WRITES)("answers 404 to another organisation's %s", async (_action, sendRequest) => {
    const fixture = await createSiteFixture(server);

    const response = await sendRequest(await createAdmin(server), fixture);

    expect(response.status).toBe(404);
});
