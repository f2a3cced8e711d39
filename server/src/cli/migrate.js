import { loadDatabaseUrl, readEnvironment } from '../config.js';
import { migrateDatabase } from '../database/migrations.js';
import { runEntryPoint } from '../startup.js';

await runEntryPoint(async () => {
    const appliedNames = await migrateDatabase(loadDatabaseUrl(readEnvironment()));
    console.log(
        appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}.` : 'The database is up to date.',
    );
});
