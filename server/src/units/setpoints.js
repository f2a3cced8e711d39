import { clamp } from 'lodash-es';

export const MIN_SETPOINT = 16;
export const MAX_SETPOINT = 32;
const SETPOINT_STEP = 0.5;

/** Narrows a unit's own range and resolution to the setpoints that a command may ask for. */
export function getCommandableSetpoints({ setpoint_min, setpoint_max, setpoint_step }) {
    const step = Math.max(SETPOINT_STEP, Math.round(setpoint_step / SETPOINT_STEP) * SETPOINT_STEP);
    return {
        setpoint_min: Math.ceil(clamp(setpoint_min, MIN_SETPOINT, MAX_SETPOINT) / step) * step,
        setpoint_max: Math.floor(clamp(setpoint_max, MIN_SETPOINT, MAX_SETPOINT) / step) * step,
        setpoint_step: step,
    };
}

/** Rounds to the unit's step, halves up. */
export function snapSetpoint(unit, setpoint) {
    return Math.round(setpoint / unit.setpoint_step) * unit.setpoint_step;
}
