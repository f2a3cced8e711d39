import { randomBytes } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { dropDatabase } from '../../dev/databases.js';
import { getCredentials } from '../../dev/demo/accounts.js';
import { startProcess } from '../support/childProcess.js';
import { findFreePort } from '../support/ports.js';

vi.setConfig({ testTimeout: 120_000 });

// Seeding takes seconds, so the tests share one database.
const DATABASE_NAME = `plenum_dev_test_${randomBytes(6).toString('hex')}`;

afterAll(() => dropDatabase(DATABASE_NAME));

async function startDevEntry(args = []) {
    const [apiPort, controlPort] = await Promise.all([findFreePort(), findFreePort()]);
    const environment = {
        DEV_API_PORT: apiPort,
        DEV_CONTROL_PORT: controlPort,
        DEV_DATABASE_NAME: DATABASE_NAME,
    };
    const { child, exit, waitForOutput } = startProcess(
        process.execPath,
        ['dev/main.js', ...args],
        environment,
    );
    const [, serial, claim_code] = await waitForOutput(/serial (\w+), claim code (\d{6})/);

    function stop() {
        child.kill('SIGINT');
        return exit;
    }

    return {
        admin: createApiClient({ url: `http://127.0.0.1:${apiPort}` }, getCredentials('admin')),
        unclaimedGateway: { serial, claim_code },
        runControl: (...controlArgs) =>
            startProcess(process.execPath, ['dev/controls/cli.js', ...controlArgs], environment).exit,
        stop,
    };
}

async function listSiteNames({ admin }) {
    const { items } = await admin.get('/sites');
    return items.map((site) => site.name);
}

test('a gateway claimed before a restart is still running after it, and another is offered', async () => {
    const firstRun = await startDevEntry();
    const site = await firstRun.admin.post('/sites', { name: 'Depot', timezone: 'Europe/Berlin' });
    await firstRun.admin.post('/gateways/claim', { ...firstRun.unclaimedGateway, site_id: site.id });
    await firstRun.stop();

    const { admin, unclaimedGateway } = await startDevEntry();

    await expect.poll(async () => (await admin.get(`/sites/${site.id}`)).units[0]?.online).toBe(true);
    expect(unclaimedGateway.serial).not.toBe(firstRun.unclaimedGateway.serial);
});

test('a fault control changes the named unit', async () => {
    const { admin, runControl } = await startDevEntry();

    await runControl('fault', ' boardroom', 'e5');

    await expect
        .poll(async () => (await admin.get('/units', { search: 'Boardroom' })).items[0].error_code)
        .toBe('E5');
});

test('--reset restores the demo data', async () => {
    const firstRun = await startDevEntry();
    await firstRun.admin.post('/sites', { name: 'Annex', timezone: 'Europe/Berlin' });
    await firstRun.stop();

    const secondRun = await startDevEntry(['--reset']);

    expect(await listSiteNames(secondRun)).toEqual(['Central Library', 'Harbour Hotel', 'Riverside Offices']);
});

test('refuses a database name outside its own prefix', async () => {
    const { exit } = startProcess(process.execPath, ['dev/main.js'], {
        DEV_DATABASE_NAME: 'plenum_test_other',
    });

    expect(await exit).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^DEV_DATABASE_NAME is invalid/),
    });
});

test("the demo's audit trail opens on operations, not on its own set-up", async () => {
    const { admin } = await startDevEntry(['--reset']);

    const { items } = await admin.get('/audit?limit=20');

    expect(items.filter(({ action }) => action.endsWith('.create'))).toEqual([]);
});
