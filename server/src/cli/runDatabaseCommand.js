import { loadDatabaseUrl, readEnvironment } from '../config.js';
import { createDatabase } from '../database/database.js';
import { requireMigratedDatabase } from '../database/migrations.js';
import { createLogger } from '../logger.js';
import { runEntryPoint } from '../startup.js';

/** Runs an operator's command with a connection to the database in DATABASE_URL. */
export function runDatabaseCommand(command) {
    return runEntryPoint(async () => {
        const databaseUrl = loadDatabaseUrl(readEnvironment());
        await requireMigratedDatabase(databaseUrl);
        const database = createDatabase({ databaseUrl, logger: createLogger('error'), maxConnections: 1 });
        try {
            await command(database);
        } finally {
            await database.close();
        }
    });
}
