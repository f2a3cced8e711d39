import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { REPORT_WRITER_COUNT } from '../../src/ingest/ingestQueue.js';
import { getCommand } from '../support/commands.js';
import { createClaimedGateway, createSiteFixture } from '../support/fixtures.js';
import { openCommand } from '../support/gateways.js';
import { waitForBlockedStatements } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test("stores a command's result while every writer of reports is blocked", async () => {
    const { admin, site, unit, bridge } = await createSiteFixture(server);
    await openCommand(admin, unit);
    const command = await bridge.takeCommand();
    const reports = [];

    await server.database.runTransaction(async (transaction) => {
        while (reports.length < REPORT_WRITER_COUNT) {
            const other = await createClaimedGateway(server, admin, site);
            await transaction.query(sql`SELECT FROM gateways WHERE id = ${other.gateway.id} FOR UPDATE`);
            reports.push(other.bridge.sendReport([{}]));
            await waitForBlockedStatements(server, reports.length);
        }
        await bridge.sendResult(command);
    });
    await Promise.all(reports);

    expect(await getCommand(admin, command)).toMatchObject({ state: 'applied' });
});
