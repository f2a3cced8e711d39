import { expect, test } from 'vitest';
import { listAlerts } from '../support/alerts.js';
import {
    claimGateway,
    createAdmin,
    createSite,
    createSiteFixture,
    listAuditEntries,
} from '../support/fixtures.js';
import { connectWithUnits, getSiteDetail, openCommand } from '../support/gateways.js';
import { createPolicy } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage, listSamples, reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

function unclaimGateway({ admin, gateway }) {
    return admin.delete(`/gateways/${gateway.id}`);
}

test('removes the gateway and its units from the site', async () => {
    const fixture = await createSiteFixture(server);

    await unclaimGateway(fixture).expect(204);

    expect(await getSiteDetail(fixture.admin, fixture.site)).toMatchObject({ gateways: [], units: [] });
});

test('shows the next owner none of the history', async () => {
    const fixture = await createSiteFixture(server, { definition: { name: 'Lobby' } });
    await reportForMinutes(server, fixture.bridge, 6, [{ error_code: 'E5' }]);
    await unclaimGateway(fixture);
    const nextOwner = await createAdmin(server);
    const site = await createSite(nextOwner);

    await claimGateway(nextOwner, site, fixture.gateway).expect(201);
    await connectWithUnits(server, fixture.gateway);

    const [unit] = (await getSiteDetail(nextOwner, site)).units;
    expect(unit.name).toBe('L1.100');
    expect(await listSamples(nextOwner, unit)).toEqual([]);
    expect(await listAlerts(nextOwner)).toEqual([]);
});

test('leaves past usage with the site', async () => {
    const fixture = await createSiteFixture(server);
    await reportForMinutes(server, fixture.bridge, 6);

    await unclaimGateway(fixture);

    const usage = await getUsage(fixture.admin, {
        site_id: fixture.site.id,
        from: '2026-03-01',
        to: '2026-03-31',
    });
    expect(usage.totals.operating_hours).toBeCloseTo(0.1);
});

test('clears open alerts', async () => {
    const fixture = await createSiteFixture(server);
    await fixture.bridge.sendReport([{ error_code: 'E5' }]);

    await unclaimGateway(fixture);

    expect(await listAlerts(fixture.admin)).toMatchObject([{ state: 'cleared' }]);
});

test('takes the units out of policies', async () => {
    const fixture = await createSiteFixture(server);
    const policy = await createPolicy(fixture.admin, fixture.site, { unit_ids: [fixture.unit.id] });

    await unclaimGateway(fixture);

    expect((await fixture.admin.get(`/policies/${policy.id}`)).body.unit_ids).toEqual([]);
});

test('fails open commands', async () => {
    const fixture = await createSiteFixture(server);
    const getCommand = await openCommand(fixture.admin, fixture.unit);

    await unclaimGateway(fixture);

    expect(await getCommand()).toMatchObject({ state: 'failed', reason: 'the gateway was released' });
});

test('lets the site be deleted', async () => {
    const fixture = await createSiteFixture(server);

    await unclaimGateway(fixture);

    expect((await fixture.admin.delete(`/sites/${fixture.site.id}`)).status).toBe(204);
});

test('audits one of two simultaneous requests', async () => {
    const fixture = await createSiteFixture(server);

    await Promise.all([unclaimGateway(fixture), unclaimGateway(fixture)]);

    expect(await listAuditEntries(fixture.admin, 'gateway.unclaim')).toMatchObject([
        { before: { serial: fixture.gateway.serial, unit_count: 1 } },
    ]);
});
