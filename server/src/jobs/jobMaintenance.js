import sql from 'sql-template-tag';

// graphile-worker stamps jobs with PostgreSQL's clock, so these sweeps compare with now().

/** Releases the jobs of a process that was killed. graphile-worker itself would wait four hours. */
export async function unlockAbandonedJobs({ database }) {
    await database.query(sql`
        SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
        FROM graphile_worker.jobs
        WHERE locked_at < now() - interval '2 minutes'
        HAVING count(*) > 0`);
}

/** Jobs that used all their attempts stay for a week, for diagnosis. */
export async function deleteFailedJobs({ database }) {
    await database.query(sql`
        SELECT graphile_worker.complete_jobs(ARRAY(
            SELECT id FROM graphile_worker.jobs
            WHERE attempts >= max_attempts AND updated_at < now() - interval '7 days'
        ))`);
}
