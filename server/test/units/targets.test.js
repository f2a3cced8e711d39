import { describe, expect, test } from 'vitest';
import { SERVER_ROOM_THRESHOLD } from '../diagnostics/fixtures.js';
import {
    createClaimedGateway,
    createSite,
    createSiteFixture,
    getUnit,
    listAuditEntries,
} from '../support/fixtures.js';
import { postPolicy } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postThreshold(member, site, targets) {
    return member.post(`/sites/${site.id}/thresholds`, { ...SERVER_ROOM_THRESHOLD, ...targets });
}

function setZone(member, unit, zone) {
    return member.patch(`/sites/${unit.site_id}/units`, { units: [{ id: unit.id, zone }] }).expect(200);
}

describe.each([
    ['policy', postPolicy],
    ['threshold', postThreshold],
])('a %s', (noun, postRule) => {
    test("is audited as denied for a unit outside the member's sites", async () => {
        const { admin, manager, site } = await createSiteFixture(server);
        const { unit } = await createClaimedGateway(server, admin, await createSite(admin));

        await postRule(manager, site, { scope: 'units', unit_ids: [unit.id] }).expect(404);

        expect(await listAuditEntries(admin, `${noun}.create`)).toMatchObject([{ result: 'denied' }]);
    });

    test('can target a zone whose name is one character', async () => {
        const { manager, site } = await createSiteFixture(server);

        await postRule(manager, site, { scope: 'zones', zones: ['A'] }).expect(201);
    });

    test("takes the site's spelling of a zone", async () => {
        const { manager, site, unit } = await createSiteFixture(server);
        await setZone(manager, unit, 'Ground floor');

        const { body } = await postRule(manager, site, { scope: 'zones', zones: ['GROUND  FLOOR'] });

        expect(body.zones).toEqual(['Ground floor']);
    });

    test('keeps the spelling of a zone that has no unit', async () => {
        const { manager, site, unit } = await createSiteFixture(server);
        await postRule(manager, site, { scope: 'zones', zones: ['Offices'] }).expect(201);

        await setZone(manager, unit, 'offices');

        expect(await getUnit(manager, unit)).toMatchObject({ zone: 'Offices' });
    });
});
