import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import {
    createAdmin,
    createMember,
    createSite,
    createSiteFixture,
    listAuditEntries,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** A site fixture with one open fault, `alert`. */
async function createAlertFixture(options) {
    const fixture = await createSiteFixture(server, options);
    await fixture.bridge.sendReport([{ error_code: 'U4' }]);
    const [alert] = await listAlerts(fixture.admin);
    return {
        ...fixture,
        alert,
        acknowledgeAlert: (member, body) => member.post(`/alerts/${alert.id}/ack`, body),
    };
}

test('records the user, the time and the note of an acknowledgement', async () => {
    const { manager, viewer, acknowledgeAlert } = await createAlertFixture();

    await acknowledgeAlert(manager, { note: ' Engineer booked ' }).expect(200);

    expect(await listAlerts(viewer)).toMatchObject([
        {
            state: 'acknowledged',
            ack_by: manager.user.id,
            ack_by_name: manager.user.email,
            ack_at: server.clock.getCurrentTime().toISOString(),
            ack_note: 'Engineer booked',
        },
    ]);
});

test("takes the note under the alert's own field name", async () => {
    const { manager, acknowledgeAlert } = await createAlertFixture();

    const response = await acknowledgeAlert(manager, { ack_note: 'Engineer booked' });

    expect(response.body.ack_note).toBe('Engineer booked');
});

test.each([undefined, {}, { note: '  ' }])('acknowledges without a note for the body %o', async (body) => {
    const { manager, acknowledgeAlert } = await createAlertFixture();

    const response = await acknowledgeAlert(manager, body);

    expect(response.body).toMatchObject({ state: 'acknowledged', ack_note: null });
});

test('audits an acknowledgement once when it is repeated', async () => {
    const { manager, unit, acknowledgeAlert } = await createAlertFixture();

    await acknowledgeAlert(manager, { note: 'On it' }).expect(200);
    await acknowledgeAlert(manager, { note: 'On it' }).expect(200);

    expect(await listAuditEntries(manager, 'alert.acknowledge')).toMatchObject([
        { unit_id: unit.id, result: 'ok', after: { note: 'On it' } },
    ]);
});

test.each(['viewer', 'technician'])('refuses an acknowledgement by a %s', async (role) => {
    const fixture = await createAlertFixture();

    await fixture.acknowledgeAlert(fixture[role], {}).expect(403);
});

test.each(['viewer', 'technician'])("audits a %s's acknowledgement as denied", async (role) => {
    const fixture = await createAlertFixture();

    await fixture.acknowledgeAlert(fixture[role], {});

    expect(await listAuditEntries(fixture.admin, 'alert.acknowledge')).toMatchObject([{ result: 'denied' }]);
});

test('accepts only one of two simultaneous acknowledgements', async () => {
    const { admin, manager, acknowledgeAlert } = await createAlertFixture();

    const responses = await Promise.all([acknowledgeAlert(admin, {}), acknowledgeAlert(manager, {})]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('refuses to acknowledge a cleared alert', async () => {
    const { manager, bridge, acknowledgeAlert } = await createAlertFixture();
    await bridge.sendReport([{}]);

    const response = await acknowledgeAlert(manager, {});

    expect(response.body.code).toBe('alert_cleared');
});

test('keeps an acknowledgement without its name once the user is deleted', async () => {
    const { manager, viewer, acknowledgeAlert } = await createAlertFixture();
    await acknowledgeAlert(manager, {});

    await server.database.query(sql`DELETE FROM users WHERE id = ${manager.user.id}`);

    expect(await listAlerts(viewer)).toMatchObject([{ state: 'acknowledged', ack_by_name: null }]);
});

test('lists the events of a reopened alert in order', async () => {
    const { manager, alert, bridge, acknowledgeAlert } = await createAlertFixture();
    await acknowledgeAlert(manager, {});
    for (const error_code of [null, 'U4']) {
        server.clock.advance(MINUTE_MS);
        await bridge.sendReport([{ error_code }]);
    }

    const { body } = await manager.get(`/alerts/${alert.id}`);

    expect(body.timeline.map(({ type }) => type)).toEqual(['raised', 'acknowledged', 'cleared', 'reopened']);
});

test.each([
    [{ state: 'active' }, ['E5', 'filter_dirty']],
    [{ state: 'cleared' }, ['U4']],
    [{ severity: 'info' }, ['filter_dirty']],
])('filters by %o', async (filters, expectedCodes) => {
    const { manager, bridge } = await createAlertFixture();
    await bridge.sendReport([{ error_code: 'E5', filter_dirty: true }]);
    const [infoAlert] = await listAlerts(manager, { severity: 'info' });
    await manager.post(`/alerts/${infoAlert.id}/ack`, {});

    const alerts = await listAlerts(manager, filters);

    expect(alerts.map(({ code }) => code).sort()).toEqual(expectedCodes);
});

test('pages through alerts of one instant without loss or repetition', async () => {
    const { viewer, units, bridge } = await createSiteFixture(server, { unitCount: 3 });
    await bridge.sendReport(units.map(({ address }) => ({ address, error_code: 'U4' })));

    const { body: firstPage } = await viewer.get('/alerts', { limit: 2 });
    const secondPageItems = await listAlerts(viewer, { limit: 2, cursor: firstPage.next_cursor });

    expect([...firstPage.items, ...secondPageItems]).toEqual(await listAlerts(viewer));
});

test('counts the open alerts', async () => {
    const { viewer } = await createAlertFixture();

    await viewer.get('/alerts/count').expect(200, { open_alert_count: 1 });
});

test("counts an alert on its site's day", async () => {
    server.clock.setTime('2026-03-10T19:00:00Z');
    const { viewer } = await createAlertFixture({ timezone: 'Asia/Kolkata' });

    const { body } = await viewer.get('/alerts/trend', { from: '2026-03-10', to: '2026-03-11' });

    expect(body.days).toEqual([
        { date: '2026-03-10', critical: 0, warning: 0, info: 0 },
        { date: '2026-03-11', critical: 1, warning: 0, info: 0 },
    ]);
});

test('refuses a trend of more than 366 days', async () => {
    const { viewer } = await createAlertFixture();

    const { body } = await viewer.get('/alerts/trend', { from: '2025-01-01', to: '2026-01-02' }).expect(400);

    expect(body.errors).toMatchObject([{ message: 'Choose a period of at most 366 days.' }]);
});

test("filters by the site's day", async () => {
    server.clock.setTime('2026-03-20T03:00:00Z');
    const { viewer } = await createAlertFixture({ timezone: 'America/Los_Angeles' });

    expect(await listAlerts(viewer, { from: '2026-03-19', to: '2026-03-19' })).toHaveLength(1);
    expect(await listAlerts(viewer, { from: '2026-03-20' })).toEqual([]);
});

test.each([
    ['2025-01-01', '2026-01-02'],
    ['2026-03-02', '2026-03-01'],
    ['2026-02-30', '2026-03-05'],
    ['0000-01-01', '0000-01-02'],
])('refuses a trend from %s to %s', async (from, to) => {
    const admin = await createAdmin(server);

    await admin.get('/alerts/trend', { from, to }).expect(400);
});

test('hides an alert from a member of other sites', async () => {
    const { admin, site, alert } = await createAlertFixture();
    const otherSite = await createSite(admin);
    const otherSiteManager = await createMember(server, site.org_id, 'manager', [otherSite.id]);

    expect(await listAlerts(otherSiteManager)).toEqual([]);
    await otherSiteManager.get('/alerts', { site_id: site.id }).expect(404);
    await otherSiteManager.get(`/alerts/${alert.id}`).expect(404);
    await otherSiteManager.post(`/alerts/${alert.id}/ack`, {}).expect(404);
});

test('hides an alert from another organisation', async () => {
    const { alert } = await createAlertFixture();
    const otherAdmin = await createAdmin(server);

    await otherAdmin.get(`/alerts/${alert.id}`).expect(404);
});

test('deletes an alert two years after it cleared', async () => {
    const { viewer, unit, bridge } = await createAlertFixture();
    await bridge.sendReport([{ filter_dirty: true }]);

    await server.advanceTime(731 * DAY_MS);

    expect(await listAlerts(viewer, { unit_id: unit.id })).toMatchObject([{ kind: 'filter_dirty' }]);
});
