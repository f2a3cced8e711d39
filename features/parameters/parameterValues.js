import clamp from 'lodash/clamp';
import { parseDecimal } from '../../utils/numbers';
import {
    convertDifferenceFromCelsius,
    convertDifferenceToCelsius,
    convertFromCelsius,
    convertToCelsius,
    getTemperatureSymbol,
} from '../../utils/temperature';

const MISSING_VALUE = '–';
// Removes binary rounding noise, as in 3 × 0.1.
const SIGNIFICANT_DIGITS = 12;
// For a temperature whose equipment declares no step.
const DEFAULT_TEMPERATURE_STEP = 0.1;

const CONVERSIONS = {
    temperature: { toDisplay: convertFromCelsius, fromDisplay: convertToCelsius },
    temperature_difference: {
        toDisplay: convertDifferenceFromCelsius,
        fromDisplay: convertDifferenceToCelsius,
    },
};

export const BOOLEAN_OPTIONS = [
    { value: 'false', label: 'Off' },
    { value: 'true', label: 'On' },
];

/** "LIQUID-PIPE-TEMP" for liquid_pipe_temp, as service tools print their codes. */
export function formatParameterCode(code) {
    return code.toUpperCase().replaceAll('_', '-');
}

export function convertToDisplay({ quantity }, number, temperatureUnit) {
    return CONVERSIONS[quantity]?.toDisplay(number, temperatureUnit) ?? number;
}

/** The symbol of the measurement unit in which `parameter` is shown, or null. */
export function getParameterSymbol({ quantity, unit }, temperatureUnit) {
    return quantity ? getTemperatureSymbol(temperatureUnit) : unit;
}

export function appendSymbol(text, parameter, temperatureUnit) {
    return [text, getParameterSymbol(parameter, temperatureUnit)].filter(Boolean).join(' ');
}

/** "8.4", "Swing" or "On", for a `value` in the API's form. */
export function formatParameterValue(parameter, value, temperatureUnit) {
    if (value === null) {
        return MISSING_VALUE;
    }
    if (parameter.value_type === 'bool') {
        return BOOLEAN_OPTIONS.find((option) => option.value === value)?.label ?? value;
    }
    const celsius = parameter.quantity ? parseDecimal(value) : null;
    return celsius === null ? value : convertToDisplay(parameter, celsius, temperatureUnit).toFixed(1);
}

/** "8.4 °C" */
export function describeParameterValue(parameter, value, temperatureUnit) {
    const text = formatParameterValue(parameter, value, temperatureUnit);
    return value === null ? text : appendSymbol(text, parameter, temperatureUnit);
}

/** A number's limits in the unit on screen. A missing limit is infinite. */
export function getDisplayRange(parameter, temperatureUnit) {
    return {
        min: convertToDisplay(parameter, parameter.min ?? -Infinity, temperatureUnit),
        max: convertToDisplay(parameter, parameter.max ?? Infinity, temperatureUnit),
    };
}

/** "from 100 to 10000 h", or null for a number without limits. */
export function describeRange(parameter, temperatureUnit) {
    const { min, max } = getDisplayRange(parameter, temperatureUnit);
    const limits = [Number.isFinite(min) && `from ${min}`, Number.isFinite(max) && `to ${max}`].filter(
        Boolean,
    );
    if (limits.length === 0) {
        return null;
    }
    const range = Number.isFinite(min) ? limits.join(' ') : `up ${limits[0]}`;
    return appendSymbol(range, parameter, temperatureUnit);
}

/** The text with which the editor of `parameter` starts. */
export function getInitialInput(parameter, temperatureUnit) {
    if (parameter.value === null) {
        return '';
    }
    return parameter.value_type === 'number'
        ? formatParameterValue(parameter, parameter.value, temperatureUnit)
        : parameter.value;
}

function parseNumberInput(parameter, input, temperatureUnit) {
    const number = parseDecimal(input);
    if (number === null) {
        const isAmbiguous = parseDecimal(input.replace(',', '.')) !== null;
        return {
            error: isAmbiguous
                ? `“${input}” can mean two numbers. Leave out the comma, or use a decimal point.`
                : 'Enter a number.',
        };
    }
    const { min, max } = getDisplayRange(parameter, temperatureUnit);
    if (number < min || number > max) {
        return { error: `Enter a value ${describeRange(parameter, temperatureUnit)}.` };
    }
    const converted = CONVERSIONS[parameter.quantity]?.fromDisplay(number, temperatureUnit) ?? number;
    const step = parameter.step ?? (parameter.quantity && DEFAULT_TEMPERATURE_STEP);
    const rounded = step ? Math.round(converted / step) * step : converted;
    // A limit in °F is rounded, so it can convert to just outside the range.
    const clamped = clamp(rounded, parameter.min ?? -Infinity, parameter.max ?? Infinity);
    return { value: String(Number(clamped.toPrecision(SIGNIFICANT_DIGITS))) };
}

/** Converts an editor's `input` to `{ value }` in the API's form, or to `{ error }` with a message for the user. */
export function parseParameterInput(parameter, input, temperatureUnit) {
    const trimmedInput = input.trim();
    if (parameter.value_type === 'number') {
        return parseNumberInput(parameter, trimmedInput, temperatureUnit);
    }
    if (trimmedInput === '') {
        return { error: parameter.value_type === 'text' ? 'Enter a value.' : 'Choose a value.' };
    }
    return { value: trimmedInput };
}
