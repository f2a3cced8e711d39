import sql from 'sql-template-tag';
import { expect } from 'vitest';

/** Waits until `expectedCount` statements in the test's database are waiting for a lock. */
export async function waitForBlockedStatements({ database }, expectedCount) {
    const listBlockedStatements = () =>
        database.query(sql`
            SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    await expect.poll(listBlockedStatements).toHaveLength(expectedCount);
}

/**
 * Holds the locks of `statement` while `requests` start one by one, each once the one before it is blocked.
 * Then it commits, and resolves to their responses.
 */
export async function sendBehindLock(server, statement, requests) {
    const responses = [];
    await server.database.runTransaction(async (transaction) => {
        await transaction.query(statement);
        for (const request of requests) {
            // A supertest request starts when it is first awaited.
            responses.push(Promise.resolve(request));
            await waitForBlockedStatements(server, responses.length);
        }
    });
    return Promise.all(responses);
}
