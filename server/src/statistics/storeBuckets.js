import sql, { join } from 'sql-template-tag';
import { ensurePartitions, getRetentionStart } from '../database/partitions.js';
import { HOUR_MS } from '../time.js';
import { TOTAL_NAMES } from './buckets.js';
import {
    HISTORY_TABLE,
    listTotals,
    SAMPLE_TABLE,
    selectOpenBuckets,
    TOTAL_COLUMNS,
    TOTAL_SUMS,
} from './usageTables.js';

const ADD_TOTALS = listTotals((name) => `${name} = stored.${name} + excluded.${name}`);

export const ADD_TO_MONTH = sql`
    ON CONFLICT (unit_id, month, site_id) DO UPDATE SET ${ADD_TOTALS},
        first_bucket_start = least(stored.first_bucket_start, excluded.first_bucket_start),
        last_bucket_start = greatest(stored.last_bucket_start, excluded.last_bucket_start)`;

/**
 * Adds buckets, each with `unit_id` and `site_id`, to the history and to every roll-up.
 *
 * Concurrent transactions share the rows of site_usage_days. They lock them in key order, so ingest calls this once in a
 * transaction, and as late as possible.
 */
export async function storeBuckets(transaction, allBuckets, currentTime) {
    const buckets = allBuckets.filter((bucket) => bucket.observed_ms !== 0);
    if (buckets.length === 0) {
        return;
    }
    const startTimes = buckets.map((bucket) => bucket.bucket_start);
    const historyStart = getRetentionStart(HISTORY_TABLE, currentTime.getTime());
    const sampleStart = getRetentionStart(SAMPLE_TABLE, currentTime.getTime());
    await ensurePartitions(
        transaction,
        HISTORY_TABLE,
        startTimes.filter((time) => time >= historyStart),
    );
    // The local hour of a bucket starts up to an hour before the bucket.
    await ensurePartitions(
        transaction,
        SAMPLE_TABLE,
        startTimes.filter((time) => time >= sampleStart).flatMap((time) => [time, time - HOUR_MS]),
    );

    const totalArrays = TOTAL_NAMES.map((name) => sql`${buckets.map((bucket) => bucket[name])}::float8[]`);
    await transaction.query(sql`
        WITH buckets AS (
            SELECT unit_id, org_id, site_id, bucket_start, ${TOTAL_COLUMNS},
                date_trunc('hour', bucket_start, timezone) AS hour, (bucket_start AT TIME ZONE timezone)::date AS day
            FROM unnest(
                ${buckets.map((bucket) => bucket.unit_id)}::uuid[], ${buckets.map((bucket) => bucket.site_id)}::uuid[],
                ${startTimes}::float8[], ${join(totalArrays)}
            ) AS batch (unit_id, site_id, start_time, ${TOTAL_COLUMNS})
            CROSS JOIN to_timestamp(start_time / 1000) AS bucket_start
            JOIN sites ON sites.id = site_id
        ), history AS (
            INSERT INTO unit_history AS stored (unit_id, org_id, bucket_start, ${TOTAL_COLUMNS})
            SELECT unit_id, org_id, bucket_start, ${TOTAL_SUMS} FROM buckets
            WHERE bucket_start >= ${new Date(historyStart)} GROUP BY 1, 2, 3
            ON CONFLICT (unit_id, bucket_start) DO UPDATE SET ${ADD_TOTALS}
        ), samples AS (
            INSERT INTO usage_samples AS stored (unit_id, org_id, site_id, hour, ${TOTAL_COLUMNS})
            SELECT unit_id, org_id, site_id, hour, ${TOTAL_SUMS} FROM buckets
            WHERE hour >= ${new Date(sampleStart)} GROUP BY 1, 2, 3, 4
            ON CONFLICT (unit_id, hour, site_id) DO UPDATE SET ${ADD_TOTALS}
        ), unit_days AS (
            INSERT INTO unit_usage_days AS stored (unit_id, org_id, site_id, day, ${TOTAL_COLUMNS})
            SELECT unit_id, org_id, site_id, day, ${TOTAL_SUMS} FROM buckets GROUP BY 1, 2, 3, 4
            ON CONFLICT (unit_id, day, site_id) DO UPDATE SET ${ADD_TOTALS}
        ), unit_months AS (
            INSERT INTO unit_usage_months AS stored (
                unit_id, org_id, site_id, month, first_bucket_start, last_bucket_start, ${TOTAL_COLUMNS}
            )
            SELECT unit_id, org_id, site_id, date_trunc('month', day), min(bucket_start), max(bucket_start),
                ${TOTAL_SUMS}
            FROM buckets GROUP BY 1, 2, 3, 4
            ${ADD_TO_MONTH}
        )
        INSERT INTO site_usage_days AS stored (site_id, day, org_id, ${TOTAL_COLUMNS})
        SELECT site_id, day, org_id, ${TOTAL_SUMS} FROM buckets GROUP BY 1, 2, 3 ORDER BY 1, 2
        ON CONFLICT (site_id, day) DO UPDATE SET ${ADD_TOTALS}`);
}

/**
 * Books the units' open buckets to their current site. Call it after `endGatewaySessions`, and before the units'
 * site_id changes.
 */
export async function closeOpenBuckets(transaction, unitIds, currentTime) {
    const buckets = await transaction.query(selectOpenBuckets(sql`units.id = ANY(${unitIds})`));
    await transaction.query(sql`
        UPDATE unit_states SET ${listTotals((name) => `${name} = 0`)} WHERE unit_id = ANY(${unitIds})`);
    await storeBuckets(
        transaction,
        buckets.map((bucket) => ({ ...bucket, bucket_start: bucket.bucket_start.getTime() })),
        currentTime,
    );
}
