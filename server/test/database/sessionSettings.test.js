import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { createTestDatabase } from '../support/testDatabase.js';

test("keeps its sessions in UTC when the database's URL has options of its own", async () => {
    const { databaseUrl, drop } = await createTestDatabase();
    onTestFinished(drop);
    const url = new URL(databaseUrl);
    url.searchParams.set('options', '-c TimeZone=Asia/Kolkata');
    const database = createDatabase({
        databaseUrl: url.href,
        logger: createLogger('error'),
        maxConnections: 1,
    });
    onTestFinished(database.close);

    expect(await database.queryOne(sql`SHOW TimeZone`)).toEqual({ TimeZone: 'UTC' });
});
