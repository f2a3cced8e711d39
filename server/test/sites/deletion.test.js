import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { listTablesContaining } from '../support/accounts.js';
import {
    claimGateway,
    createAdmin,
    createSite,
    createSiteFixture,
    createUnclaimedGateway,
} from '../support/fixtures.js';
import { sendBehindLock } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage, reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

/** A unit runs for 30 min at `site`, and then moves to `newSite`. */
async function createMovedUnitFixture() {
    const fixture = await createSiteFixture(server);
    const { admin, bridge, gateway } = fixture;
    await reportForMinutes(server, bridge, 30);
    const newSite = await createSite(admin, { name: 'Annex' });
    await admin.post(`/gateways/${gateway.id}/move`, { site_id: newSite.id }).expect(200);
    return { ...fixture, newSite };
}

test("keeps a unit's usage at its earlier site when the site that unclaimed it is deleted", async () => {
    const { admin, site, newSite, gateway, unit } = await createMovedUnitFixture();
    await admin.delete(`/gateways/${gateway.id}`).expect(204);

    await admin.delete(`/sites/${newSite.id}`).expect(204);

    const { units } = await getUsage(admin, { site_id: site.id });
    expect(units).toMatchObject([{ unit_id: unit.id, operating_hours: 0.5 }]);
});

test("leaves a deleted site's id only in the audit trail, also after its unit has moved away", async () => {
    const { admin, site } = await createMovedUnitFixture();

    await admin.delete(`/sites/${site.id}`).expect(204);

    expect(await listTablesContaining(server, site.id)).toEqual(['audit_entries']);
});

test('gives 404 for a claim at a site that is deleted meanwhile', async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    const { gateway } = await createUnclaimedGateway(server);

    const [response] = await sendBehindLock(server, sql`DELETE FROM sites WHERE id = ${site.id}`, [
        claimGateway(admin, site, gateway),
    ]);

    expect(response.status).toBe(404);
});

test('deletes an organisation while it is claiming a gateway', async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    const { gateway } = await createUnclaimedGateway(server);

    const responses = await sendBehindLock(server, sql`SELECT FROM sites WHERE id = ${site.id} FOR UPDATE`, [
        claimGateway(admin, site, gateway),
        admin.delete('/organisation', { name: 'North Campus' }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([201, 204]);
});
