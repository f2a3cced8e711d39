import {
    addDays,
    formatDateRange,
    formatMonth,
    formatShortDate,
    formatWeekday,
    getMonthStart,
} from '../../utils/calendarDate';

function formatMonthPeriod(period) {
    const isWholeMonth = period.from === getMonthStart(period.from) && addDays(period.to, 1).endsWith('-01');
    return isWholeMonth ? formatMonth(period.from) : formatDateRange(period);
}

// A period is `{ from, to }`. `defaultRangeLabel` names the range that the server uses when a query has no dates.
export const INTERVALS = {
    day: {
        label: 'Day',
        defaultRangeLabel: '14 days',
        formatAxisLabel: ({ from }) => formatShortDate(from),
        formatTitle: ({ from }) => `${formatWeekday(from)} ${formatShortDate(from)}`,
    },
    week: {
        label: 'Week',
        defaultRangeLabel: '12 weeks',
        formatAxisLabel: ({ from }) => formatShortDate(from),
        formatTitle: formatDateRange,
    },
    month: {
        label: 'Month',
        defaultRangeLabel: '6 months',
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
