import { OFFLINE_TIMEOUT_MS } from '../gateways/connectivity.js';
import { MINUTE_MS } from '../time.js';

// A reading's values hold until the next reading. A bucket is a `bucket_start` in epoch milliseconds and the six
// totals that migrations/0080_usage.sql describes.

/** Every time zone's offset is a multiple of this, so no bucket straddles a local hour or day. */
export const BUCKET_MS = 15 * MINUTE_MS;

export const EMPTY_TOTALS = {
    observed_ms: 0,
    on_ms: 0,
    setpoint_ms: 0,
    setpoint_sum: 0,
    room_temp_ms: 0,
    room_temp_sum: 0,
};

export const TOTAL_NAMES = Object.keys(EMPTY_TOTALS);

export function getBucketStart(time) {
    return time - (time % BUCKET_MS);
}

/** True when two readings are too far apart to tell what the unit did between them. */
export function isGap(startTime, endTime) {
    return endTime - startTime > OFFLINE_TIMEOUT_MS;
}

/** Returns `totals` plus `durationMs` at the values of `reading`. Time with an unknown power state is not observed. */
export function addDuration(totals, { power, setpoint, room_temp }, durationMs) {
    const observedMs = power === null ? 0 : durationMs;
    const onMs = power ? durationMs : 0;
    const setpointMs = setpoint === null ? 0 : onMs;
    const roomTempMs = room_temp === null ? 0 : observedMs;
    return {
        observed_ms: totals.observed_ms + observedMs,
        on_ms: totals.on_ms + onMs,
        setpoint_ms: totals.setpoint_ms + setpointMs,
        setpoint_sum: totals.setpoint_sum + setpointMs * (setpoint ?? 0),
        room_temp_ms: totals.room_temp_ms + roomTempMs,
        room_temp_sum: totals.room_temp_sum + roomTempMs * (room_temp ?? 0),
    };
}

/** Returns the totals of a unit's open bucket once a reading at `observedAt` follows the state `previous`. */
export function advanceOpenBucket(previous, observedAt) {
    if (previous.observed_at === null) {
        return EMPTY_TOTALS;
    }
    const bucketStart = getBucketStart(observedAt);
    const totals = previous.observed_at >= bucketStart ? previous : EMPTY_TOTALS;
    const durationMs = isGap(previous.observed_at, observedAt)
        ? 0
        : observedAt - Math.max(previous.observed_at, bucketStart);
    return addDuration(totals, previous, durationMs);
}

/** Returns the bucket that a reading at `observedAt` closes, or undefined while it stays open. */
export function findClosedBucket(previous, observedAt) {
    const bucketStart = getBucketStart(previous.observed_at);
    const bucketEnd = bucketStart + BUCKET_MS;
    if (previous.observed_at === null || observedAt < bucketEnd) {
        return undefined;
    }
    const durationMs = isGap(previous.observed_at, observedAt) ? 0 : bucketEnd - previous.observed_at;
    return { bucket_start: bucketStart, ...addDuration(previous, previous, durationMs) };
}

/** Returns the usage from `reading.observed_at` to `endTime`, split into buckets. A gap has none. */
export function splitIntoBuckets(reading, endTime) {
    const buckets = [];
    if (endTime === null || isGap(reading.observed_at, endTime)) {
        return buckets;
    }
    for (let start = getBucketStart(reading.observed_at); start < endTime; start += BUCKET_MS) {
        const durationMs = Math.min(endTime, start + BUCKET_MS) - Math.max(reading.observed_at, start);
        buckets.push({ bucket_start: start, ...addDuration(EMPTY_TOTALS, reading, durationMs) });
    }
    return buckets;
}

export function negateBucket(bucket) {
    return { ...bucket, ...Object.fromEntries(TOTAL_NAMES.map((name) => [name, -bucket[name]])) };
}
