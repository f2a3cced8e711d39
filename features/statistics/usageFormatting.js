import { formatNumber } from '../../utils/numbers';
import { convertFromCelsius, getTemperatureSymbol } from '../../utils/temperature';

/** "1,268.5 h", or a dash for null. */
export function formatHours(hours) {
    return hours === null ? '–' : `${formatNumber(hours, 1)} h`;
}

/** "86%" for a `coverage` of 0.86, or a dash for null. */
export function formatCoverage(coverage) {
    return coverage === null ? '–' : `${Math.round(coverage * 100)}%`;
}

/** Keeps null, which a chart draws as a gap. */
export function convertChartTemperature(celsius, temperatureUnit) {
    return celsius === null ? null : convertFromCelsius(celsius, temperatureUnit);
}

/** The props of a LineChart whose values are already in `temperatureUnit`. */
export function getTemperatureChartProps(temperatureUnit) {
    return {
        formatValue: (value) => `${formatNumber(value, 1)} ${getTemperatureSymbol(temperatureUnit)}`,
        formatTick: (value) => `${formatNumber(value)}°`,
        minSpan: temperatureUnit === 'F' ? 4 : 2,
    };
}

/** The second line under the name of one of a usage response's units. */
export function describeUnit({ is_active, zone }) {
    return is_active ? zone : 'No longer at this site';
}
