import { parseArgs } from 'node:util';
import { once } from 'lodash-es';
import { migrateDatabase, runWithClient } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint, StartupError } from '../src/startup.js';
import { systemClock } from '../src/time.js';
import { formatBanner } from './banner.js';
import { startControlServer } from './controls/controlServer.js';
import { createEmptyDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './databases.js';
import { isSeeded, seedDemo } from './demo/seedDemo.js';
import { startDemo } from './demo/startDemo.js';
import { startDevServer } from './devServer.js';
import { loadDevSettings } from './settings.js';

// Rooms warm and cool fast enough to watch.
const TIME_SCALE = 5;

/** Resolves to whether the database is new, and so needs seeding. */
async function prepareDatabase(databaseName, { reset }) {
    const databaseUrl = getDatabaseUrl(databaseName);
    const isKept =
        !reset && (await hasDatabase(databaseName)) && (await runWithClient(databaseUrl, isSeeded));
    if (!isKept) {
        await dropDatabase(databaseName);
        await createEmptyDatabase(databaseName);
    }
    await migrateDatabase(databaseUrl);
    return !isKept;
}

function explainPortConflict(error) {
    throw error.code === 'EADDRINUSE'
        ? new StartupError(`Port ${error.port} is in use. Stop the other process, or set DEV_API_PORT.`)
        : error;
}

await runEntryPoint(async () => {
    const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
    const settings = loadDevSettings();
    const isNewDatabase = await prepareDatabase(settings.databaseName, options);

    const server = await startDevServer({
        databaseUrl: getDatabaseUrl(settings.databaseName),
        host: '0.0.0.0',
        port: settings.apiPort,
        clock: systemClock,
        logger: createLogger(settings.logLevel),
        printsMessages: true,
    }).catch(explainPortConflict);
    const demo = await startDemo(server, { timeScale: TIME_SCALE });
    if (isNewDatabase) {
        console.log(`Creating the demo data in ${settings.databaseName}…`);
        await seedDemo(demo);
    }
    const controlServer = await startControlServer(demo, settings.controlPort).catch(explainPortConflict);

    // Ctrl-C arrives twice: from the terminal, and from the launcher. 'disconnect' means that the launcher is gone.
    const stop = once(async () => {
        await controlServer.stop();
        await demo.stop();
        await server.stop();
        process.exit(0);
    });
    ['SIGINT', 'SIGTERM', 'disconnect'].forEach((event) => process.on(event, stop));

    console.log(formatBanner(settings, await demo.getUnclaimedGateway()));
    process.send?.(settings);
});
