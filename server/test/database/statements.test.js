import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { formatTimestamp } from '../../src/database/statements.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

// An `options` parameter in DATABASE_URL replaces the connection's settings, its time zone included.
test("formats a timestamp in UTC whatever the connection's time zone", async () => {
    const time = '2026-03-02T09:00:00.123Z';

    const row = await server.database.runTransaction(async (transaction) => {
        await transaction.query(sql`SET LOCAL TimeZone = 'Asia/Kolkata'`);
        return transaction.queryOne(sql`SELECT ${formatTimestamp(sql`${time}::timestamptz`)} AS time`);
    });

    expect(row).toEqual({ time });
});
