import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { listAlerts } from '../support/alerts.js';
import { createClaimedGateway, createMember, createSiteFixture } from '../support/fixtures.js';
import { runPendingJobs, waitForJobs } from '../support/mail.js';
import {
    deliverNotifications,
    registerDevice,
    reportAndDeliver,
    setUpPushServer,
} from '../support/notifications.js';
import { startMaintenance } from '../support/policyFixtures.js';

const { server, relay } = await setUpPushServer();

/** A site fixture whose manager has registered the device `token`. */
async function createPushFixture({ device, ...options } = {}) {
    const fixture = await createSiteFixture(server, options);
    return { ...fixture, token: await registerDevice(fixture.manager, device) };
}

test('pushes a critical alert after 5 s, with the ids that open it', async () => {
    const { manager, site, bridge, token } = await createPushFixture();
    await bridge.sendReport([{ error_code: 'U4' }]);

    await server.advanceTime(5 * SECOND_MS);
    await waitForJobs(server);

    const [alert] = await listAlerts(manager);
    expect(relay.takeNotifications(token)).toMatchObject([
        {
            title: 'Fault U4',
            message: 'L1.100 · Library',
            data: { body: { org_id: site.org_id, alert_id: alert.id } },
        },
    ]);
});

test('sends one push for a fault reported 100 times and acknowledged midway', async () => {
    const { manager, bridge, token } = await createPushFixture();

    for (let reportIndex = 0; reportIndex < 100; reportIndex += 1) {
        await bridge.sendReport([{ error_code: 'U4' }]);
        if (reportIndex === 50) {
            await deliverNotifications(server);
            const [alert] = await listAlerts(manager);
            await manager.post(`/alerts/${alert.id}/ack`, {}).expect(200);
        }
    }
    await deliverNotifications(server);

    expect(await listAlerts(manager)).toHaveLength(1);
    expect(relay.takeNotifications(token)).toHaveLength(1);
});

test('sends no new push for a reopened alert', async () => {
    const { bridge, token } = await createPushFixture();
    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);
    await bridge.sendReport([{}]);

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(relay.takeNotifications(token)).toHaveLength(1);
});

test('sends one push for many alerts at one site', async () => {
    const { units, bridge, token } = await createPushFixture({ unitCount: 40 });

    await reportAndDeliver(
        server,
        bridge,
        units.map(({ address }) => ({ address, error_code: 'U4' })),
    );

    expect(relay.takeNotifications(token)).toMatchObject([
        { title: '40 alerts at Library', message: expect.stringMatching(/and 37 more$/) },
    ]);
});

test('sends one push for two gateways that were last seen 25 s apart', async () => {
    const { admin, site, token } = await createPushFixture();
    server.clock.advance(25 * SECOND_MS);
    await createClaimedGateway(server, admin, site);

    for (const seconds of [275, 10, 15]) {
        await server.advanceTime(seconds * SECOND_MS);
    }
    await waitForJobs(server);

    expect(relay.takeNotifications(token)).toMatchObject([{ title: '2 alerts at Library' }]);
});

test.each([
    ['critical', ['Fault U4']],
    ['info', ['2 alerts at Library']],
    [null, []],
])('pushes only what reaches a min_severity of %s', async (min_severity, expectedTitles) => {
    const { bridge, token } = await createPushFixture({ device: { min_severity } });

    await reportAndDeliver(server, bridge, [{ error_code: 'U4', filter_dirty: true }]);

    expect(relay.takeNotifications(token).map(({ title }) => title)).toEqual(expectedTitles);
});

test('pushes nothing to a member of other sites', async () => {
    const { site, bridge } = await createSiteFixture(server);
    const token = await registerDevice(await createMember(server, site.org_id, 'manager', []));

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test('pushes nothing for a unit in maintenance', async () => {
    const { unit, bridge, token } = await createPushFixture();
    await startMaintenance(server, unit, HOUR_MS);

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test('pushes an alert that is still open when maintenance ends', async () => {
    const { unit, bridge, token } = await createPushFixture();
    await startMaintenance(server, unit, 2 * MINUTE_MS);
    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    await deliverNotifications(server);

    expect(relay.takeNotifications(token)).toHaveLength(1);
});

test('retries a push that failed', async () => {
    const { bridge, token } = await createPushFixture();
    relay.setTokenError(token, 'ServiceUnavailable');
    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);
    relay.setTokenError(token, undefined);

    await runPendingJobs(server);

    expect(relay.takeNotifications(token)).toHaveLength(1);
});

test('drops a retry once the member has lost the site', async () => {
    const { manager, bridge, token } = await createPushFixture();
    relay.setTokenError(token, 'ServiceUnavailable');
    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);
    await server.database.query(sql`UPDATE members SET site_ids = '{}' WHERE id = ${manager.memberId}`);
    relay.setTokenError(token, undefined);

    await runPendingJobs(server);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test('deletes a token that the relay reports as unregistered', async () => {
    const { bridge, token } = await createPushFixture();
    relay.setTokenError(token, 'Unregistered');
    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);
    relay.setTokenError(token, undefined);

    await reportAndDeliver(server, bridge, [{ error_code: 'E5' }]);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test('removes the token on sign-out', async () => {
    const { manager, bridge, token } = await createPushFixture();
    await manager.post('/auth/signout').expect(204);

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test('moves a token to the user who registered it last', async () => {
    const { site, bridge, token } = await createPushFixture();
    await registerDevice(await createMember(server, site.org_id, 'viewer', []), { token });

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test("replaces a session's previous token", async () => {
    const { manager, bridge, token } = await createPushFixture();
    await registerDevice(manager);

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(relay.takeNotifications(token)).toEqual([]);
});

test('keeps the token of an app that was not opened for more than a month', async () => {
    const { token } = await createPushFixture();

    await server.advanceTime(40 * DAY_MS);
    await deliverNotifications(server);

    expect(relay.takeNotifications(token)).toMatchObject([{ title: 'Gateway offline' }]);
});

test('pushes a test notification to the device that asks', async () => {
    const { manager, token } = await createPushFixture();

    await manager.post('/me/notifications/test').expect(202, { push: true, email: true });
    await waitForJobs(server);

    expect(relay.takeNotifications(token)).toMatchObject([{ title: 'Test notification' }]);
});
