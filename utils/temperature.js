import round from 'lodash/round';

/** @typedef {'C' | 'F'} TemperatureUnit */

const MISSING_VALUE = '–';

export function getTemperatureSymbol(temperatureUnit) {
    return `°${temperatureUnit}`;
}

export function convertFromCelsius(celsius, temperatureUnit) {
    return temperatureUnit === 'F' ? round((celsius * 9) / 5 + 32, 1) : celsius;
}

export function convertToCelsius(value, temperatureUnit) {
    return temperatureUnit === 'F' ? ((value - 32) * 5) / 9 : value;
}

export function convertDifferenceFromCelsius(celsius, temperatureUnit) {
    return temperatureUnit === 'F' ? round((celsius * 9) / 5, 1) : celsius;
}

export function convertDifferenceToCelsius(value, temperatureUnit) {
    return temperatureUnit === 'F' ? (value * 5) / 9 : value;
}

/** "23.5", or a dash when `celsius` is null or undefined. */
export function formatTemperatureValue(celsius, temperatureUnit) {
    return Number.isFinite(celsius)
        ? round(convertFromCelsius(celsius, temperatureUnit), 1).toFixed(1)
        : MISSING_VALUE;
}

/** "23.5°" */
export function formatDegrees(celsius, temperatureUnit) {
    return Number.isFinite(celsius) ? `${formatTemperatureValue(celsius, temperatureUnit)}°` : MISSING_VALUE;
}

/** "23.5 °C" */
export function formatTemperature(celsius, temperatureUnit) {
    return Number.isFinite(celsius)
        ? `${formatTemperatureValue(celsius, temperatureUnit)} ${getTemperatureSymbol(temperatureUnit)}`
        : MISSING_VALUE;
}

/** "20–26 °C" */
export function formatTemperatureRange(minCelsius, maxCelsius, temperatureUnit) {
    const min = convertFromCelsius(minCelsius, temperatureUnit);
    const max = convertFromCelsius(maxCelsius, temperatureUnit);
    return `${min}–${max} ${getTemperatureSymbol(temperatureUnit)}`;
}

/** "3.6 °F" for a difference of 2 °C. */
export function formatTemperatureDifference(celsius, temperatureUnit) {
    if (!Number.isFinite(celsius)) {
        return MISSING_VALUE;
    }
    const difference = round(convertDifferenceFromCelsius(celsius, temperatureUnit), 1);
    return `${difference.toFixed(1)} ${getTemperatureSymbol(temperatureUnit)}`;
}
