import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import { createSite, createSiteFixture } from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

beforeEach(() => {
    server.clock.setTime('2026-03-02T09:00:00Z');
});

async function getReport(member, site, month) {
    const response = await member.get(`/sites/${site.id}/report`, { month }).expect(200);
    return response.body;
}

test("divides operating hours at the site's end of the month", async () => {
    server.clock.setTime('2026-02-28T23:54:00+01:00');
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 18);
    server.clock.setTime('2026-04-01T00:00:00+02:00');

    expect(await getReport(viewer, site, '2026-03')).toMatchObject({
        is_complete: true,
        usage: { from: '2026-03-01', to: '2026-03-31', totals: { operating_hours: 0.2 } },
        previous_usage: { from: '2026-02-01', to: '2026-02-28', totals: { operating_hours: 0.1 } },
    });
});

test('compares a month in progress with the same days of the month before', async () => {
    const { viewer, site } = await createSiteFixture(server);

    expect(await getReport(viewer, site, '2026-03')).toMatchObject({
        is_complete: false,
        usage: { to: '2026-03-02' },
        previous_usage: { from: '2026-02-01', to: '2026-02-02' },
    });
});

test('gives the time to acknowledge and to clear an alert', async () => {
    const { manager, site, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);
    const [alert] = await listAlerts(manager);
    await reportForMinutes(server, bridge, 10, [{ error_code: 'U4' }]);
    await manager.post(`/alerts/${alert.id}/ack`, {}).expect(200);
    await reportForMinutes(server, bridge, 35, [{ error_code: 'U4' }]);
    await bridge.sendReport([{}]);

    expect(await getReport(manager, site, '2026-03')).toMatchObject({
        alert_summaries: [
            {
                severity: 'critical',
                raised_count: 1,
                median_minutes_to_acknowledge: 10,
                median_minutes_to_clear: 45,
            },
        ],
        alerts: [{ minutes_to_acknowledge: 10, minutes_to_clear: 45 }],
    });
});

test("leaves out another month's alerts", async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);

    expect(await getReport(viewer, site, '2026-02')).toMatchObject({ alert_summaries: [], alerts: [] });
});

test('counts the corrections that a policy applied', async () => {
    const { manager, site, bridge } = await createSiteFixture(server);
    await createPolicy(manager, site);
    await bridge.sendReport([{ setpoint: 18 }]);
    await server.advanceTime(MINUTE_MS + 1);
    await bridge.sendResult(await bridge.takeCommand());

    const { policies } = await getReport(manager, site, '2026-03');

    expect(policies).toEqual([
        { name: 'Offices', type: 'setpoint_limits', applied_count: 1, refused_count: 0 },
    ]);
});

test('counts the commands that a policy refused', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site);
    await manager.post(`/units/${unit.id}/commands`, { kind: 'setpoint', value: '28' }).expect(422);

    const { policies } = await getReport(manager, site, '2026-03');

    expect(policies).toMatchObject([{ name: 'Offices', applied_count: 0, refused_count: 1 }]);
});

test('refuses a month in the future', async () => {
    const { viewer, site } = await createSiteFixture(server);

    await viewer.get(`/sites/${site.id}/report`, { month: '2026-04' }).expect(400);
});

test("hides the report of a site outside the member's sites", async () => {
    const { admin, viewer } = await createSiteFixture(server);
    const otherSite = await createSite(admin, { name: 'Annex' });

    await viewer.get(`/sites/${otherSite.id}/report`, { month: '2026-03' }).expect(404);
});
