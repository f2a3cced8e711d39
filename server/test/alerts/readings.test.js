import { expect, test } from 'vitest';
import { clearSourceAlerts, raiseAlerts } from '../../src/alerts/alerts.js';
import { endGatewaySessions } from '../../src/gateways/gatewaySession.js';
import { MINUTE_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture, getUnit } from '../support/fixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('opens a critical alert for a fault code', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ error_code: 'U4' }]);

    expect(await listAlerts(viewer)).toMatchObject([
        { unit_id: unit.id, code: 'U4', severity: 'critical', state: 'open' },
    ]);
});

test.each([
    ['Daikin', 'U2', 'U2 · Supply voltage out of range'],
    ['Mitsubishi Electric', 'U2', 'U2 · Discharge pipe too hot'],
    ['Mitsubishi Electric', '2502', '2502 · Drain pump fault'],
    ['Daikin', 'Z9', 'Fault Z9'],
    ['LG', 'U2', 'Fault U2'],
])('titles the %s code %s "%s"', async (brand, error_code, title) => {
    const { viewer, bridge } = await createSiteFixture(server, { definition: { brand } });

    await bridge.sendReport([{ error_code }]);

    expect(await listAlerts(viewer)).toMatchObject([{ title }]);
});

test('clears a fault when its code is gone', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);

    await bridge.sendReport([{}]);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'cleared' }]);
});

test('clears E1 and opens E5 when the code changes', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'E1' }]);

    await bridge.sendReport([{ error_code: 'E5' }]);

    expect(await listAlerts(viewer)).toMatchObject([
        { code: 'E5', state: 'open' },
        { code: 'E1', state: 'cleared' },
    ]);
});

test.each([
    [10, [{ state: 'open', occurrence_count: 2 }]],
    [11, [{ state: 'open', occurrence_count: 1 }, { state: 'cleared' }]],
])('reopens only within 10 min: a return after %i min', async (minuteCount, expectedAlerts) => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'E1' }]);
    await bridge.sendReport([{}]);

    server.clock.advance(minuteCount * MINUTE_MS);
    await bridge.sendReport([{ error_code: 'E1' }]);

    expect(await listAlerts(viewer)).toMatchObject(expectedAlerts);
});

test('opens an info alert for a dirty filter', async () => {
    const { viewer, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ filter_dirty: true }]);

    expect(await listAlerts(viewer)).toMatchObject([
        { kind: 'filter_dirty', severity: 'info', state: 'open' },
    ]);
});

test('clears the filter alert when the sign is reset', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ filter_dirty: true }]);

    await bridge.sendReport([{ filter_dirty: false }]);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'cleared' }]);
});

test('raises nothing for a fault in a replayed report', async () => {
    const { viewer, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ error_code: 'U4' }], { backlog: true });

    expect(await listAlerts(viewer)).toEqual([]);
});

test('opens one alert when two transactions raise the same condition', async () => {
    const { viewer, unit } = await createSiteFixture(server);
    const raiseCondition = () =>
        server.database.runTransaction((transaction) =>
            raiseAlerts(
                transaction,
                [{ kind: 'filter_dirty', unit_id: unit.id }],
                server.clock.getCurrentTime(),
            ),
        );

    await Promise.all([raiseCondition(), raiseCondition()]);

    expect(await listAlerts(viewer)).toHaveLength(1);
});

test("raises a lasting fault anew after its unit's alerts were cleared for a move", async () => {
    const { viewer, unit, gateway, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);
    await server.database.runTransaction(async (transaction) => {
        await endGatewaySessions(transaction, [gateway.id]);
        await clearSourceAlerts(transaction, { unitIds: [unit.id] }, server.clock.getCurrentTime());
    });

    await (await connectFakeBridge(server, gateway)).sendReport([{ error_code: 'U4' }]);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'open' }, { state: 'cleared' }]);
});

test("counts a unit's open alerts and names the worst", async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ error_code: 'U4', filter_dirty: true }]);

    expect(await getUnit(viewer, unit)).toMatchObject({
        open_alert_count: 2,
        worst_alert_severity: 'critical',
    });
});

test("leaves cleared alerts out of a site's count", async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4', filter_dirty: true }]);

    await bridge.sendReport([{ filter_dirty: true }]);

    const { body } = await viewer.get('/sites');
    expect(body.items).toMatchObject([{ open_alert_count: 1, worst_alert_severity: 'info' }]);
});

test('tells live clients of a new alert', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [] });

    await bridge.sendReport([{ error_code: 'U4' }]);

    const message = await live.takeMessage('invalidate', ({ topic }) => topic === 'alerts');
    expect(message.site_id).toBe(site.id);
});
