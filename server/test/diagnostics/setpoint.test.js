import { expect, test } from 'vitest';
import { updateSetpointAlerts } from '../../src/diagnostics/setpointAlerts.js';
import { MINUTE_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import { createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { reportForMinutes } from '../support/usage.js';
import { reportThenSweep } from './fixtures.js';

const server = setUpTestServer();
const WARM_ROOM = { setpoint: 22, room_temp: 25 };

async function createSetpointFixture() {
    const fixture = await createSiteFixture(server);
    const source = { server, bridge: fixture.bridge, sweep: updateSetpointAlerts };
    return {
        ...fixture,
        report: (minutes, reading) => reportThenSweep(source, minutes, reading),
        listOpenAlerts: () => listAlerts(fixture.viewer, { state: 'active' }),
    };
}

test.each([
    ['cooling', WARM_ROOM],
    ['heating', { mode: 'heat', setpoint: 22, room_temp: 19 }],
])('warns of a %s unit that stays 3 °C off for over an hour', async (_, reading) => {
    const { report, listOpenAlerts } = await createSetpointFixture();

    await report(80, reading);

    expect(await listOpenAlerts()).toMatchObject([{ title: 'Not reaching setpoint', severity: 'warning' }]);
});

test('keeps the temperatures before the alert as its evidence', async () => {
    const { report, listOpenAlerts, viewer } = await createSetpointFixture();
    await report(80, WARM_ROOM);
    const [alert] = await listOpenAlerts();

    const { body } = await viewer.get(`/alerts/${alert.id}`).expect(200);

    expect(body.evidence.points.slice(-5)).toMatchObject(Array(5).fill(WARM_ROOM));
});

test.each([
    ['a room exactly 2 °C off', { setpoint: 22, room_temp: 24 }],
    ['a room cooler than its cooling setpoint', { setpoint: 24, room_temp: 19 }],
    ['fan mode', { ...WARM_ROOM, mode: 'fan' }],
    ['a unit that is off', { ...WARM_ROOM, power: false }],
    ['a slow pull-down from 30 °C', (minute) => ({ setpoint: 22, room_temp: 30 - minute / 60 })],
])('raises nothing for %s', async (_, reading) => {
    const { report, listOpenAlerts } = await createSetpointFixture();

    await report(130, reading);

    expect(await listOpenAlerts()).toEqual([]);
});

test('waits 18 min for each °C of gap after a setpoint change', async () => {
    const { report, listOpenAlerts } = await createSetpointFixture();

    await report(100, { setpoint: 19, room_temp: 25 });
    const alertsDuringSuppression = await listOpenAlerts();
    await report(10, { setpoint: 19, room_temp: 25 });

    expect(alertsDuringSuppression).toEqual([]);
    expect(await listOpenAlerts()).toHaveLength(1);
});

test('raises nothing in maintenance mode', async () => {
    const { report, listOpenAlerts, technician, unit } = await createSetpointFixture();
    await technician.put(`/units/${unit.id}/maintenance`, { minutes: 240 }).expect(200);

    await report(80, WARM_ROOM);

    expect(await listOpenAlerts()).toEqual([]);
});

test('raises nothing on a stale reading', async () => {
    const { bridge, viewer } = await createSetpointFixture();
    await reportForMinutes(server, bridge, 80, [WARM_ROOM]);

    server.clock.advance(5 * MINUTE_MS);
    await updateSetpointAlerts(server.runtime);

    expect(await listAlerts(viewer)).not.toContainEqual(
        expect.objectContaining({ kind: 'setpoint_not_reached' }),
    );
});

test('stays open when the setpoint is raised to the room temperature', async () => {
    const { report, listOpenAlerts } = await createSetpointFixture();
    await report(80, WARM_ROOM);

    await report(30, { setpoint: 25, room_temp: 25 });

    expect(await listOpenAlerts()).toHaveLength(1);
});

test('clears once the unit pulls the room down to the setpoint', async () => {
    const { report, listOpenAlerts } = await createSetpointFixture();
    await report(80, WARM_ROOM);

    await report(30, (minute) => ({ setpoint: 22, room_temp: 25 - minute / 10 }));

    expect(await listOpenAlerts()).toEqual([]);
});
