import { dropWhile, keyBy, range, round } from 'lodash-es';
import sql, { empty } from 'sql-template-tag';
import { BUCKET_MS, getBucketStart } from '../statistics/buckets.js';
import { HISTORY_TABLE } from '../statistics/usageTables.js';
import { HOUR_MS } from '../time.js';

const EVIDENCE_MS = 4 * HOUR_MS;

/** The start of the history that an alert shows. It also covers the longest suppression of the setpoint rule. */
export function getEvidenceStart(currentTime) {
    return new Date(getBucketStart(currentTime.getTime() - EVIDENCE_MS));
}

/**
 * Returns an SQL expression for the latest closed buckets of `units.id`, as JSON in the form of setpointRule.js.
 * `setpoint` is null in a bucket in which the unit did not run.
 */
export function selectBuckets({ startTime, isRunningOnly, limit = HISTORY_TABLE.retentionMs / BUCKET_MS }) {
    return sql`(
        SELECT coalesce(json_agg(buckets ORDER BY bucket_start), '[]') FROM (
            SELECT date_part('epoch', bucket_start) * 1000 AS bucket_start, room_temp_sum / room_temp_ms AS room_temp,
                setpoint_sum / nullif(setpoint_ms, 0) AS setpoint
            FROM unit_history AS history
            WHERE history.unit_id = units.id AND history.room_temp_ms > 0
                ${startTime ? sql`AND bucket_start >= ${startTime}` : empty}
                ${isRunningOnly ? sql`AND history.setpoint_ms > 0` : empty}
            ORDER BY history.bucket_start DESC LIMIT ${limit}
        ) AS buckets
    )`;
}

/** Returns one point for each bucket up to the current reading, which is the last. One without data has nulls. */
export function createEvidencePoints({ buckets, room_temp, setpoint }, currentTime) {
    const bucketsByStart = keyBy(buckets, 'bucket_start');
    const roundTemperature = (value) => (Number.isFinite(value) ? round(value, 1) : null);
    const pastPoints = range(
        getEvidenceStart(currentTime).getTime(),
        getBucketStart(currentTime.getTime()),
        BUCKET_MS,
    ).map((startTime) => ({
        time: new Date(startTime),
        room_temp: roundTemperature(bucketsByStart[startTime]?.room_temp),
        setpoint: roundTemperature(bucketsByStart[startTime]?.setpoint),
    }));
    return [
        ...dropWhile(pastPoints, (point) => point.room_temp === null),
        { time: currentTime, room_temp, setpoint },
    ];
}
