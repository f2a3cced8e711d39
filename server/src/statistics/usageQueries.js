import sql, { empty } from 'sql-template-tag';
import { OFFLINE_TIMEOUT_MS } from '../gateways/connectivity.js';
import { addMilliseconds } from '../time.js';
import { BUCKET_INTERVAL, listTotals, selectOpenBuckets, TOTAL_COLUMNS, TOTAL_SUMS } from './usageTables.js';

// A filter is `{ site, unitId?, from, to }`, with inclusive dates in the site's time zone. Each query adds the open
// buckets in the same statement, so a bucket that closes meanwhile is counted once.

function matchUnit(column, unitId) {
    return unitId ? sql`AND ${column} = ${unitId}` : empty;
}

function selectOpenDays({ site, unitId }) {
    return sql`
        SELECT *, (bucket_start AT TIME ZONE ${site.timezone})::date AS day
        FROM (${selectOpenBuckets(sql`units.site_id = ${site.id} ${matchUnit(sql`units.id`, unitId)}`)}) AS buckets`;
}

/** Lists every day, week or month of the range, clipped to it. The totals of one without data are null. */
export function listPeriodTotals({ database }, filter, interval) {
    const { site, unitId, from, to } = filter;
    return database.query(sql`
        WITH totals AS (
            SELECT date_trunc(${interval}, day::timestamp) AS period_start, ${TOTAL_SUMS}
            FROM (
                SELECT day, ${TOTAL_COLUMNS} FROM ${unitId ? sql`unit_usage_days` : sql`site_usage_days`}
                WHERE site_id = ${site.id} ${matchUnit(sql`unit_id`, unitId)}
                UNION ALL
                SELECT day, ${TOTAL_COLUMNS} FROM (${selectOpenDays(filter)}) AS open_days
            ) AS days
            WHERE day BETWEEN ${from} AND ${to}
            GROUP BY 1
        ), periods AS (
            SELECT period_start, greatest(period_start::date, ${from}) AS first_day,
                least((period_start + step)::date - 1, ${to}) AS last_day
            FROM CAST(${`1 ${interval}`} AS interval) AS step,
                generate_series(date_trunc(${interval}, ${from}::timestamp), ${to}::timestamp, step) AS period_start
        )
        SELECT first_day AS "from", last_day AS "to", ${TOTAL_COLUMNS},
            date_part('epoch', first_day::timestamp AT TIME ZONE ${site.timezone}) * 1000 AS start_time,
            date_part('epoch', (last_day + 1)::timestamp AT TIME ZONE ${site.timezone}) * 1000 AS end_time
        FROM periods LEFT JOIN totals USING (period_start)
        ORDER BY period_start`);
}

/**
 * Lists each unit that ever had usage at the site, with its totals in the range, and the `start_time` and `end_time`
 * between which readings were expected from it. Whole months come from the monthly roll-up.
 */
export function listUnitTotals({ database, clock }, filter) {
    const { site, unitId, from, to } = filter;
    const currentTime = clock.getCurrentTime();
    const matchRows = sql`site_id = ${site.id} ${matchUnit(sql`unit_id`, unitId)}`;
    const wholeMonthsStart = sql`(date_trunc('month', (${from}::date - 1)::timestamp) + interval '1 month')::date`;
    const wholeMonthsEnd = sql`date_trunc('month', (${to}::date + 1)::timestamp)::date`;
    const selectDays = (firstDay, lastDay) => sql`
        SELECT unit_id, NULL, NULL, ${TOTAL_SUMS}, true FROM unit_usage_days
        WHERE ${matchRows} AND day BETWEEN ${firstDay} AND ${lastDay}
        GROUP BY unit_id`;

    return database.query(sql`
        WITH parts AS (
            SELECT unit_id, first_bucket_start, last_bucket_start, ${TOTAL_COLUMNS},
                month >= ${wholeMonthsStart} AND month < ${wholeMonthsEnd} AS is_in_range
            FROM unit_usage_months WHERE ${matchRows}
            UNION ALL
            ${selectDays(from, sql`least(${to}, ${wholeMonthsStart} - 1)`)}
            UNION ALL
            ${selectDays(sql`greatest(${wholeMonthsStart}, ${wholeMonthsEnd})`, to)}
            UNION ALL
            SELECT unit_id, bucket_start, bucket_start, ${TOTAL_COLUMNS}, day BETWEEN ${from} AND ${to}
            FROM (${selectOpenDays(filter)}) AS open_days
        ), totals AS (
            SELECT unit_id, min(first_bucket_start) AS first_bucket_start, max(last_bucket_start) AS last_bucket_start,
                ${listTotals((name) => `sum(${name}) FILTER (WHERE is_in_range) AS ${name}`)}
            FROM parts GROUP BY unit_id
        )
        SELECT units.id, coalesce(former.name, units.name) AS name, is_active,
            ${listTotals((name) => `totals.${name}`)},
            CASE WHEN units.site_id = ${site.id} THEN units.zone END AS zone,
            date_part('epoch', greatest(first_bucket_start, units.created_at)) * 1000 AS start_time,
            date_part('epoch', CASE
                WHEN NOT is_active THEN least(last_bucket_start + ${BUCKET_INTERVAL}, observed_at)
                WHEN observed_at >= ${addMilliseconds(currentTime, -OFFLINE_TIMEOUT_MS)} THEN observed_at
                ELSE ${currentTime}
            END) * 1000 AS end_time
        FROM totals
        JOIN units ON units.id = totals.unit_id
        LEFT JOIN former_unit_names AS former ON former.site_id = ${site.id} AND former.unit_id = units.id
        LEFT JOIN unit_states ON unit_states.unit_id = units.id
        CROSS JOIN LATERAL (SELECT units.site_id = ${site.id} AND gateway_id IS NOT NULL AS is_active) AS status
        ORDER BY totals.on_ms DESC NULLS LAST, lower(coalesce(former.name, units.name)), units.id`);
}

/** Lists one unit's hours that have data. */
export function listHourTotals({ database }, filter) {
    const { site, unitId, from, to } = filter;
    return database.query(sql`
        SELECT hour, ${TOTAL_SUMS}
        FROM (
            SELECT hour, ${TOTAL_COLUMNS} FROM usage_samples WHERE unit_id = ${unitId} AND site_id = ${site.id}
            UNION ALL
            SELECT date_trunc('hour', bucket_start, ${site.timezone}), ${TOTAL_COLUMNS}
            FROM (${selectOpenDays(filter)}) AS open_days
        ) AS hours
        WHERE hour >= ${from}::timestamp AT TIME ZONE ${site.timezone}
            AND hour < (${to}::date + 1)::timestamp AT TIME ZONE ${site.timezone}
        GROUP BY hour
        ORDER BY hour`);
}

/** Lists one unit's buckets that have data, from `startTime` on. */
export function listBucketTotals({ database }, unitId, startTime) {
    return database.query(sql`
        SELECT bucket_start, ${TOTAL_SUMS}
        FROM (
            SELECT bucket_start, ${TOTAL_COLUMNS} FROM unit_history WHERE unit_id = ${unitId}
            UNION ALL
            SELECT bucket_start, ${TOTAL_COLUMNS} FROM (${selectOpenBuckets(sql`units.id = ${unitId}`)}) AS open_buckets
        ) AS buckets
        WHERE bucket_start >= ${startTime}
        GROUP BY bucket_start`);
}
