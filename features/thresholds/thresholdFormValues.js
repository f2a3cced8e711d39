import pick from 'lodash/pick';
import round from 'lodash/round';
import { parseDecimal } from '../../utils/numbers';
import {
    convertFromCelsius,
    convertToCelsius,
    formatTemperatureValue,
    getTemperatureSymbol,
} from '../../utils/temperature';

export const DELAY_MINUTES = [1, 5, 10, 15, 30, 60, 120, 240];
/** How far the room must come back before the server clears the alert. */
export const HYSTERESIS_KELVIN = 1;
const TEMPERATURE_RANGE = { min: -20, max: 60 };

const UNCONVERTED_FIELDS = [
    'name',
    'direction',
    'delay_minutes',
    'severity',
    'scope',
    'unit_ids',
    'zones',
    'enabled',
];

/** The values of a new threshold, which with `unit` start as one for that unit. */
export function createDefaultThreshold(unit) {
    return {
        name: unit?.name ?? '',
        direction: 'above',
        temperature: 28,
        delay_minutes: 10,
        severity: 'critical',
        scope: 'units',
        unit_ids: unit ? [unit.id] : [],
        zones: [],
        enabled: true,
    };
}

/** The form holds `temperature` as text in the unit on screen. */
export function createFormValues(threshold, temperatureUnit) {
    return {
        ...pick(threshold, UNCONVERTED_FIELDS),
        temperature: formatTemperatureValue(threshold.temperature, temperatureUnit),
        version: threshold.version ?? null,
    };
}

export function createThresholdBody(values, temperatureUnit) {
    // Two decimals in °C keep one decimal in °F.
    const temperature = round(convertToCelsius(parseDecimal(values.temperature), temperatureUnit), 2);
    return {
        ...pick(values, UNCONVERTED_FIELDS),
        name: values.name.trim(),
        temperature,
        version: values.version ?? undefined,
    };
}

/** Returns true, or the message for the field. */
export function validateTemperature(text, temperatureUnit) {
    const value = parseDecimal(text);
    const min = convertFromCelsius(TEMPERATURE_RANGE.min, temperatureUnit);
    const max = convertFromCelsius(TEMPERATURE_RANGE.max, temperatureUnit);
    return (
        (value !== null && value >= min && value <= max) ||
        `Enter a temperature from ${min} to ${max} ${getTemperatureSymbol(temperatureUnit)}.`
    );
}
