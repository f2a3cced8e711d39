import sql from 'sql-template-tag';
import { ADD_TO_MONTH } from '../src/statistics/storeBuckets.js';
import { TOTAL_COLUMNS, TOTAL_SUMS } from '../src/statistics/usageTables.js';

/**
 * Fills the daily and monthly roll-ups, without the history and samples that ingest would also write. Each of `days`
 * is a row of unit_usage_days. Call it before any bucket of those days has been stored.
 */
export async function insertUsageDays(database, days) {
    await database.query(sql`
        WITH days AS (
            INSERT INTO unit_usage_days
            SELECT * FROM json_populate_recordset(NULL::unit_usage_days, ${JSON.stringify(days)})
            RETURNING *
        ), site_days AS (
            INSERT INTO site_usage_days (site_id, org_id, day, ${TOTAL_COLUMNS})
            SELECT site_id, org_id, day, ${TOTAL_SUMS} FROM days GROUP BY 1, 2, 3
        )
        INSERT INTO unit_usage_months AS stored (
            unit_id, org_id, site_id, month, first_bucket_start, last_bucket_start, ${TOTAL_COLUMNS}
        )
        SELECT unit_id, days.org_id, site_id, date_trunc('month', day),
            min(day)::timestamp AT TIME ZONE min(timezone), max(day)::timestamp AT TIME ZONE min(timezone), ${TOTAL_SUMS}
        FROM days JOIN sites ON sites.id = site_id
        GROUP BY 1, 2, 3, 4
        ${ADD_TO_MONTH}`);
}
