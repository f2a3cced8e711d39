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
const FAULT_BUCKET_COUNT = FAULT_WINDOW_MS / BUCKET_MS;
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

/** Measures each bucket against the setpoint that it had. */
function listPastDeviations(mode, buckets) {
    return buckets.map((bucket) => getDeviation(mode, bucket.setpoint, bucket.room_temp));
}

/** True when consecutive `buckets` stay past FAULT_DEVIATION for FAULT_WINDOW_MS, without progress. */
function includesFaultWindow(mode, buckets) {
    const deviations = listPastDeviations(mode, buckets);
    return deviations.some((deviation, index) => {
        const window = deviations.slice(index, index + FAULT_BUCKET_COUNT);
        return (
            window.length === FAULT_BUCKET_COUNT &&
            Math.min(...window) > FAULT_DEVIATION &&
            deviation - window.at(-1) < MIN_PROGRESS
        );
    });
}

/** In auto mode only the direction that failed counts: a room that warms up says nothing about cooling. */
function hasReachedSetpoint(state, buckets) {
    const faultMode =
        state.mode === 'auto' && ['cool', 'heat'].find((mode) => includesFaultWindow(mode, buckets));
    const mode = faultMode || state.mode;
    const pastDeviations = listDeviations({ ...state, mode }, buckets, getWindowStart(state));
    const progress = Math.max(...pastDeviations) - getDeviation(mode, state.setpoint, state.room_temp);
    return progress >= MIN_RECOVERY_PROGRESS;
}

/** The window that raised the alert is a fault window, so the hours before a failure never count as its recovery. */
function hasHeldSetpoint({ mode }, buckets) {
    const heldCount = listPastDeviations(mode, buckets).filter(
        (deviation) => deviation <= RECOVERED_DEVIATION,
    ).length;
    return heldCount >= RECOVERY_BUCKET_COUNT * MIN_RECOVERED_FRACTION && !includesFaultWindow(mode, buckets);
}

/**
 * True when the unit has shown that it works: it has pulled the room to the setpoint, or held it there for its last
 * RECOVERY_BUCKET_COUNT `buckets`. Being at the setpoint is not enough: a mild morning does that for a broken unit too.
 */
export function hasRecovered(state, buckets) {
    const recentBuckets = buckets.slice(-RECOVERY_BUCKET_COUNT);
    return (
        getDeviation(state.mode, state.setpoint, state.room_temp) <= RECOVERED_DEVIATION &&
        (hasReachedSetpoint(state, recentBuckets) || hasHeldSetpoint(state, recentBuckets))
    );
}
