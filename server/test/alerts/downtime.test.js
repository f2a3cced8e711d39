import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { listAlerts, reportMinutesThenSweep } from '../support/alerts.js';
import { createApiClient } from '../support/apiClient.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture } from '../support/fixtures.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';

/** Downtime is shared by all processes of a database, so each test has its own. */
async function startFirstServer() {
    const { databaseUrl, drop } = await createTestDatabase();
    onTestFinished(drop);
    return startTestServer({ config: { databaseUrl } });
}

async function startNextServer({ config, clock }) {
    const server = await startTestServer({ config: { databaseUrl: config.databaseUrl }, clock });
    onTestFinished(server.stop);
    return server;
}

/** Creates a site, then leaves its only server process stopped for an hour. */
async function createRestartFixture() {
    const firstServer = await startFirstServer();
    const { viewer, gateway } = await createSiteFixture(firstServer);
    await firstServer.stop();
    firstServer.clock.advance(HOUR_MS);
    const server = await startNextServer(firstServer);
    return { server, gateway, viewer: createApiClient(server, viewer) };
}

test('raises no gateway alert for the time in which no server ran', async () => {
    const { server, viewer } = await createRestartFixture();

    await server.advanceTime(4 * MINUTE_MS);

    expect(await listAlerts(viewer)).toEqual([]);
});

test('raises the alert for a gateway that stays offline for 5 min after a restart', async () => {
    const { server, viewer } = await createRestartFixture();

    await server.advanceTime(5 * MINUTE_MS);

    expect(await listAlerts(viewer)).toMatchObject([{ kind: 'gateway_offline' }]);
});

test('raises no unit alert for the time in which no server ran', async () => {
    const { server, viewer, gateway } = await createRestartFixture();
    const bridge = await connectFakeBridge(server, gateway);

    await reportMinutesThenSweep(server, bridge, 1, [{ reachable: false }]);

    expect(await listAlerts(viewer)).toEqual([]);
});

test('does not count the start of a further process as downtime', async () => {
    const server = await startFirstServer();
    onTestFinished(server.stop);
    const { viewer } = await createSiteFixture(server);
    await server.advanceTime(4 * MINUTE_MS);

    await (await startNextServer(server)).advanceTime(MINUTE_MS);

    expect(await listAlerts(viewer)).toMatchObject([{ kind: 'gateway_offline' }]);
});

test('raises no gateway alert for the time in which the database refused writes', async () => {
    const server = await startFirstServer();
    onTestFinished(server.stop);
    const { viewer } = await createSiteFixture(server);
    server.logger.level = 'silent';
    await server.database.query(
        sql`ALTER TABLE server_availability ADD CONSTRAINT outage CHECK (false) NOT VALID`,
    );
    await server.advanceTime(HOUR_MS);

    await server.database.query(sql`ALTER TABLE server_availability DROP CONSTRAINT outage`);
    await server.advanceTime(MINUTE_MS);

    expect(await listAlerts(viewer)).toEqual([]);
});
