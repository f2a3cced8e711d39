import { BUCKET_MS, getBucketStart } from '../statistics/buckets.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';

// The rule behind "Not reaching setpoint". Times are epoch milliseconds, and temperatures are in °C.
// `state` is the `{ mode, setpoint, room_temp, observed_at, control_changed_at }` of a unit that is on.
// `buckets` are the closed `{ bucket_start, room_temp, setpoint }` averages in which it ran, oldest first.

export const COOLING_MODES = ['cool', 'dry', 'auto'];
export const HEATING_MODES = ['heat', 'auto'];

export const FAULT_DEVIATION = 2;
export const RECOVERED_DEVIATION = 1;
export const FAULT_WINDOW_MS = HOUR_MS;
const MIN_PROGRESS = 0.5;

// ASHRAE Guideline 36, time suppression after a setpoint change.
const SUPPRESSION_MS_PER_KELVIN = 18 * MINUTE_MS;
const MAX_SUPPRESSION_MS = 120 * MINUTE_MS;

// More than the weather moves a room in an hour.
const MIN_RECOVERY_PROGRESS = 2;
export const RECOVERY_BUCKET_COUNT = (24 * HOUR_MS) / BUCKET_MS;
// Leaves room for a pull-down at the start of each day.
const MIN_RECOVERED_FRACTION = 0.85;

/** How far `roomTemperature` is on the side of `setpoint` that `mode` works against. Zero or less is satisfied. */
function getDeviation(mode, setpoint, roomTemperature) {
    return Math.max(
        COOLING_MODES.includes(mode) ? roomTemperature - setpoint : -Infinity,
        HEATING_MODES.includes(mode) ? setpoint - roomTemperature : -Infinity,
    );
}

/** The start of the latest bucket whose midpoint is at least FAULT_WINDOW_MS old. */
function getWindowStart(state) {
    return getBucketStart(state.observed_at - FAULT_WINDOW_MS - BUCKET_MS / 2);
}

/** Measures each bucket against the current setpoint, so that a changed setpoint never counts as progress. */
function listDeviations(state, buckets, startTime) {
    return buckets
        .filter((bucket) => bucket.bucket_start >= startTime)
        .map((bucket) => getDeviation(state.mode, state.setpoint, bucket.room_temp));
}

function isSuppressed(state, buckets) {
    const [initialDeviation = 0] = listDeviations(state, buckets, getBucketStart(state.control_changed_at));
    const suppressionMs = Math.min(initialDeviation * SUPPRESSION_MS_PER_KELVIN, MAX_SUPPRESSION_MS);
    return state.observed_at - state.control_changed_at < Math.max(suppressionMs, FAULT_WINDOW_MS);
}

/** True when the room has been more than FAULT_DEVIATION off for the whole window, without progress. */
export function isMissingSetpoint(state, buckets) {
    const windowStart = getWindowStart(state);
    const deviation = getDeviation(state.mode, state.setpoint, state.room_temp);
    const pastDeviations = listDeviations(state, buckets, windowStart);
    const isWindowComplete =
        pastDeviations.length >= (getBucketStart(state.observed_at) - windowStart) / BUCKET_MS;
    return (
        isWindowComplete &&
        Math.min(deviation, ...pastDeviations) > FAULT_DEVIATION &&
        Math.max(...pastDeviations) - deviation < MIN_PROGRESS &&
        !isSuppressed(state, buckets)
    );
}

/**
 * True when the unit has shown that it works: it has pulled the room to the setpoint, or held it there for its last
 * 24 running hours. Being at the setpoint is not enough, because a mild morning does that for a broken unit too.
 */
export function hasRecovered(state, buckets) {
    const deviation = getDeviation(state.mode, state.setpoint, state.room_temp);
    if (deviation > RECOVERED_DEVIATION) {
        return false;
    }
    const progress = Math.max(...listDeviations(state, buckets, getWindowStart(state))) - deviation;
    const heldBuckets = buckets
        .slice(-RECOVERY_BUCKET_COUNT)
        .filter((bucket) => getDeviation(state.mode, bucket.setpoint, bucket.room_temp) <= FAULT_DEVIATION);
    return (
        progress >= MIN_RECOVERY_PROGRESS ||
        heldBuckets.length >= RECOVERY_BUCKET_COUNT * MIN_RECOVERED_FRACTION
    );
}
