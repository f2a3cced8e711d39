import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase, generateTestDatabaseName } from '../../dev/databases.js';
import { HOUR_MS } from '../../src/time.js';
import { createApiClient } from '../support/apiClient.js';
import { startProcess } from '../support/childProcess.js';
import { createSiteFixture } from '../support/fixtures.js';
import { openCommand } from '../support/gateways.js';
import { createPolicy } from '../support/policyFixtures.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { setUpTestServer } from '../support/testServer.js';
import { reportForMinutes } from '../support/usage.js';
import { setUpDeployment } from './deployment.js';

const deployment = setUpDeployment();
// The source runs on a manual clock, so that it can gather an hour of usage at once.
const sourceServer = setUpTestServer();

/** The tool comes from PATH, and must be no older than the PostgreSQL server. */
async function runPostgresTool(name, args) {
    expect(await startProcess(name, args).exit).toMatchObject({ exitCode: 0, stderr: '' });
}

/** Uses the commands of docs/deployment.md, and resolves to the copy's URL. */
async function dumpAndRestore(sourceUrl) {
    const dumpFile = path.join(createTemporaryDirectory(), 'plenum.dump');
    const databaseName = generateTestDatabaseName();
    const databaseUrl = await createEmptyDatabase(databaseName);
    onTestFinished(() => dropDatabase(databaseName));

    await runPostgresTool('pg_dump', ['--format=custom', `--file=${dumpFile}`, sourceUrl]);
    await runPostgresTool('pg_restore', [
        '--no-owner',
        '--single-transaction',
        `--dbname=${databaseUrl}`,
        dumpFile,
    ]);
    return databaseUrl;
}

async function createSiteWithHistory() {
    sourceServer.clock.setTime(Date.now() - HOUR_MS);
    const { admin, site, unit, bridge } = await createSiteFixture(sourceServer);
    await createPolicy(admin, site);
    await reportForMinutes(sourceServer, bridge, 60, [{ error_code: 'U4' }]);
    await openCommand(admin, unit);
    await bridge.sendResult(await bridge.takeCommand());
    return { admin, site, unit };
}

/** Leaves out `revision`, which is the time of the query. */
function readRoutes(member, paths) {
    const parseBody = ({ text }) =>
        JSON.parse(text, (key, value) => (key === 'revision' ? undefined : value));
    return Promise.all(paths.map((routePath) => member.get(routePath).expect(200).then(parseBody)));
}

test('serves the same data from a pg_dump restored into an empty database', async () => {
    const { admin, site, unit } = await createSiteWithHistory();
    const paths = [
        '/users',
        '/audit',
        '/alerts?state=cleared',
        `/sites/${site.id}`,
        `/policies?site_id=${site.id}`,
        `/usage/samples?unit_id=${unit.id}&from=${new Date(Date.now() - 24 * HOUR_MS).toISOString().slice(0, 10)}`,
    ];
    const expectedBodies = await readRoutes(admin, paths);

    const restoredUrl = await dumpAndRestore(sourceServer.config.databaseUrl);

    const restoredServer = await deployment.startServer({ DATABASE_URL: restoredUrl });
    onTestFinished(restoredServer.kill);
    expect(await readRoutes(createApiClient(restoredServer, admin), paths)).toEqual(expectedBodies);
});
