import sql from 'sql-template-tag';
import { expect, vi } from 'vitest';

/** Waits for the oldest message to `address`, and removes it from the mail server's messages. */
export function takeMail(server, address) {
    const { messages } = server.mailServer;
    return vi.waitFor(
        () => {
            const index = messages.findIndex((message) => message.to === address);
            if (index === -1) {
                throw new Error(`no message to ${address}`);
            }
            return messages.splice(index, 1)[0];
        },
        { timeout: 10_000, interval: 10 },
    );
}

/** Waits until every job that is due has run, so that a test can assert that nothing was sent. */
export async function waitForJobs(server) {
    const listDueJobs = () =>
        server.database.query(sql`
            SELECT id FROM graphile_worker.jobs WHERE run_at <= now() AND attempts < max_attempts`);
    await expect.poll(listDueJobs).toEqual([]);
}

/** Makes delayed and failed jobs due, then waits for them. */
export async function runPendingJobs(server) {
    await waitForJobs(server);
    await server.database.query(sql`
        SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`);
    await server.database.query(sql`NOTIFY "jobs:insert"`);
    await waitForJobs(server);
}
