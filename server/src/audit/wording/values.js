import { isPlainObject, lowerCase, upperFirst } from 'lodash-es';
import { DateTime, Info } from 'luxon';
import { parseDecimal } from '../../numbers.js';
import { convertTemperature, convertTemperatureDifference } from '../../temperature.js';

// A denied entry holds the values of a request that was never checked, so each formatter accepts any JSON value.

const LOCALE = 'en-GB';
const WEEKDAY_NAMES = Info.weekdays('short', { locale: LOCALE });
const WORDS_BY_KEY = new Map([
    ['med', 'Medium'],
    ['auto_off', 'Auto-off'],
]);

export function formatValue(value) {
    if (Array.isArray(value)) {
        return value.map(formatValue).join(', ');
    }
    if (isPlainObject(value)) {
        return formatValue(
            Object.entries(value).map(([key, item]) => `${formatKey(key)} ${formatValue(item)}`),
        );
    }
    if (typeof value === 'boolean') {
        return value ? 'On' : 'Off';
    }
    return String(value ?? '');
}

/** Words an enum value or a field name: `mode_lock` reads "Mode lock". */
export function formatKey(key) {
    if (Array.isArray(key)) {
        return key.map(formatKey).join(', ');
    }
    return WORDS_BY_KEY.get(key) ?? (upperFirst(lowerCase(key)) || formatValue(key));
}

export function formatTemperature(value, { temperatureUnit }) {
    return formatDegrees(value, temperatureUnit, convertTemperature);
}

function formatTemperatureDifference(value, { temperatureUnit }) {
    return formatDegrees(value, temperatureUnit, convertTemperatureDifference);
}

function formatDegrees(value, temperatureUnit, convert) {
    const celsius = parseDecimal(formatValue(value));
    if (celsius === undefined) {
        return formatValue(value);
    }
    return `${convert(celsius, temperatureUnit).toFixed(1)} °${temperatureUnit}`;
}

export function formatDate(value) {
    return formatIsoText(value, 'UTC', 'd LLL yyyy');
}

export function formatDateTime(value, { timezone }) {
    return formatIsoText(value, timezone, 'd LLL yyyy, HH:mm');
}

function formatIsoText(value, zone, format) {
    const time = DateTime.fromISO(formatValue(value), { zone, locale: 'en' });
    return time.isValid ? time.toFormat(format) : formatValue(value);
}

export function formatParameterValue(value, options, { value_type, quantity, unit }) {
    if (quantity === 'temperature') {
        return formatTemperature(value, options);
    }
    if (quantity === 'temperature_difference') {
        return formatTemperatureDifference(value, options);
    }
    if (value_type === 'bool' && (value === 'true' || value === 'false')) {
        return formatValue(value === 'true');
    }
    return unit ? `${formatValue(value)} ${unit}` : formatValue(value);
}

/** ISO weekday numbers: `[1, 2, 3, 4, 5]` reads "Mon–Fri". */
export function formatWeekdays(weekdays) {
    const sortedDays = weekdays.toSorted();
    const names = sortedDays.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
    if (names.length === WEEKDAY_NAMES.length) {
        return 'Every day';
    }
    const isRange = names.length > 2 && sortedDays.at(-1) - sortedDays[0] === names.length - 1;
    return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
