import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { startEmulatedGateway } from '../../dev/emulatedGateway.js';
import { startMailServer } from '../../dev/mailServer.js';
import { createDatabase } from '../../src/database/database.js';
import { provisionGateway } from '../../src/gateways/credentials.js';
import { createLogger } from '../../src/logger.js';
import { systemClock } from '../../src/time.js';
import { claimGateway, createAdmin, createSite } from '../support/fixtures.js';
import { getSiteDetail, openCommand } from '../support/gateways.js';
import { findSample } from '../support/metrics.js';
import { findFreePort } from '../support/ports.js';
import { spawnServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';

const TEST_TIMEOUT_MS = 90_000;
const RECOVERY_POLL_OPTIONS = { timeout: 45_000, interval: 50 };
const BRIDGE_TIMING = { pollIntervalMs: 50, reconnectMinDelayMs: 20, reconnectMaxDelayMs: 200 };

/** `expect.poll`, with time for a restart or a series of timeouts on a slow machine. */
export function pollUntilRecovered(getValue) {
    return expect.poll(getValue, RECOVERY_POLL_OPTIONS);
}

/**
 * Gives a test file a database and a mail server, and `startServer` for production processes that use them.
 * The test's own `database` connects directly, whatever DATABASE_URL a process is given.
 */
export function setUpDeployment() {
    vi.setConfig({ testTimeout: TEST_TIMEOUT_MS, hookTimeout: TEST_TIMEOUT_MS });
    const deployment = { startServer };
    const servers = [];
    let testDatabase;

    beforeAll(async () => {
        testDatabase = await createTestDatabase();
        const { databaseUrl } = testDatabase;
        const database = createDatabase({ databaseUrl, logger: createLogger('error'), maxConnections: 4 });
        Object.assign(deployment, { databaseUrl, database, mailServer: await startMailServer() });
    });

    afterAll(async () => {
        await Promise.all(servers.map((server) => server.kill()));
        await Promise.all([deployment.database.close(), deployment.mailServer.stop()]);
        await testDatabase.drop();
    });

    /** Resolves to an object that the shared fixtures accept as their `server`. */
    async function startServer(variables) {
        const { databaseUrl, database, mailServer } = deployment;
        const environment = {
            DATABASE_URL: databaseUrl,
            SMTP_URL: mailServer.url,
            TRUST_PROXY: variables?.TLS_CERT_FILE ? undefined : 'loopback',
            METRICS_PORT: await findFreePort(),
            ...variables,
        };
        const server = { database, mailServer, clock: systemClock, start, getMetric };
        servers.push(server);

        /** After `kill`, starts a new process on the same port. */
        async function start() {
            Object.assign(server, await spawnServerProcess({ ...environment, PORT: server.port }));
            await server.waitForOutput(/server started/);
        }

        async function getMetric(series) {
            const response = await fetch(`http://127.0.0.1:${environment.METRICS_PORT}/metrics`);
            return findSample(await response.text(), series);
        }

        await start();
        return server;
    }

    return deployment;
}

async function waitUntilOnline({ database }, gateway) {
    const getGateway = () => database.queryOne(sql`SELECT online FROM gateways WHERE id = ${gateway.id}`);
    await pollUntilRecovered(getGateway).toEqual({ online: true });
}

/**
 * A site with one unit, behind the real bridge and an emulated CoolMaster.
 * `url` and `clock` replace the server's for the bridge.
 */
export async function createBridgeFixture(server, { bridgeTiming, ...serverOverrides } = {}) {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    const credentials = await provisionGateway(server.database);
    const gateway = await startEmulatedGateway(
        { ...server, ...serverOverrides },
        {
            credentials,
            equipment: { units: [{ address: 'L1.100' }], timeScale: 0 },
            bridgeTiming: { ...BRIDGE_TIMING, ...bridgeTiming },
        },
    );
    onTestFinished(gateway.stop);
    await waitUntilOnline(server, credentials);
    await claimGateway(admin, site, credentials).expect(201);

    const listUnits = async () => (await getSiteDetail(admin, site)).units;
    await pollUntilRecovered(listUnits).toMatchObject([{ online: true }]);
    const [unit] = await listUnits();
    return { admin, site, unit, emulator: gateway.emulator };
}

/**
 * Locks a unit's state row, so that the next batch with its reading stops in the middle of its transaction.
 * `waitUntilBlocked` resolves once one has.
 */
export async function blockIngest({ database }, unit) {
    const client = await database.pool.connect();
    await client.query('BEGIN');
    await client.query('SELECT FROM unit_states WHERE unit_id = $1 FOR UPDATE', [unit.id]);
    const listBlockedSessions = () =>
        database.query(
            sql`SELECT FROM pg_stat_activity WHERE ${client.processID} = ANY(pg_blocking_pids(pid))`,
        );

    return {
        waitUntilBlocked: () => pollUntilRecovered(listBlockedSessions).not.toEqual([]),
        unblock: () => client.release(true),
    };
}

/** Switches the unit off, and resolves once the equipment has the write but has not yet confirmed it. */
export async function startSlowCommand({ admin, unit, emulator }) {
    emulator.updateUnit(unit.address, { writeDelayMs: 1000 });
    const getCommand = await openCommand(admin, unit);
    await pollUntilRecovered(() => emulator.writeCommands).toHaveLength(1);
    return getCommand;
}
