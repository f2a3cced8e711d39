import { CommandError } from './drivers/errors.js';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const FLOATING_POINT_MARGIN = 1e-6;

/** Describes what a command writes in the form of a parameter definition, so that one check serves every kind. */
export function getCommandTarget(definition, { kind, param_code }) {
    const { modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step, parameters } = definition;
    const targets = {
        power: { value_type: 'enum', options: ['on', 'off'] },
        mode: { value_type: 'enum', options: modes },
        fan: { value_type: 'enum', options: fan_speeds },
        setpoint: {
            value_type: 'number',
            quantity: 'temperature',
            min: setpoint_min,
            max: setpoint_max,
            step: setpoint_step,
        },
        parameter: parameters.find((parameter) => parameter.code === param_code && parameter.writable),
    };
    if (!targets[kind]) {
        throw new CommandError('the unit has no such writable parameter');
    }
    return targets[kind];
}

/** No value reaches a driver unchecked, because drivers put it into device commands. */
export function validateCommandValue(target, value) {
    const { value_type, options, min = -Infinity, max = Infinity } = target;
    const isSupported = {
        enum: options?.includes(value),
        bool: value === 'true' || value === 'false',
        number: DECIMAL_PATTERN.test(value),
        text: !/\p{Cc}/u.test(value),
    }[value_type];
    if (!isSupported) {
        throw new CommandError('the unit does not support this value');
    }
    if (value_type === 'number' && (Number(value) < min || Number(value) > max)) {
        throw new CommandError("the value is outside the unit's range");
    }
}

/** Returns the property of `reading` that a command of `kind` sets, written like the command's value. */
export function getReadingValue(reading, kind) {
    const value = reading[kind] ?? null;
    if (value === null) {
        return null;
    }
    if (kind === 'power') {
        return value ? 'on' : 'off';
    }
    return String(value);
}

/** Equipment rounds a number to its own step, so a number matches within half a step. */
export function isValueApplied(target, expectedValue, actualValue) {
    if (target.value_type !== 'number' || actualValue === null) {
        return actualValue === expectedValue;
    }
    const tolerance = (target.step ?? 0) / 2 + FLOATING_POINT_MARGIN;
    return Math.abs(Number(actualValue) - Number(expectedValue)) <= tolerance;
}

export function describeMismatch(target, actualValue) {
    if (actualValue === null) {
        return 'the unit did not confirm the change';
    }
    if (target.value_type === 'bool' || target.value_type === 'text') {
        return 'the unit kept its previous setting';
    }
    // The reader may use °F. The app shows the reported temperature beside this reason, in their unit.
    return `the unit reports ${target.quantity ? 'another temperature' : actualValue} instead`;
}
