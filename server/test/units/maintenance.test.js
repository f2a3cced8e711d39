import { expect, test } from 'vitest';
import { addMilliseconds, HOUR_MS } from '../../src/time.js';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function putMaintenance(member, unit, minutes = 60) {
    return member.put(`/units/${unit.id}/maintenance`, { minutes });
}

function getTimeInOneHour() {
    return addMilliseconds(server.clock.getCurrentTime(), HOUR_MS).toISOString();
}

test('shows a viewer who set maintenance mode and when it ends', async () => {
    const { technician, viewer, unit } = await createSiteFixture(server);

    await putMaintenance(technician, unit, 60).expect(200);

    expect(await getUnit(viewer, unit)).toMatchObject({
        maintenance_until: getTimeInOneHour(),
        maintenance_by_name: technician.user.email,
    });
});

test.each([
    [0, 400],
    [1440, 200],
    [1441, 400],
])('answers %i minutes with status %i', async (minutes, expectedStatus) => {
    const { technician, unit } = await createSiteFixture(server);

    await putMaintenance(technician, unit, minutes).expect(expectedStatus);
});

test('audits the start with its end time', async () => {
    const { manager, unit } = await createSiteFixture(server);

    await putMaintenance(manager, unit, 60);

    expect(await listAuditEntries(manager, 'unit.maintenance_start')).toMatchObject([
        { unit_id: unit.id, result: 'ok', after: { maintenance_until: getTimeInOneHour() } },
    ]);
});

test("lets another member end a technician's maintenance mode", async () => {
    const { manager, technician, unit } = await createSiteFixture(server);
    await putMaintenance(technician, unit);

    const response = await manager.delete(`/units/${unit.id}/maintenance`);

    expect(response.body).toMatchObject({ maintenance_until: null, maintenance_by_name: null });
});

test('audits one end for two requests', async () => {
    const { manager, unit } = await createSiteFixture(server);
    await putMaintenance(manager, unit);

    await manager.delete(`/units/${unit.id}/maintenance`).expect(200);
    await manager.delete(`/units/${unit.id}/maintenance`).expect(200);

    expect(await listAuditEntries(manager, 'unit.maintenance_end')).toHaveLength(1);
});

test('ends at its end time, audited as the system', async () => {
    const { manager, unit } = await createSiteFixture(server);
    await putMaintenance(manager, unit, 60);

    await server.advanceTime(HOUR_MS);

    expect(await getUnit(manager, unit)).toMatchObject({ maintenance_until: null });
    expect(await listAuditEntries(manager, 'unit.maintenance_end')).toMatchObject([{ actor_type: 'system' }]);
});

test("audits a viewer's attempt as denied", async () => {
    const { admin, viewer, unit } = await createSiteFixture(server);

    await putMaintenance(viewer, unit).expect(403);

    expect(await listAuditEntries(admin, 'unit.maintenance_start')).toMatchObject([{ result: 'denied' }]);
});

test("still checks a user's command against policies", async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, { config: { min: 20, max: 26 } });
    await putMaintenance(manager, unit);

    await manager.post(`/units/${unit.id}/commands`, { kind: 'setpoint', value: '28' }).expect(422);
});

test('sends the unit on /live when maintenance mode starts', async () => {
    const { technician, viewer, site, unit } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [site.id] });

    await putMaintenance(technician, unit);

    await live.takeMessage('units', ({ items }) => items[0].maintenance_until !== null);
});
