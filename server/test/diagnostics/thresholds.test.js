import { expect, test } from 'vitest';
import { updateThresholdAlerts } from '../../src/thresholds/thresholdAlerts.js';
import { listAlerts } from '../support/alerts.js';
import { createSite, createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createThreshold, reportThenSweep, SERVER_ROOM_THRESHOLD } from './fixtures.js';

const server = setUpTestServer();

async function createThresholdFixture(overrides) {
    const fixture = await createSiteFixture(server);
    const source = { server, bridge: fixture.bridge, sweep: updateThresholdAlerts };

    /** Sweeps 2 min into the reading, when the delay starts, and again `minutes` later. */
    async function holdReading(minutes, reading) {
        await reportThenSweep(source, 2, reading);
        await reportThenSweep(source, minutes, reading);
    }

    return {
        ...fixture,
        threshold: await createThreshold(fixture.manager, fixture.site, overrides),
        holdReading,
        listOpenAlerts: () => listAlerts(fixture.viewer, { state: 'active' }),
    };
}

test('raises the chosen severity after the delay, even while the unit is off', async () => {
    const { holdReading, listOpenAlerts } = await createThresholdFixture();

    await holdReading(10, { power: false, room_temp: 28.5 });

    expect(await listOpenAlerts()).toMatchObject([{ title: 'Room too warm', severity: 'critical' }]);
});

test('raises an alert below a lower threshold', async () => {
    const { holdReading, listOpenAlerts } = await createThresholdFixture({
        direction: 'below',
        temperature: 8,
    });

    await holdReading(10, { room_temp: 7 });

    expect(await listOpenAlerts()).toMatchObject([{ title: 'Room too cold' }]);
});

test('restarts the delay when the room comes back in between', async () => {
    const { holdReading, listOpenAlerts } = await createThresholdFixture();

    await holdReading(8, { room_temp: 29 });
    await holdReading(0, { room_temp: 28 });
    await holdReading(8, { room_temp: 29 });

    expect(await listOpenAlerts()).toEqual([]);
});

test.each([
    [27.1, 1],
    [27, 0],
])('at %d °C leaves %d alerts of a 28 °C threshold open', async (roomTemperature, expectedCount) => {
    const { holdReading, listOpenAlerts } = await createThresholdFixture();
    await holdReading(10, { room_temp: 29 });

    await holdReading(0, { room_temp: roomTemperature });

    expect(await listOpenAlerts()).toHaveLength(expectedCount);
});

test('keeps the alert open while the unit does not answer', async () => {
    const { holdReading, listOpenAlerts } = await createThresholdFixture();
    await holdReading(10, { room_temp: 29 });

    await holdReading(4, { reachable: false });

    expect(await listOpenAlerts()).toHaveLength(1);
});

test('ignores units outside its zones', async () => {
    const { holdReading, listOpenAlerts } = await createThresholdFixture({
        scope: 'zones',
        zones: ['Basement'],
    });

    await holdReading(10, { room_temp: 29 });

    expect(await listOpenAlerts()).toEqual([]);
});

test('clears the alert of a deleted threshold', async () => {
    const { holdReading, listOpenAlerts, manager, threshold } = await createThresholdFixture();
    await holdReading(10, { room_temp: 29 });

    await manager.delete(`/thresholds/${threshold.id}`).expect(204);
    await holdReading(0, { room_temp: 29 });

    expect(await listOpenAlerts()).toEqual([]);
});

test('audits an edit with the values before and after', async () => {
    const { manager, threshold, unit } = await createThresholdFixture();
    const changes = { temperature: 30, scope: 'units', unit_ids: [unit.id] };

    await manager.put(`/thresholds/${threshold.id}`, { ...SERVER_ROOM_THRESHOLD, ...changes }).expect(200);

    const [{ text }] = await listAuditEntries(manager, 'threshold.update');
    expect(text.changes).toMatchObject([
        { label: 'Temperature', before: '28.0 °C', after: '30.0 °C' },
        { label: 'Applies to', before: 'Whole site', after: unit.name },
    ]);
});

test('lists only the thresholds that apply to a unit', async () => {
    const { manager, site, threshold, unit } = await createThresholdFixture();
    await createThreshold(manager, site, { scope: 'zones', zones: ['Basement'] });

    const response = await manager.get(`/sites/${site.id}/thresholds`, { unit_id: unit.id });

    expect(response.body.items).toEqual([threshold]);
});

test('drops a unit whose gateway is moved to another site', async () => {
    const { admin, site, gateway, unit } = await createSiteFixture(server);
    await createThreshold(admin, site, { scope: 'units', unit_ids: [unit.id] });
    const otherSite = await createSite(admin, { name: 'Depot' });

    await admin.post(`/gateways/${gateway.id}/move`, { site_id: otherSite.id }).expect(200);

    const response = await admin.get(`/sites/${site.id}/thresholds`);
    expect(response.body.items).toMatchObject([{ unit_ids: [] }]);
});

test('refuses a unit of another site', async () => {
    const { manager, site } = await createSiteFixture(server);
    const { unit: foreignUnit } = await createSiteFixture(server);

    const response = await manager.post(`/sites/${site.id}/thresholds`, {
        ...SERVER_ROOM_THRESHOLD,
        scope: 'units',
        unit_ids: [foreignUnit.id],
    });

    expect(response.status).toBe(404);
});

test('refuses an edit that started from an outdated version', async () => {
    const { manager, threshold } = await createThresholdFixture();
    const edit = { ...SERVER_ROOM_THRESHOLD, version: threshold.version };
    await manager.put(`/thresholds/${threshold.id}`, { ...edit, temperature: 30 }).expect(200);

    const { body } = await manager.put(`/thresholds/${threshold.id}`, edit).expect(409);

    expect(body.code).toBe('edit_conflict');
});

test('accepts an edit without a version over a newer edit', async () => {
    const { manager, threshold } = await createThresholdFixture();
    await manager
        .put(`/thresholds/${threshold.id}`, { ...SERVER_ROOM_THRESHOLD, temperature: 30 })
        .expect(200);

    const { body } = await manager.put(`/thresholds/${threshold.id}`, SERVER_ROOM_THRESHOLD).expect(200);

    expect(body).toMatchObject({ temperature: 28, version: 3 });
});
