import { OFFLINE_TIMEOUT_MS } from '../gateways/connectivity.js';
import { advanceOpenBucket } from '../statistics/buckets.js';

// A unit's state is a row of unit_states with its times in epoch milliseconds. These functions never mutate one.

const PLAUSIBLE_ROOM_TEMPERATURES = { min: -40, max: 80 };
const PLAUSIBLE_SETPOINTS = { min: 1, max: 50 };

/** Returns the state after a reading. An unreachable unit keeps its last values. */
export function applyReading(previous, reading, observedAt) {
    if (!reading.reachable) {
        return previous.reachable ? { ...previous, reachable: false } : previous;
    }
    const { power, setpoint, room_temp } = normaliseUsageValues(reading);
    const state = {
        ...previous,
        reachable: true,
        power,
        mode: reading.mode ?? null,
        setpoint,
        room_temp,
        fan: reading.fan ?? null,
        error_code: reading.error_code ?? null,
        filter_dirty: reading.filter_dirty ?? null,
        // Each connection has its own clock offset, and time must not run backwards between two.
        observed_at: Math.max(observedAt, previous.observed_at ?? 0),
    };
    Object.assign(state, advanceOpenBucket(previous, state.observed_at));
    state.powered_on_at = state.power ? (previous.powered_on_at ?? state.observed_at) : null;
    if (hasControlChange(previous, state)) {
        state.control_changed_at = state.observed_at;
    }
    if (hasVisibleChange(previous, state)) {
        state.updated_at = state.observed_at;
    }
    return state;
}

/** Returns the values of a reading that usage is computed from. A missing or impossible one is null. */
export function normaliseUsageValues(reading) {
    return {
        power: reading.power ?? null,
        setpoint: getPlausibleValue(reading.setpoint, PLAUSIBLE_SETPOINTS),
        room_temp: getPlausibleValue(reading.room_temp, PLAUSIBLE_ROOM_TEMPERATURES),
    };
}

/** True for a unit that still counts as reachable although its gateway has stopped reporting it. */
export function isStale(state, currentTimeMs) {
    return state.reachable && state.observed_at < currentTimeMs - OFFLINE_TIMEOUT_MS;
}

export function hasVisibleChange(previous, current) {
    return (
        hasControlChange(previous, current) ||
        previous.reachable !== current.reachable ||
        previous.room_temp !== current.room_temp ||
        previous.fan !== current.fan ||
        previous.error_code !== current.error_code ||
        previous.filter_dirty !== current.filter_dirty
    );
}

function hasControlChange(previous, current) {
    return (
        previous.power !== current.power ||
        previous.mode !== current.mode ||
        previous.setpoint !== current.setpoint
    );
}

function getPlausibleValue(temperature, { min, max }) {
    return typeof temperature === 'number' && temperature >= min && temperature <= max ? temperature : null;
}
