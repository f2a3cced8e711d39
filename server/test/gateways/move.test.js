import { CLOSE_CODES } from 'plenum-bridge/protocol';
import { expect, test } from 'vitest';
import { enqueueCommands } from '../../src/commands/enqueueCommands.js';
import { MINUTE_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createAdmin, createSite, createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { connectWithUnits, getSiteDetail, getSiteSummary, openCommand } from '../support/gateways.js';
import { createPolicy } from '../support/policyFixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage, reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

async function createMoveFixture() {
    const fixture = await createSiteFixture(server);
    const { admin, gateway } = fixture;
    const newSite = await createSite(admin, { name: 'Annex' });
    const moveGateway = (site = newSite) => admin.post(`/gateways/${gateway.id}/move`, { site_id: site.id });
    return { ...fixture, newSite, moveGateway };
}

async function getOperatingHours(member, site) {
    const { totals } = await getUsage(member, { site_id: site.id, from: '2026-03-01', to: '2026-03-31' });
    return totals.operating_hours;
}

test('takes the units to the new site', async () => {
    const { admin, site, newSite, unit, moveGateway } = await createMoveFixture();

    await moveGateway().expect(200);

    expect(await getSiteDetail(admin, site)).toMatchObject({ gateways: [], units: [] });
    expect((await getSiteDetail(admin, newSite)).units).toMatchObject([{ id: unit.id }]);
});

test("ends the access of the old site's members", async () => {
    const { manager, unit, moveGateway } = await createMoveFixture();

    await moveGateway();

    expect((await manager.get(`/units/${unit.id}`)).status).toBe(404);
});

test('makes the bridge reconnect', async () => {
    const { bridge, moveGateway } = await createMoveFixture();

    await moveGateway();

    expect((await bridge.closed).code).toBe(CLOSE_CODES.sessionEnded);
});

test("takes the units out of the old site's policies", async () => {
    const { admin, site, unit, moveGateway } = await createMoveFixture();
    const policy = await createPolicy(admin, site, { unit_ids: [unit.id] });

    await moveGateway();

    expect((await admin.get(`/policies/${policy.id}`)).body.unit_ids).toEqual([]);
});

test('leaves past usage with the old site, the open bucket included', async () => {
    const { admin, site, newSite, gateway, bridge, moveGateway } = await createMoveFixture();
    await reportForMinutes(server, bridge, 6);

    await moveGateway();
    await reportForMinutes(server, await connectWithUnits(server, gateway), 12);

    expect(await getOperatingHours(admin, site)).toBeCloseTo(0.1);
    expect(await getOperatingHours(admin, newSite)).toBeCloseTo(0.2);
});

test("keeps the new site's zone out of the old site's statistics", async () => {
    const { admin, viewer, site, newSite, bridge, unit, moveGateway } = await createMoveFixture();
    await reportForMinutes(server, bridge, 2);
    await moveGateway();

    await admin.patch(`/sites/${newSite.id}/units`, { units: [{ id: unit.id, zone: 'Vault' }] }).expect(200);

    expect((await getUsage(viewer, { site_id: site.id })).units).toMatchObject([{ zone: null }]);
});

async function createRenamedAfterMove() {
    const fixture = await createMoveFixture();
    const { admin, newSite, bridge, unit, moveGateway } = fixture;
    await reportForMinutes(server, bridge, 2);
    await moveGateway();
    await admin.patch(`/sites/${newSite.id}/units`, { units: [{ id: unit.id, name: 'Vault' }] }).expect(200);
    return fixture;
}

test("keeps a unit's former name in the old site's statistics", async () => {
    const { viewer, site, unit } = await createRenamedAfterMove();

    expect((await getUsage(viewer, { site_id: site.id })).units).toMatchObject([{ name: unit.name }]);
});

test("keeps a unit's former name in the old site's CSV", async () => {
    const { viewer, site, unit } = await createRenamedAfterMove();

    const { text } = await viewer.get('/usage.csv', { site_id: site.id, unit_id: unit.id }).expect(200);

    expect(text).toContain(`,${unit.name},`);
});

test('shows the current name of a unit that has moved back', async () => {
    const { admin, site, gateway } = await createRenamedAfterMove();

    await admin.post(`/gateways/${gateway.id}/move`, { site_id: site.id }).expect(200);

    expect((await getUsage(admin, { site_id: site.id })).units).toMatchObject([{ name: 'Vault' }]);
});

test('leaves a cleared alert with the old site', async () => {
    const { admin, site, gateway, bridge, moveGateway } = await createMoveFixture();
    await bridge.sendReport([{ error_code: 'E5' }]);

    await moveGateway();
    await connectWithUnits(server, gateway, [{ address: 'L1.100', error_code: 'E5' }]);

    expect(await listAlerts(admin, { site_id: site.id })).toMatchObject([{ state: 'cleared' }]);
});

test('raises a lasting fault again at the new site', async () => {
    const { admin, newSite, gateway, bridge, moveGateway } = await createMoveFixture();
    await bridge.sendReport([{ error_code: 'E5' }]);

    await moveGateway();
    await connectWithUnits(server, gateway, [{ address: 'L1.100', error_code: 'E5' }]);

    expect(await listAlerts(admin, { site_id: newSite.id })).toMatchObject([{ state: 'open' }]);
});

test('fails open commands', async () => {
    const { admin, unit, moveGateway } = await createMoveFixture();
    const getCommand = await openCommand(admin, unit);

    await moveGateway();

    expect(await getCommand()).toMatchObject({ state: 'failed', reason: 'the gateway was moved' });
});

test("fails a command that the old site's policy queued during the move", async () => {
    const { admin, gateway, unit, moveGateway } = await createMoveFixture();
    await moveGateway();
    await connectFakeBridge(server, gateway);
    // The unit's row was read before the move.
    const request = { unit, kind: 'power', value: 'off', is_bulk: true, policy_name: 'Nights' };

    await server.database.runTransaction((transaction) => enqueueCommands(transaction, server, [request]));

    await expect
        .poll(() => listAuditEntries(admin, 'command.power'))
        .toMatchObject([{ result: 'failed', reason: 'the gateway was moved' }]);
});

test('counts the units of an offline gateway at the new site', async () => {
    const { admin, newSite, moveGateway } = await createMoveFixture();
    await server.advanceTime(3 * MINUTE_MS);

    await moveGateway();

    expect(await getSiteSummary(admin, newSite)).toMatchObject({ unit_count: 1, online_unit_count: 0 });
});

test('audits the move at both sites', async () => {
    const { admin, site, newSite, moveGateway } = await createMoveFixture();

    await moveGateway();

    const change = { before: { site_name: 'Library' }, after: { site_name: 'Annex' } };
    expect(await listAuditEntries(admin, 'gateway.move')).toMatchObject([
        { site_id: newSite.id, ...change },
        { site_id: site.id, ...change },
    ]);
});

test('announces the move for both sites', async () => {
    const { admin, site, newSite, moveGateway } = await createMoveFixture();
    const live = await connectLive(server, admin, { site_ids: [] });
    const takeInvalidation = ({ id }) =>
        live.takeMessage('invalidate', ({ topic, site_id }) => topic === 'sites' && site_id === id);

    await moveGateway();

    await expect(Promise.all([site, newSite].map(takeInvalidation))).resolves.toHaveLength(2);
});

test('refuses the site that the gateway is at', async () => {
    const { site, moveGateway } = await createMoveFixture();

    const response = await moveGateway(site);

    expect(response.body.errors).toMatchObject([{ field: 'site_id' }]);
});

test("refuses another organisation's site", async () => {
    const { moveGateway } = await createMoveFixture();
    const foreignSite = await createSite(await createAdmin(server));

    expect((await moveGateway(foreignSite)).status).toBe(404);
});
