import { createEmptyDatabase, dropDatabase, generateTestDatabaseName } from '../../server/dev/databases.js';
import { startDemo } from '../../server/dev/demo/startDemo.js';
import { startDevServer } from '../../server/dev/devServer.js';
import { createOffsetClock } from '../../server/dev/offsetClock.js';
import { createLogger } from '../../server/src/logger.js';

const BRIDGE_TIMING = {
    pollIntervalMs: 250,
    subscribedParameterIntervalMs: 250,
    // Every poll reports all units, so that their readings follow a jump of the clock.
    fullReportIntervalMs: 0,
    reconnectMinDelayMs: 20,
    reconnectMaxDelayMs: 200,
};

// Shorter than the 2 min after which a gateway is offline.
const MAX_CLOCK_STEP_MS = 90_000;

/** Moves the clock in steps and lets the gateways report in between, so that only stopped ones go offline. */
export async function advanceBackendTime({ server, waitForReports }, milliseconds) {
    // A server that has not yet swept would count the first step as its own downtime.
    await server.runSweeps();
    for (let remainingMs = milliseconds; remainingMs > 0; remainingMs -= MAX_CLOCK_STEP_MS) {
        server.clock.advance(Math.min(remainingMs, MAX_CLOCK_STEP_MS));
        await waitForReports(server.clock.getCurrentTime());
        await server.runSweeps();
    }
}

/** Runs a server and its emulated gateways while `callback` runs. Room temperatures stay constant. */
export async function withBackend(databaseUrl, callback) {
    const server = await startDevServer({
        databaseUrl,
        clock: createOffsetClock(),
        logger: createLogger(process.env.LOG_LEVEL ?? 'error'),
    });
    let backend;
    try {
        backend = await startDemo(server, { bridgeTiming: BRIDGE_TIMING, timeScale: 0 });
        await callback(backend);
    } finally {
        await backend?.stop();
        await server.stop();
    }
}

export async function withDatabaseCopy(templateName, callback) {
    const databaseName = generateTestDatabaseName();
    const databaseUrl = await createEmptyDatabase(databaseName, templateName);
    try {
        await callback(databaseUrl);
    } finally {
        await dropDatabase(databaseName);
    }
}
