import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readEnvironment } from '../src/config.js';
import { runWithClient } from '../src/database/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

// Development and tests use DATABASE_URL only to create and drop databases of their own on that PostgreSQL server.
function getAdminDatabaseUrl() {
    return readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

async function runAdminQuery(text, values) {
    const { rows } = await runWithClient(getAdminDatabaseUrl(), (client) => client.query(text, values));
    return rows;
}

export function generateTestDatabaseName() {
    return `plenum_test_${randomBytes(6).toString('hex')}`;
}

export function getDatabaseUrl(databaseName) {
    const url = new URL(getAdminDatabaseUrl());
    url.pathname = `/${databaseName}`;
    return url.href;
}

export async function hasDatabase(databaseName) {
    const rows = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    return rows.length > 0;
}

/** Resolves to the new database's URL. */
export async function createEmptyDatabase(databaseName, templateName = 'template0') {
    await runAdminQuery(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
    );
    return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName) {
    await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
