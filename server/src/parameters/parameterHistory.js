import { groupBy, maxBy, meanBy, minBy, range, round } from 'lodash-es';
import sql from 'sql-template-tag';
import { runExclusiveSweep } from '../database/exclusiveSweep.js';
import { ensurePartitions, maintainPartitions } from '../database/partitions.js';
import { matchFreshStates } from '../diagnostics/monitoredUnits.js';
import { BUCKET_MS, getBucketStart } from '../statistics/buckets.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

export const PARAMETER_HISTORY_TABLE = {
    name: 'parameter_history',
    partitionMs: DAY_MS,
    retentionMs: 7 * DAY_MS,
};

const SWEEP = { name: 'sampleParameters', periodMs: MINUTE_MS };
// Spreads a large fleet over the sweeps of one bucket.
const MAX_UNITS_PER_SWEEP = 20_000;
const FRACTION_DIGITS = 3;

const PERIODS = {
    day: { durationMs: DAY_MS, intervalMs: BUCKET_MS },
    week: { durationMs: 7 * DAY_MS, intervalMs: HOUR_MS },
};

/** Copies the current values of the units that have no sample in this bucket yet. Ingest takes no part in it. */
export function sampleParameters(runtime) {
    return runExclusiveSweep(runtime, SWEEP, async (transaction, currentTime) => {
        const bucketStart = new Date(getBucketStart(currentTime.getTime()));
        await ensurePartitions(transaction, PARAMETER_HISTORY_TABLE, [bucketStart.getTime()]);
        await transaction.query(sql`
            WITH due_units AS MATERIALIZED (
                SELECT unit_id, org_id FROM unit_states
                WHERE ${matchFreshStates(currentTime)} AND NOT EXISTS (
                    SELECT FROM parameter_history WHERE unit_id = unit_states.unit_id AND bucket_start = ${bucketStart}
                )
            )
            INSERT INTO parameter_history (unit_id, bucket_start, org_id, values_by_code)
            SELECT unit_id, ${bucketStart}::timestamptz, org_id, values_by_code
            FROM due_units
            JOIN LATERAL (
                SELECT jsonb_object_agg(code, value) AS values_by_code FROM parameters
                WHERE unit_id = due_units.unit_id AND value_type = 'number' AND value IS NOT NULL
            ) AS sample ON values_by_code IS NOT NULL
            LIMIT ${MAX_UNITS_PER_SWEEP}
            ON CONFLICT DO NOTHING`);
    });
}

export function maintainParameterHistory(runtime) {
    return maintainPartitions(runtime, PARAMETER_HISTORY_TABLE);
}

/** Resolves to the average of each interval of `period`, oldest first, and to the extremes of its samples. */
export async function getParameterHistory({ database, clock }, { unit_id, code }, period) {
    const { durationMs, intervalMs } = PERIODS[period];
    const getIntervalStart = (time) => time.getTime() - (time.getTime() % intervalMs);
    const lastStart = getIntervalStart(clock.getCurrentTime());
    const rows = await database.query(sql`
        SELECT bucket_start, values_by_code ->> ${code}::text AS value FROM parameter_history
        WHERE unit_id = ${unit_id} AND bucket_start >= ${new Date(lastStart - durationMs)}`);
    const samples = rows
        .map((row) => ({
            startTime: getIntervalStart(row.bucket_start),
            value: Number.parseFloat(row.value),
        }))
        .filter((sample) => Number.isFinite(sample.value));
    const samplesByStart = groupBy(samples, 'startTime');

    return {
        min: minBy(samples, 'value')?.value ?? null,
        max: maxBy(samples, 'value')?.value ?? null,
        average: getAverage(samples),
        points: range(lastStart - durationMs, lastStart + intervalMs, intervalMs).map((startTime) => ({
            time: new Date(startTime),
            value: getAverage(samplesByStart[startTime]),
        })),
    };
}

function getAverage(samples = []) {
    return samples.length > 0 ? round(meanBy(samples, 'value'), FRACTION_DIGITS) : null;
}
