import { pick } from 'lodash-es';
import { throwFieldProblem } from '../http/problems.js';
import { parseDecimal } from '../numbers.js';

// Removes binary rounding noise, as in 3 × 0.1.
const SIGNIFICANT_DIGITS = 12;

const BOOLEAN_VALUES = new Map([
    ['true', 'true'],
    ['on', 'true'],
    ['false', 'false'],
    ['off', 'false'],
]);

const VALUE_PARSERS = {
    number: parseNumber,
    enum: ({ options }, text) =>
        options?.find((option) => option.toLowerCase() === text.toLowerCase()) ??
        throwFieldProblem('value', 'Choose one of the listed options.'),
    bool: (parameter, text) =>
        BOOLEAN_VALUES.get(text.toLowerCase()) ?? throwFieldProblem('value', 'Choose on or off.'),
    text: (parameter, text) =>
        /^\P{Cc}+$/u.test(text) ? text : throwFieldProblem('value', 'Enter one line of text.'),
};

/** Returns the canonical text of a value that the parameter can take, or throws a field error. */
export function parseParameterValue(parameter, text) {
    if (!parameter) {
        throwFieldProblem('param_code', "This unit doesn't have that parameter.");
    }
    if (!parameter.writable) {
        throwFieldProblem('param_code', 'This parameter is read-only.');
    }
    return VALUE_PARSERS[parameter.value_type](parameter, text);
}

/** Returns the audit fields of a parameter's value, with what is needed to show it after the unit is gone. */
export function describeParameter(parameter) {
    return pick(parameter, ['code', 'label', 'value_type', 'unit', 'quantity', 'controls', 'value']);
}

function parseNumber({ min, max, step }, text) {
    if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) {
        throwFieldProblem(
            'value',
            `"${text}" can mean two numbers. Leave out the comma, or use a decimal point.`,
        );
    }
    const number = parseDecimal(text) ?? throwFieldProblem('value', 'Enter a number.');
    const roundedNumber = Number(
        (step ? Math.round(number / step) * step : number).toPrecision(SIGNIFICANT_DIGITS),
    );
    if (min !== null && Math.min(number, roundedNumber) < min) {
        throwFieldProblem('value', `Enter ${min} or more.`);
    }
    if (max !== null && Math.max(number, roundedNumber) > max) {
        throwFieldProblem('value', `Enter ${max} or less.`);
    }
    return String(roundedNumber);
}
