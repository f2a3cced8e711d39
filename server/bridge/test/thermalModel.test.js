import { expect, test } from 'vitest';
import { simulateRoom } from '../../dev/emulators/thermalModel.js';

function simulateSixHours(changes, outdoorTemperature = 30) {
    const unit = { power: true, mode: 'cool', setpoint: 22, fan: 'auto', roomTemperature: 26, ...changes };
    return simulateRoom(unit, { elapsedSeconds: 6 * 3600, outdoorTemperature }).roomTemperature;
}

test.each([
    ['cool', 30],
    ['heat', 8],
])('holds a room near the setpoint in %s mode', (mode, outdoorTemperature) => {
    expect(Math.abs(simulateSixHours({ mode }, outdoorTemperature) - 22)).toBeLessThan(0.7);
});

test('lets a room approach the outdoor temperature while the unit is off', () => {
    expect(simulateSixHours({ power: false })).toBeCloseTo(30, 0);
});

test('leaves a room warm when the unit has lost capacity', () => {
    expect(simulateSixHours({ capacity: 0.1 })).toBeGreaterThan(26);
});
