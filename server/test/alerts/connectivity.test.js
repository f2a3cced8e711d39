import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { listAlerts, reportMinutesThenSweep } from '../support/alerts.js';
import { createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer, startTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const UNREACHABLE = [{ reachable: false }];

test('raises nothing for a gateway that has not reported for less than 5 min', async () => {
    const { viewer } = await createSiteFixture(server);

    await server.advanceTime(5 * MINUTE_MS - SECOND_MS);

    expect(await listAlerts(viewer)).toEqual([]);
});

test('opens a critical alert 5 min after last_seen', async () => {
    const { viewer, gateway } = await createSiteFixture(server);

    await server.advanceTime(5 * MINUTE_MS);

    expect(await listAlerts(viewer)).toMatchObject([
        { kind: 'gateway_offline', gateway_id: gateway.id, unit_id: null, severity: 'critical' },
    ]);
});

test('makes one alert of an outage, not one per unit', async () => {
    const { viewer } = await createSiteFixture(server, { unitCount: 5 });

    await server.advanceTime(HOUR_MS);

    expect(await listAlerts(viewer)).toHaveLength(1);
});

test('makes one alert of an outage with two server processes', async () => {
    const secondServer = await startTestServer({ config: server.config, clock: server.clock });
    onTestFinished(secondServer.stop);
    const { viewer } = await createSiteFixture(server);

    server.clock.advance(5 * MINUTE_MS);
    await Promise.all([server.runSweeps(), secondServer.runSweeps()]);

    expect(await listAlerts(viewer)).toHaveLength(1);
});

test('clears the alert when the gateway reports again', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await server.advanceTime(5 * MINUTE_MS);

    await reportMinutesThenSweep(server, bridge, 1, [{}]);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'cleared' }]);
});

test('clears no fault when the gateway goes offline', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);

    await server.advanceTime(HOUR_MS);

    expect(await listAlerts(viewer, { unit_id: unit.id })).toMatchObject([{ state: 'open' }]);
});

test('clears no fault when the unit stops answering', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);

    await bridge.sendReport(UNREACHABLE);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'open' }]);
});

test.each([
    [9, []],
    [10, [{ kind: 'unit_unreachable', severity: 'warning' }]],
])('warns of an unreachable unit from 10 min on: after %i min', async (minuteCount, expectedAlerts) => {
    const { viewer, bridge } = await createSiteFixture(server);

    await reportMinutesThenSweep(server, bridge, minuteCount, UNREACHABLE);

    expect(await listAlerts(viewer)).toMatchObject(expectedAlerts);
});

test('clears the warning when the unit answers', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await reportMinutesThenSweep(server, bridge, 10, UNREACHABLE);

    await reportMinutesThenSweep(server, bridge, 1, [{}]);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'cleared' }]);
});

test("does not count a gateway's outage as its unit's unreachable time", async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await server.advanceTime(HOUR_MS);

    await reportMinutesThenSweep(server, bridge, 1, UNREACHABLE);

    expect(await listAlerts(viewer, { unit_id: unit.id })).toEqual([]);
});
