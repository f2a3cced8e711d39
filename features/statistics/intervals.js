import {
    addDays,
    addMonths,
    formatDateRange,
    formatMonth,
    formatShortDate,
    formatWeekday,
    getMonthStart,
    getWeekStart,
} from '../../utils/calendarDate';

function formatMonthPeriod(period) {
    const isWholeMonth = period.from === getMonthStart(period.from) && addDays(period.to, 1).endsWith('-01');
    return isWholeMonth ? formatMonth(period.from) : formatDateRange(period);
}

// A period is `{ from, to }`. Until the user chooses dates, the range runs from `getDefaultStart` to today.
export const INTERVALS = {
    day: {
        label: 'Day',
        getDefaultStart: (today) => addDays(today, -13),
        formatAxisLabel: ({ from }) => formatShortDate(from),
        formatTitle: ({ from }) => `${formatWeekday(from)} ${formatShortDate(from)}`,
    },
    week: {
        label: 'Week',
        getDefaultStart: (today) => addDays(getWeekStart(today), -11 * 7),
        formatAxisLabel: ({ from }) => formatShortDate(from),
        formatTitle: formatDateRange,
    },
    month: {
        label: 'Month',
        getDefaultStart: (today) => addMonths(today, -5),
        formatAxisLabel: ({ from }) => formatMonth(from).split(' ')[0],
        formatTitle: formatMonthPeriod,
    },
};

export const INTERVAL_OPTIONS = Object.entries(INTERVALS).map(([value, { label }]) => ({ value, label }));

/** Returns the points of a chart with one series. */
export function createPeriodPoints(periods, interval, getValue) {
    const { formatAxisLabel, formatTitle } = INTERVALS[interval];
    return periods.map((period) => ({
        label: formatAxisLabel(period),
        title: formatTitle(period),
        values: [getValue(period)],
    }));
}
