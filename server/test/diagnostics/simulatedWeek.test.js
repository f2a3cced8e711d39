import fc from 'fast-check';
import { meanBy, round, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { getOutdoorTemperature, simulateRoom } from '../../dev/emulators/thermalModel.js';
import {
    hasRecovered,
    isMissingSetpoint,
    RECOVERY_BUCKET_COUNT,
} from '../../src/diagnostics/setpointRule.js';
import { BUCKET_MS } from '../../src/statistics/buckets.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';

const SEED = 7;
const STEP_MS = 5 * MINUTE_MS;
const WARM_CLIMATE = { mean: 27, amplitude: 4 };

const generateInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const generateHours = (min, max) => generateInteger(min, max).map((hours) => hours * HOUR_MS);
const CAPACITY_LOSS = {
    failureTime: generateHours(12, 96),
    remainingCapacity: generateInteger(0, 15).map((percent) => percent / 100),
};
const generateSetpoints = fc.array(
    generateInteger(42, 50).map((halfDegrees) => halfDegrees / 2),
    { minLength: 14, maxLength: 14 },
);

/** Each unit gets a new setpoint at midnight and at noon, and most are off overnight. */
function generateUnits(count, overrides) {
    const generateUnit = fc.record(
        {
            mode: fc.constantFrom('cool', 'auto'),
            fan: fc.constantFrom('low', 'med', 'high', 'auto'),
            heatGain: generateInteger(0, 4),
            roomTemperature: generateInteger(22, 32),
            runningHours: fc.constantFrom([0, 24], [6, 22], [7, 19], [9, 17]),
            setpoints: generateSetpoints,
            ...overrides,
        },
        { noNullPrototype: true },
    );
    return fc.sample(generateUnit, { seed: SEED, numRuns: count, unbiased: true });
}

function getControls({ runningHours: [startHour, endHour], setpoints }, time) {
    const hour = (time % DAY_MS) / HOUR_MS;
    return {
        power: hour >= startHour && hour < endHour,
        setpoint: setpoints[Math.floor(time / (DAY_MS / 2))],
    };
}

/** Runs the rule at each step, as the sweep does, and returns `alertCount` and `isAlertOpen` after a week. */
function simulateWeek(definition) {
    const unit = { ...definition };
    const buckets = [];
    let readings = [];
    let controlChangedAt = 0;
    let isAlertOpen = false;
    let alertCount = 0;

    for (let time = 0; time < 7 * DAY_MS; time += STEP_MS) {
        if (time % BUCKET_MS === 0 && readings.length > 0) {
            const [room_temp, setpoint] = ['room_temp', 'setpoint'].map((name) => meanBy(readings, name));
            buckets.push({ bucket_start: time - BUCKET_MS, room_temp, setpoint });
            buckets.splice(0, buckets.length - RECOVERY_BUCKET_COUNT);
            readings = [];
        }
        const controls = getControls(unit, time);
        if (controls.power !== unit.power || controls.setpoint !== unit.setpoint) {
            controlChangedAt = time;
        }
        const isFaulty = time >= unit.failureTime && time < (unit.repairTime ?? Infinity);
        Object.assign(unit, controls, { capacity: isFaulty ? unit.remainingCapacity : 1 });

        if (unit.power) {
            const state = {
                mode: unit.mode,
                setpoint: unit.setpoint,
                room_temp: round(unit.roomTemperature, 1),
                observed_at: time,
                control_changed_at: controlChangedAt,
            };
            readings.push(state);
            if (isAlertOpen) {
                isAlertOpen = !hasRecovered(state, buckets);
            } else if (isMissingSetpoint(state, buckets)) {
                isAlertOpen = true;
                alertCount += 1;
            }
        }
        const outdoorTemperature = getOutdoorTemperature(time, WARM_CLIMATE);
        Object.assign(unit, simulateRoom(unit, { elapsedSeconds: STEP_MS / SECOND_MS, outdoorTemperature }));
    }
    return { alertCount, isAlertOpen };
}

const countAlerts = (unit) => simulateWeek(unit).alertCount;

test('100 healthy units raise no alert in a week', () => {
    const units = generateUnits(100);

    expect(units.map(countAlerts)).toEqual(times(100, () => 0));
});

test('each of 200 units that lose capacity raises exactly one alert in a week', () => {
    const units = generateUnits(200, CAPACITY_LOSS);

    expect(units.map(countAlerts)).toEqual(times(200, () => 1));
});

test('the alert of each of 50 repaired units clears within the week', () => {
    const units = generateUnits(50, {
        ...CAPACITY_LOSS,
        failureTime: generateHours(12, 36),
        repairTime: generateHours(60, 84),
    });

    expect(units.map(simulateWeek).filter((result) => result.isAlertOpen)).toEqual([]);
});
