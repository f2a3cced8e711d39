import { expect } from '@playwright/test';
import { getControl } from './userActions.js';

const UNIT_CONTROLS = [
    ['Power', 'switch'],
    ['Decrease setpoint', 'button'],
    ['Increase setpoint', 'button'],
    ['Setpoint', 'slider'],
    ...['Cool', 'Heat', 'Fan', 'Dry', 'Auto'].map((mode) => [mode, 'radio']),
    ...['low', 'med', 'high', 'auto'].map((speed) => [`Fan ${speed}`, 'radio']),
];

export async function expectUnitControlsDisabled(page) {
    for (const [name, role] of UNIT_CONTROLS) {
        await expect(getControl(page, name, role)).toBeDisabled();
    }
}
