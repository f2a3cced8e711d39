import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import { createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { connectWithUnits, getSiteDetail, getSiteSummary, openCommand } from '../support/gateways.js';
import { createPolicy } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function createDecommissioningFixture() {
    return createSiteFixture(server, { unitCount: 2 });
}

function postDecommissioning({ admin, unit }) {
    return admin.post(`/units/${unit.id}/decommission`);
}

/** Reports the first of the fixture's two units as unreachable, then decommissions it. */
async function decommissionFirstUnit(fixture) {
    await fixture.bridge.sendReport([{ reachable: false }]);
    await postDecommissioning(fixture).expect(204);
}

test('removes only that unit from the site', async () => {
    const fixture = await createDecommissioningFixture();

    await decommissionFirstUnit(fixture);

    expect((await getSiteDetail(fixture.admin, fixture.site)).units).toMatchObject([{ address: 'L1.101' }]);
});

test('refuses a unit that answers', async () => {
    const response = await postDecommissioning(await createDecommissioningFixture());

    expect(response.body.code).toBe('unit_online');
});

test("corrects the site's count while the gateway is offline", async () => {
    const fixture = await createDecommissioningFixture();
    await server.advanceTime(3 * MINUTE_MS);

    await postDecommissioning(fixture).expect(204);

    expect((await getSiteSummary(fixture.admin, fixture.site)).unit_count).toBe(1);
});

test('takes the unit out of policies', async () => {
    const fixture = await createDecommissioningFixture();
    const { admin, site, units } = fixture;
    const policy = await createPolicy(admin, site, { unit_ids: units.map((unit) => unit.id) });

    await decommissionFirstUnit(fixture);

    expect((await admin.get(`/policies/${policy.id}`)).body.unit_ids).toEqual([units[1].id]);
});

test("clears the unit's alerts", async () => {
    const fixture = await createDecommissioningFixture();
    await fixture.bridge.sendReport([{ error_code: 'E5' }]);

    await decommissionFirstUnit(fixture);

    expect(await listAlerts(fixture.admin)).toMatchObject([{ state: 'cleared' }]);
});

test("fails the unit's open commands and no other unit's", async () => {
    const fixture = await createDecommissioningFixture();
    const getCommand = await openCommand(fixture.admin, fixture.units[0]);
    const getOtherCommand = await openCommand(fixture.admin, fixture.units[1]);

    await decommissionFirstUnit(fixture);

    expect(await getCommand()).toMatchObject({ state: 'failed', reason: 'the unit was retired' });
    expect((await getOtherCommand()).resolved_at).toBeNull();
});

test('adds a new unit when the address answers again', async () => {
    const fixture = await createDecommissioningFixture();
    await decommissionFirstUnit(fixture);

    await connectWithUnits(server, fixture.gateway);

    const [unit] = (await getSiteDetail(fixture.admin, fixture.site)).units;
    expect(unit.address).toBe(fixture.unit.address);
    expect(unit.id).not.toBe(fixture.unit.id);
});

test('audits the unit that was removed', async () => {
    const fixture = await createDecommissioningFixture();

    await decommissionFirstUnit(fixture);

    expect(await listAuditEntries(fixture.admin, 'unit.decommission')).toMatchObject([
        { unit_id: fixture.unit.id, before: { address: 'L1.100' }, result: 'ok' },
    ]);
});
