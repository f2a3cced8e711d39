import round from 'lodash/round';
import { formatWeekday } from '../../utils/calendarDate';
import { formatNumber } from '../../utils/numbers';
import { getCalendarDate, formatTime } from '../../utils/time';
import { createTimePoint } from '../statistics/temperatureChart';
import { appendSymbol, convertToDisplay } from './parameterValues';

// Of the largest value, so that a steady reading looks flat whatever its unit.
const MIN_SPAN_FRACTION = 0.1;

/** Each day is labelled on the axis at its first point. */
function createWeekPoints(points, values, timeZone) {
    const weekdays = points.map(({ time }) => formatWeekday(getCalendarDate(time, timeZone)));
    return points.map(({ time }, index) => ({
        label: index > 0 && weekdays[index] !== weekdays[index - 1] ? weekdays[index] : undefined,
        title: `${weekdays[index]} ${formatTime(time, timeZone)}`,
        values: [values[index]],
    }));
}

/** The props of a LineChart of `history`, and its `figures` as text. `definition` has `quantity` and `unit`. */
export function createParameterChart(definition, history, { period, timeZone, temperatureUnit }) {
    const convertValue = (value) =>
        value === null ? null : convertToDisplay(definition, value, temperatureUnit);
    const values = history.points.map(({ value }) => convertValue(value));
    const magnitude = Math.max(Math.abs(convertValue(history.min)), Math.abs(convertValue(history.max)));
    const fractionDigits = definition.quantity || magnitude < 100 ? 1 : 0;
    const formatValue = (value) =>
        appendSymbol(formatNumber(value, fractionDigits), definition, temperatureUnit);
    const [lowest, average, highest] = [history.min, history.average, history.max]
        .map(convertValue)
        .map(formatValue);

    return {
        figures: { lowest, average, highest },
        chartProps: {
            points:
                period === 'week'
                    ? createWeekPoints(history.points, values, timeZone)
                    : history.points.map(({ time }, index) =>
                          createTimePoint(time, timeZone, [values[index]]),
                      ),
            formatValue,
            formatTick: (value) => `${round(value, 2)}${definition.quantity ? '°' : ''}`,
            minSpan: magnitude * MIN_SPAN_FRACTION || 1,
            summary: `Between ${lowest} and ${highest}, and ${average} on average.`,
        },
    };
}
