import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase, generateTestDatabaseName } from '../../dev/databases.js';
import { migrateDatabase, runWithClient } from '../../src/database/migrations.js';
import { createApiClient } from '../support/apiClient.js';
import { PASSWORD } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

// Each release has a dump, made with `pg_dump --inserts --no-owner`, of one site with an hour of history.
const RELEASES = [{ version: '1.0.0', adminEmail: 'user-636540be@example.com' }];

async function restoreRelease(version) {
    const databaseName = generateTestDatabaseName();
    const databaseUrl = await createEmptyDatabase(databaseName);
    onTestFinished(() => dropDatabase(databaseName));
    const dump = gunzipSync(await readFile(new URL(`${version}.sql.gz`, import.meta.url))).toString();
    await runWithClient(databaseUrl, (client) => client.query(dump));
    return databaseUrl;
}

function readTables(databaseUrl) {
    return runWithClient(databaseUrl, async (client) => {
        const { rows: tables } = await client.query(
            "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
        );
        const rowsByTableName = {};
        for (const { tablename } of tables) {
            const { rows } = await client.query(`SELECT * FROM ${tablename} ORDER BY 1, 2`);
            rowsByTableName[tablename] = rows;
        }
        return rowsByTableName;
    });
}

test.each(RELEASES)('keeps every value that $version stored', async ({ version }) => {
    const databaseUrl = await restoreRelease(version);
    const expectedTables = await readTables(databaseUrl);

    await migrateDatabase(databaseUrl);

    expect(await readTables(databaseUrl)).toMatchObject(expectedTables);
});

test.each(RELEASES)('serves an account from $version its site', async ({ version, adminEmail }) => {
    const databaseUrl = await restoreRelease(version);
    await migrateDatabase(databaseUrl);
    const server = await startTestServer({ config: { databaseUrl } });
    onTestFinished(server.stop);

    const session = await createApiClient(server).post('/auth/signin', {
        email: adminEmail,
        password: PASSWORD,
    });
    const admin = createApiClient(server, { accessToken: session.body.access_token });
    const [site] = (await admin.get('/sites')).body.items;

    const paths = [`/sites/${site.id}`, `/sites/${site.id}/thresholds`, '/policies', '/alerts'];
    const responses = await Promise.all(paths.map((path) => admin.get(path)));
    expect(responses.map((response) => response.body)).toMatchObject([
        { units: [{ address: 'L1.100' }] },
        { items: [{ name: 'Too warm' }] },
        { items: [{ type: 'setpoint_limits' }] },
        { items: [{ code: 'U4' }] },
    ]);
});
