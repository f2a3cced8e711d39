const MAX_STEP_SECONDS = 60;
const ROOM_TIME_CONSTANT_HOURS = 2;
const FULL_CAPACITY_KELVIN_PER_HOUR = 12;
const HYSTERESIS_KELVIN = 0.4;
const AUTO_DEADBAND_KELVIN = 1;
const FAN_FACTORS = { low: 0.7, med: 0.85 };
const DRY_MODE_FACTOR = 0.5;
const DAY_MS = 86_400_000;
const WARMEST_TIME_OF_DAY_MS = 15 * 3_600_000;

/** A daily cycle in °C that peaks at 15:00 UTC. */
export function getOutdoorTemperature(time, { mean = 26, amplitude = 4 } = {}) {
    return mean + amplitude * Math.cos((2 * Math.PI * (time - WARMEST_TIME_OF_DAY_MS)) / DAY_MS);
}

/** Returns 'cool', 'heat' or null. A unit runs until the room is past the setpoint by the hysteresis. */
function getDemand({ power, mode, setpoint }, roomTemperature, previousDemand) {
    const startMargin = mode === 'auto' ? AUTO_DEADBAND_KELVIN : HYSTERESIS_KELVIN;
    const getMargin = (demand) => (previousDemand === demand ? -HYSTERESIS_KELVIN : startMargin);
    if (power && ['cool', 'dry', 'auto'].includes(mode) && roomTemperature > setpoint + getMargin('cool')) {
        return 'cool';
    }
    if (power && ['heat', 'auto'].includes(mode) && roomTemperature < setpoint - getMargin('heat')) {
        return 'heat';
    }
    return null;
}

/**
 * Returns the `roomTemperature` and `demand` of `unit` after `elapsedSeconds`. The room drifts towards the outdoor
 * temperature plus the unit's `heatGain` in K, and the unit works against that with its `capacity`, from 0 to 1.
 */
export function simulateRoom(unit, { elapsedSeconds, outdoorTemperature }) {
    const { capacity = 1, heatGain = 0, fan, mode } = unit;
    const unitRate =
        FULL_CAPACITY_KELVIN_PER_HOUR *
        capacity *
        (FAN_FACTORS[fan] ?? 1) *
        (mode === 'dry' ? DRY_MODE_FACTOR : 1);
    let { roomTemperature } = unit;
    let demand = getDemand(unit, roomTemperature, unit.demand);

    for (let remainingSeconds = elapsedSeconds; remainingSeconds > 0; remainingSeconds -= MAX_STEP_SECONDS) {
        const driftRate = (outdoorTemperature + heatGain - roomTemperature) / ROOM_TIME_CONSTANT_HOURS;
        const direction = { cool: -1, heat: 1 }[demand] ?? 0;
        roomTemperature +=
            ((driftRate + direction * unitRate) * Math.min(remainingSeconds, MAX_STEP_SECONDS)) / 3600;
        demand = getDemand(unit, roomTemperature, demand);
    }
    return { roomTemperature, demand };
}
