import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobSchema } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../startup.js';
import { getConnectionOptions } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `callback` with a connection of its own. An unreachable database becomes a one-line StartupError. */
export async function runWithClient(databaseUrl, callback) {
    const client = new pg.Client(getConnectionOptions(databaseUrl));
    try {
        await client.connect();
    } catch (error) {
        throw new StartupError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
                'Set DATABASE_URL in the environment or in server/.env.',
        );
    }
    try {
        return await callback(client);
    } finally {
        await client.end();
    }
}

/** Resolves to the names of the migrations that it applied. */
export function migrateDatabase(databaseUrl) {
    return runWithClient(databaseUrl, async (client) => {
        await migrateJobSchema({ connectionString: databaseUrl });
        const migrations = await runner({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            migrationsTable: 'migrations',
            advisoryLockMode: 'wait',
            singleTransaction: true,
            log: () => {},
        });
        return migrations.map((migration) => migration.name);
    });
}

export async function requireMigratedDatabase(databaseUrl) {
    const appliedNames = await runWithClient(databaseUrl, listAppliedMigrations);
    const names = (await readdir(MIGRATIONS_DIRECTORY)).map((fileName) => path.parse(fileName).name);
    const missingName = names.find((name) => !appliedNames.includes(name));
    if (missingName) {
        throw new StartupError(`The database lacks migration ${missingName}. Run "npm run migrate".`);
    }
}

async function listAppliedMigrations(client) {
    const { rows: tables } = await client.query("SELECT to_regclass('migrations') AS name");
    if (tables[0].name === null) {
        return [];
    }
    const { rows } = await client.query('SELECT name FROM migrations');
    return rows.map((row) => row.name);
}
