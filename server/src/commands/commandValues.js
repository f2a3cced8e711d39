import { createFieldProblem } from '../http/problems.js';
import { snapSetpoint } from '../units/setpoints.js';

const POWER_VALUES = new Map([
    ['on', 'on'],
    ['true', 'on'],
    ['off', 'off'],
    ['false', 'off'],
]);

const VALUE_PARSERS = {
    power: (unit, text) => POWER_VALUES.get(text) ?? refuseValue('Power is either on or off.'),
    mode: (unit, text) =>
        unit.modes.includes(text) ? text : refuseValue("This unit doesn't have that mode."),
    fan: (unit, text) =>
        unit.fan_speeds.includes(text) ? text : refuseValue("This unit doesn't have that fan speed."),
    setpoint: parseSetpoint,
    parameter: () => refuseValue("This unit doesn't have that parameter."),
};

/** Returns the canonical text of a value that the unit can take, or throws a field error on `value`. */
export function parseCommandValue(unit, { kind, value }) {
    return VALUE_PARSERS[kind](unit, value.toLowerCase());
}

/** Converts a command's value to audit fields, typed like the unit's own: `{ setpoint: 23.5 }`, `{ power: true }`. */
export function describeValue({ kind }, text) {
    if (kind === 'power') {
        return { power: POWER_VALUES.get(text) === 'on' };
    }
    return { [kind]: kind === 'setpoint' ? (parseDecimal(text) ?? text) : text };
}

/** Returns the audit fields for the value that a command would replace. */
export function describeCurrentValue({ kind }, unit) {
    return { [kind]: unit[kind] };
}

export function getCommandPermission({ kind }) {
    return kind === 'parameter' ? 'parameter.write' : 'unit.control';
}

function parseSetpoint(unit, text) {
    const setpoint = parseDecimal(text);
    if (setpoint === undefined || setpoint < unit.setpoint_min || setpoint > unit.setpoint_max) {
        refuseValue(`Choose a setpoint from ${unit.setpoint_min} to ${unit.setpoint_max} °C.`);
    }
    return String(snapSetpoint(unit, setpoint));
}

function parseDecimal(text) {
    return /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : undefined;
}

function refuseValue(message) {
    throw createFieldProblem('value', message);
}
