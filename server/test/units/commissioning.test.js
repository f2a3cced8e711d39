import { expect, test } from 'vitest';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function patchUnits(member, units, values) {
    return member.patch(`/sites/${units[0].site_id}/units`, {
        units: units.map((unit) => ({ id: unit.id, ...values })),
    });
}

test('renames a unit and leaves its zone', async () => {
    const { technician, unit } = await createSiteFixture(server);
    await patchUnits(technician, [unit], { zone: 'Ground floor' });

    await patchUnits(technician, [unit], { name: ' Room  101 ' }).expect(200);

    expect(await getUnit(technician, unit)).toMatchObject({ name: 'Room 101', zone: 'Ground floor' });
});

test('sets the zone of many units', async () => {
    const { manager, units } = await createSiteFixture(server, { unitCount: 3 });

    const response = await patchUnits(manager, units, { zone: 'Ground floor' });

    expect(response.body.items.map((unit) => unit.zone)).toEqual(Array(3).fill('Ground floor'));
});

test.each(['ground floor ', 'GROUND  FLOOR'])('joins %j to the zone "Ground floor"', async (zone) => {
    const { manager, units } = await createSiteFixture(server, { unitCount: 2 });
    await patchUnits(manager, [units[0]], { zone: 'Ground floor' });

    await patchUnits(manager, [units[1]], { zone });

    expect(await getUnit(manager, units[1])).toMatchObject({ zone: 'Ground floor' });
});

test('keeps the spelling of an empty zone that a policy targets', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await patchUnits(manager, [unit], { zone: 'Offices' });
    await createPolicy(manager, site, { zones: ['Offices'] });
    await patchUnits(manager, [unit], { zone: null });

    await patchUnits(manager, [unit], { zone: 'offices' });

    expect(await getUnit(manager, unit)).toMatchObject({ zone: 'Offices' });
});

test('makes one zone of two spellings in concurrent requests', async () => {
    const { manager, units } = await createSiteFixture(server, { unitCount: 2 });

    const responses = await Promise.all([
        patchUnits(manager, [units[0]], { zone: 'Attic' }),
        patchUnits(manager, [units[1]], { zone: 'attic' }),
    ]);

    expect(responses[0].body.items[0].zone).toBe(responses[1].body.items[0].zone);
});

test.each([null, '  '])('removes the zone for %j', async (zone) => {
    const { manager, unit } = await createSiteFixture(server);
    await patchUnits(manager, [unit], { zone: 'Attic' });

    await patchUnits(manager, [unit], { zone });

    expect(await getUnit(manager, unit)).toMatchObject({ zone: null });
});

test.each(['  ', 'x'.repeat(61)])('refuses the name %j', async (name) => {
    const { manager, unit } = await createSiteFixture(server);

    await patchUnits(manager, [unit], { name }).expect(400);
});

test("refuses a zone whose policy contradicts the unit's own", async () => {
    const { manager, site, units } = await createSiteFixture(server, { unitCount: 2 });
    await patchUnits(manager, [units[0]], { zone: 'Servers' });
    await createPolicy(manager, site, { name: 'Cold', zones: ['Servers'], config: { min: 18, max: 20 } });
    await createPolicy(manager, site, {
        name: 'Warm',
        unit_ids: [units[1].id],
        config: { min: 22, max: 26 },
    });

    const response = await patchUnits(manager, [units[1]], { zone: 'Servers' }).expect(422);

    expect(response.body.title).toMatch(/“Cold”, “Warm”|“Warm”, “Cold”/);
});

test('audits only the fields that changed', async () => {
    const { manager, unit } = await createSiteFixture(server);
    await patchUnits(manager, [unit], { name: 'Lobby', zone: null });

    await patchUnits(manager, [unit], { name: 'Lobby' });

    const entries = await listAuditEntries(manager, 'unit.update');
    expect(entries.map(({ before, after }) => ({ before, after }))).toEqual([
        { before: { name: 'L1.100' }, after: { name: 'Lobby' } },
    ]);
});

test("audits a viewer's change as denied", async () => {
    const { admin, viewer, unit } = await createSiteFixture(server);

    await patchUnits(viewer, [unit], { name: 'Lobby' }).expect(403);

    expect(await listAuditEntries(admin, 'unit.update')).toMatchObject([{ result: 'denied' }]);
});

test("changes nothing when one unit is another organisation's", async () => {
    const { manager, unit } = await createSiteFixture(server);
    const other = await createSiteFixture(server);

    await patchUnits(manager, [unit, other.unit], { zone: 'Attic' }).expect(404);

    expect(await getUnit(manager, unit)).toMatchObject({ zone: null });
});

test('sends a renamed unit on /live', async () => {
    const { manager, viewer, site, unit } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [site.id] });

    await patchUnits(manager, [unit], { name: 'Lobby' });

    await live.takeMessage('units', ({ items }) => items[0].name === 'Lobby');
});
