import { loadDatabaseUrl, readEnvironment } from '../config.js';
import { createChangeBus } from '../database/changeBus.js';
import { createDatabase } from '../database/database.js';
import { requireMigratedDatabase } from '../database/migrations.js';
import { createLogger } from '../logger.js';
import { runEntryPoint } from '../startup.js';

/** Runs an operator's command with a connection to the database in DATABASE_URL. Running servers hear of its changes. */
export function runDatabaseCommand(command) {
    return runEntryPoint(async () => {
        const databaseUrl = loadDatabaseUrl(readEnvironment());
        await requireMigratedDatabase(databaseUrl);
        const logger = createLogger('error');
        const changeBus = createChangeBus({ databaseUrl, logger });
        const database = createDatabase({
            databaseUrl,
            logger,
            maxConnections: 1,
            publishChange: changeBus.publish,
        });
        await changeBus.start();
        try {
            await command(database);
        } finally {
            await changeBus.stop();
            await database.close();
        }
    });
}
