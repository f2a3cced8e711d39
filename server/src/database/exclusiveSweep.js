import sql from 'sql-template-tag';

/**
 * Runs `callback(transaction, currentTime)` at most once in each period of `periodMs`, and in one process at a time.
 * A failed run is rolled back with its claim, so the next call repeats it.
 */
export function runExclusiveSweep({ database, clock }, { name, periodMs }, callback) {
    const currentTime = clock.getCurrentTime();
    return database.runTransaction(async (transaction) => {
        const claim = await transaction.queryOne(sql`
            INSERT INTO sweep_runs (name, period_index)
            SELECT ${name}::text, ${Math.floor(currentTime.getTime() / periodMs)}::bigint
            WHERE pg_try_advisory_xact_lock(hashtext(${name}))
            ON CONFLICT (name) DO UPDATE SET period_index = excluded.period_index
            WHERE sweep_runs.period_index <> excluded.period_index
            RETURNING name`);
        if (claim) {
            await callback(transaction, currentTime);
        }
    });
}
