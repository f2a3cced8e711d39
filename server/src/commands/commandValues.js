import { throwFieldProblem } from '../http/problems.js';
import { parseDecimal } from '../numbers.js';
import { describeParameter, parseParameterValue } from '../parameters/parameterValues.js';
import { snapSetpoint } from '../units/setpoints.js';

const POWER_VALUES = new Map([
    ['on', 'on'],
    ['true', 'on'],
    ['off', 'off'],
    ['false', 'off'],
]);

const VALUE_PARSERS = {
    power: (unit, text) => POWER_VALUES.get(text) ?? throwFieldProblem('value', 'Power is either on or off.'),
    mode: (unit, text) =>
        unit.modes.includes(text) ? text : throwFieldProblem('value', "This unit doesn't have that mode."),
    fan: (unit, text) =>
        unit.fan_speeds.includes(text)
            ? text
            : throwFieldProblem('value', "This unit doesn't have that fan speed."),
    setpoint: parseSetpoint,
};

/** Returns the canonical text of a value that the unit can take, or throws a field error on `value`. */
export function parseCommandValue(unit, { kind, value, parameter }) {
    if (kind !== 'parameter') {
        return VALUE_PARSERS[kind](unit, value.toLowerCase());
    }
    const text = parseParameterValue(parameter, value);
    return parameter.controls ? VALUE_PARSERS[parameter.controls](unit, text) : text;
}

/** Converts a command's value to audit fields, typed like the unit's own: `{ setpoint: 23.5 }`, `{ power: true }`. */
export function describeValue(command, text) {
    const { kind } = command;
    if (kind === 'parameter') {
        return { ...describeParameter(getParameter(command)), value: text };
    }
    if (kind === 'power') {
        return { power: POWER_VALUES.get(text) === 'on' };
    }
    return { [kind]: kind === 'setpoint' ? (parseDecimal(text) ?? text) : text };
}

/** Returns the audit fields for the value that a command would replace. */
export function describeCurrentValue(command, unit) {
    return command.kind === 'parameter'
        ? describeParameter(getParameter(command))
        : { [command.kind]: unit[command.kind] };
}

/** Returns the command as policies see it: writing a parameter that controls the setpoint is a setpoint command. */
export function getEffectiveCommand(command) {
    return { kind: getParameter(command)?.controls ?? command.kind, value: command.value };
}

/** A request carries its parameter's row, and a stored command keeps a copy in `previous_values`. */
function getParameter(command) {
    return command.parameter ?? command.previous_values;
}

export function getCommandPermission({ kind }) {
    return kind === 'parameter' ? 'parameter.write' : 'unit.control';
}

function parseSetpoint(unit, text) {
    const setpoint = parseDecimal(text);
    if (setpoint === undefined || setpoint < unit.setpoint_min || setpoint > unit.setpoint_max) {
        throwFieldProblem('value', `Choose a setpoint from ${unit.setpoint_min} to ${unit.setpoint_max} °C.`);
    }
    return String(snapSetpoint(unit, setpoint));
}
