import sql from 'sql-template-tag';

// With graphile-worker's exponential backoff, the last attempt comes about 16 hours after the first.
const MAX_ATTEMPT_COUNT = 12;

/**
 * Enqueues one job per payload, visible to workers when `transaction` commits. A payload holds ids only, never an
 * address, a name or a code: the task reads those when it runs.
 * @param {string} taskName A key of `TASKS`.
 * @param {{ delayMs?: number }} [options] The delay runs on PostgreSQL's clock, not the injected one.
 */
export async function enqueueJobs(transaction, taskName, payloads, { delayMs = 0 } = {}) {
    if (payloads.length === 0) {
        return;
    }
    await transaction.query(sql`
        SELECT count(graphile_worker.add_job(
            ${taskName}, payload,
            run_at => now() + ${delayMs} * interval '1 millisecond', max_attempts => ${MAX_ATTEMPT_COUNT}
        ))
        FROM json_array_elements(${JSON.stringify(payloads)}) AS payload`);
}
