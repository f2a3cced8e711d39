import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('commits both of two transactions that deadlock', async () => {
    const heldKeys = new Set();

    function lockInOrder(firstKey, secondKey) {
        return server.database.runTransaction(async (transaction) => {
            await transaction.query(sql`SELECT pg_advisory_xact_lock(${firstKey})`);
            heldKeys.add(firstKey);
            await expect.poll(() => heldKeys.has(secondKey)).toBe(true);
            await transaction.query(sql`SELECT pg_advisory_xact_lock(${secondKey})`);
            return 'committed';
        });
    }

    expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual(['committed', 'committed']);
});
