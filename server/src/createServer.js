import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createAvailabilityMonitor } from './alerts/availability.js';
import { createChangeBus } from './database/changeBus.js';
import { createDatabase } from './database/database.js';
import { requireMigratedDatabase } from './database/migrations.js';
import { createGatewayEndpoint } from './gateways/gatewayEndpoint.js';
import { loadApiDocument } from './http/apiDocument.js';
import { createApp } from './http/createApp.js';
import { createExportDatabase } from './http/exportLimits.js';
import { createRateLimiters } from './http/rateLimits.js';
import { createUpgradeHandler } from './http/upgrade.js';
import { createIngestQueue, INGEST_WRITER_COUNT } from './ingest/ingestQueue.js';
import { createJobWorker } from './jobs/jobWorker.js';
import { TASKS } from './jobs/tasks.js';
import { createLiveEndpoint } from './live/liveEndpoint.js';
import {
    instrumentChangeBus,
    instrumentEndpoints,
    instrumentIngestQueue,
    instrumentPools,
} from './metrics/instrumentation.js';
import { createMetrics } from './metrics/metrics.js';
import { startMetricsServer } from './metrics/metricsServer.js';
import { createSweepScheduler } from './sweeps.js';

const REQUEST_CONNECTION_COUNT = 16;
const SESSION_CONNECTION_COUNT = 3;
const DEFAULT_SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Assembles a server from the services that an entry point hands in. Nothing connects until `start`.
 *
 * The `runtime` that every feature receives is those services plus `database`, `metrics`, `rateLimiters`,
 * `activeExports`, `exportDatabase` and `availabilityMonitor`. A request's `context` is the runtime plus `user`,
 * `sessionId` and `member`.
 */
export async function createServer(services) {
    const { config, logger } = services;
    const apiDocument = await loadApiDocument();

    const metrics = createMetrics();
    const connectionOptions = {
        databaseUrl: config.databaseUrl,
        timeoutMs: config.databaseTimeoutMs,
        logger,
    };
    const changeBus = createChangeBus(connectionOptions);
    const databaseOptions = { ...connectionOptions, publishChange: changeBus.publish };
    const database = createDatabase({ ...databaseOptions, maxConnections: REQUEST_CONNECTION_COUNT });
    // Ingest and the opening of gateway sessions have their own pools, so that neither a burst of reports nor a whole
    // fleet reconnecting can starve requests and commands.
    const sessionDatabase = createDatabase({ ...databaseOptions, maxConnections: SESSION_CONNECTION_COUNT });
    const ingestDatabase = createDatabase({ ...databaseOptions, maxConnections: INGEST_WRITER_COUNT });

    const runtime = {
        ...services,
        database,
        metrics,
        rateLimiters: createRateLimiters(database),
        activeExports: new Set(),
        exportDatabase: createExportDatabase(database),
        availabilityMonitor: createAvailabilityMonitor({ ...services, database }),
    };
    const ingestQueue = instrumentIngestQueue(
        metrics,
        createIngestQueue({ ...runtime, database: ingestDatabase }),
    );
    const sweepScheduler = createSweepScheduler(runtime);
    const jobWorker = createJobWorker(runtime, TASKS);
    const endpoints = {
        '/gateway': createGatewayEndpoint(runtime, { changeBus, ingestQueue, sessionDatabase }),
        '/live': createLiveEndpoint(runtime, { changeBus, apiDocument }),
    };
    instrumentChangeBus(metrics, changeBus);
    instrumentEndpoints(metrics, endpoints);
    instrumentPools(metrics, { requests: database, sessions: sessionDatabase, ingest: ingestDatabase });
    let metricsServer;

    const app = createApp(runtime, apiDocument);
    const httpServer = config.tls ? https.createServer(config.tls, app) : http.createServer(app);
    httpServer.on('upgrade', createUpgradeHandler(runtime, endpoints));

    /** Resolves to the port that the server listens on. */
    async function start() {
        await requireMigratedDatabase(config.databaseUrl);
        await changeBus.start();
        metricsServer = config.metricsAddress && (await startMetricsServer(metrics, config.metricsAddress));
        await once(httpServer.listen({ host: config.host, port: config.port, backlog: 4096 }), 'listening');
        Object.values(endpoints).forEach((endpoint) => endpoint.start());
        await runtime.availabilityMonitor.recordHeartbeat();
        sweepScheduler.start();
        jobWorker.start();

        const { port } = httpServer.address();
        logger.info({ host: config.host, port }, 'server started');
        return port;
    }

    /** Refuses new work, lets the requests and writes in progress finish, then disconnects. */
    async function stop() {
        await Promise.all([
            closeHttpServer(httpServer, config.shutdownTimeoutMs ?? DEFAULT_SHUTDOWN_TIMEOUT_MS),
            ...Object.values(endpoints).map((endpoint) => endpoint.stop()),
            sweepScheduler.stop(),
            jobWorker.stop(),
            metricsServer?.stop(),
        ]);
        await Promise.all([database.close(), sessionDatabase.close(), ingestDatabase.close()]);
        await changeBus.stop();
        logger.info('server stopped');
    }

    return { runtime, start, stop, runSweeps: sweepScheduler.runAll };
}

/** `close` alone waits for ever for a peer that has connected and sends no request. */
async function closeHttpServer(httpServer, timeoutMs) {
    const timer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
    await once(httpServer.close(), 'close');
    clearTimeout(timer);
}
