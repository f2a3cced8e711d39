import { describe, expect, test } from 'vitest';
import { createThreshold } from '../diagnostics/fixtures.js';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Two units in "Offices", which has limits of 20–26, and one in "Depot". */
async function createZonedSite() {
    const fixture = await createSiteFixture(server, { unitCount: 3 });
    const { manager, technician, site, units } = fixture;
    const setZones = (...zones) =>
        technician
            .patch(`/sites/${site.id}/units`, {
                units: zones.map((zone, index) => ({ id: units[index].id, zone })),
            })
            .expect(200);
    await setZones('Offices', 'Offices', 'Depot');
    const policy = await createPolicy(manager, site, { name: 'Limits', zones: ['Offices'] });
    const getPolicyZones = async () => (await manager.get(`/policies/${policy.id}`)).body.zones;
    const previewZone = (unitCount, zone) =>
        technician.post(`/sites/${site.id}/zones/preview`, {
            unit_ids: units.slice(0, unitCount).map(({ id }) => id),
            zone,
        });
    return { ...fixture, setZones, getPolicyZones, previewZone };
}

test("keeps a renamed zone's units under its policy", async () => {
    const { manager, unit, setZones } = await createZonedSite();

    await setZones('Studios', 'Studios');

    await manager.post(`/units/${unit.id}/commands`, { kind: 'setpoint', value: '28' }).expect(422);
});

test("renames a threshold's zone", async () => {
    const { manager, site, setZones } = await createZonedSite();
    await createThreshold(manager, site, { scope: 'zones', zones: ['Offices', 'Depot'] });

    await setZones('Studios', 'Studios');

    const response = await manager.get(`/sites/${site.id}/thresholds`);
    expect(response.body.items[0].zones).toEqual(['Studios', 'Depot']);
});

test('audits the change to the policy', async () => {
    const { manager, setZones } = await createZonedSite();

    await setZones('Studios', 'Studios');

    expect(await listAuditEntries(manager, 'policy.update')).toMatchObject([
        { before: { zones: ['Offices'] }, after: { zones: ['Studios'] } },
    ]);
});

test("changes the case of a whole zone's name", async () => {
    const { manager, unit, setZones, getPolicyZones } = await createZonedSite();

    await setZones('OFFICES', 'OFFICES');

    expect([(await getUnit(manager, unit)).zone, await getPolicyZones()]).toEqual(['OFFICES', ['OFFICES']]);
});

test.each([
    ['some of its units move', ['Studios']],
    ['it is split', ['East', 'West']],
    ['it joins an existing zone', ['depot', 'depot']],
    ['it is merged with another under a new name', ['Annex', 'Annex', 'Annex']],
    ['its units lose their zone', [null, null]],
])("leaves a zone's policy alone when %s", async (description, zones) => {
    const { setZones, getPolicyZones } = await createZonedSite();

    await setZones(...zones);

    expect(await getPolicyZones()).toEqual(['Offices']);
});

describe('the preview', () => {
    test.each([
        ['a new name for a whole zone', 2, 'Studios', 'Offices', []],
        ['a new name for part of a zone', 1, 'Studios', null, ['Limits']],
        ['a whole zone joining another', 2, 'depot', null, ['Limits']],
        ['one new name for two zones', 3, 'Studios', null, ['Limits']],
        ['a removed zone', 2, '', null, ['Limits']],
        ['the same zone in another case', 1, 'offices', null, []],
    ])('tells the effect of %s', async (_, unitCount, zone, renamed_zone, exited_rule_names) => {
        const { previewZone } = await createZonedSite();

        const { body } = await previewZone(unitCount, zone).expect(200);

        expect(body).toEqual({ renamed_zone, exited_rule_names });
    });

    test('leaves out a threshold that also targets the new zone', async () => {
        const { manager, site, previewZone } = await createZonedSite();
        await createThreshold(manager, site, { name: 'One zone', scope: 'zones', zones: ['Offices'] });
        await createThreshold(manager, site, {
            name: 'Both zones',
            scope: 'zones',
            zones: ['Offices', 'Depot'],
        });

        const { body } = await previewZone(1, 'depot').expect(200);

        expect(body.exited_rule_names).toEqual(['Limits', 'One zone']);
    });

    test("gives 404 for another site's unit", async () => {
        const { technician, site } = await createZonedSite();
        const { unit } = await createSiteFixture(server);

        await technician
            .post(`/sites/${site.id}/zones/preview`, { unit_ids: [unit.id], zone: 'Depot' })
            .expect(404);
    });
});
