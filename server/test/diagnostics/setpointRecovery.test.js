import { expect, test } from 'vitest';
import { hasRecovered } from '../../src/diagnostics/setpointRule.js';
import { BUCKET_MS } from '../../src/statistics/buckets.js';
import { HOUR_MS } from '../../src/time.js';

/** Runs the rule at the end of `periods`, each `[hours, roomTemperature]`, with the room at its setpoint of 22 °C. */
function checkRecovery(mode, periods) {
    const buckets = periods
        .flatMap(([hours, roomTemperature]) => Array((hours * HOUR_MS) / BUCKET_MS).fill(roomTemperature))
        .map((room_temp, index) => ({ bucket_start: index * BUCKET_MS, room_temp, setpoint: 22 }));
    return hasRecovered(
        { mode, setpoint: 22, room_temp: 22, observed_at: buckets.length * BUCKET_MS },
        buckets,
    );
}

test('does not count the hours before the fault as recovery', () => {
    expect(
        checkRecovery('cool', [
            [21, 22],
            [1, 25],
            [2, 22],
        ]),
    ).toBe(false);
});

test('counts 24 hours at the setpoint after the fault as recovery', () => {
    expect(
        checkRecovery('cool', [
            [1, 25],
            [24, 22],
        ]),
    ).toBe(true);
});

test('does not count warming up in auto mode as recovery from a cooling fault', () => {
    expect(
        checkRecovery('auto', [
            [3, 25],
            [2, 22],
            [0.5, 19.5],
        ]),
    ).toBe(false);
});
