import { beforeEach, expect, test } from 'vitest';
import { createAdmin, createClaimedGateway, createSite, createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

beforeEach(() => {
    server.clock.setTime('2026-03-02T09:00:00Z');
});

async function exportLines(member, query) {
    const response = await member.get('/usage.csv', { from: '2026-03-01', ...query }).expect(200);
    return response.text.trimEnd().split('\r\n');
}

test("hides a site outside the member's sites", async () => {
    const { admin, viewer } = await createSiteFixture(server);
    const otherSite = await createSite(admin, { name: 'Annex' });

    await viewer.get('/usage', { site_id: otherSite.id }).expect(404);
});

test("hides another site's unit behind the id of an accessible site", async () => {
    const { admin, viewer, site } = await createSiteFixture(server);
    const { unit } = await createClaimedGateway(server, admin, await createSite(admin, { name: 'Annex' }));

    await viewer.get('/usage.csv', { site_id: site.id, unit_id: unit.id }).expect(404);
});

test("hides another organisation's unit", async () => {
    const { unit } = await createSiteFixture(server);
    const otherAdmin = await createAdmin(server);

    await otherAdmin.get('/usage', { unit_id: unit.id }).expect(404);
    await otherAdmin.get(`/units/${unit.id}/history`).expect(404);
});

test.each([
    [{ from: '2026-02-30' }, '2026-02-30 is not a date.'],
    [{ from: '2026-03-02', to: '2026-03-01' }, 'The last day is before the first.'],
    [{ from: '2020-01-01' }, 'Choose a period of at most 731 days.'],
    [{ site_id: undefined }, 'Choose a site or a unit.'],
])('refuses the query %j', async (query, message) => {
    const { viewer, site } = await createSiteFixture(server);

    const response = await viewer.get('/usage', { site_id: site.id, ...query }).expect(400);

    expect(response.body.title).toBe(message);
});

test('exports a row for each period, empty where there is no data', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 6, [{ room_temp: -5 }]);

    expect(await exportLines(viewer, { site_id: site.id })).toEqual([
        '\uFEFFSite,Unit,From,To,Operating hours,Average setpoint (°C),Average room temperature (°C),Data coverage (%)',
        'Library,All units,2026-03-01,2026-03-01,,,,',
        'Library,All units,2026-03-02,2026-03-02,0.1,24,-5,100',
    ]);
});

test('exports temperatures in °F', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 6);

    const lines = await exportLines(viewer, { site_id: site.id, temperature_unit: 'F' });

    expect(lines[2]).toContain(',75.2,77,');
});

test.each([
    ['=1+1', "'=1+1"],
    ['Büro, "Süd"', '"Büro, ""Süd"""'],
])('exports the unit name %s as text', async (name, expectedCell) => {
    const { viewer, unit } = await createSiteFixture(server, { definition: { name } });

    const lines = await exportLines(viewer, { unit_id: unit.id });

    expect(lines[1]).toContain(`Library,${expectedCell},`);
});
