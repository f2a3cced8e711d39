import { addDays, formatDateRange, getMonthStart } from './calendarDate';

// A date range is `{ from, to }`: two calendar dates, both included.

/** The `dayCount` days that end with `today`. */
export function getRecentRange(today, dayCount) {
    return { from: addDays(today, 1 - dayCount), to: today };
}

export function getRangePresets(today) {
    const previousMonthEnd = addDays(getMonthStart(today), -1);
    return [
        { label: 'Today', range: getRecentRange(today, 1) },
        { label: '7 days', range: getRecentRange(today, 7) },
        { label: '14 days', range: getRecentRange(today, 14) },
        { label: '30 days', range: getRecentRange(today, 30) },
        { label: 'This month', range: { from: getMonthStart(today), to: today } },
        { label: 'Last month', range: { from: getMonthStart(previousMonthEnd), to: previousMonthEnd } },
        { label: '90 days', range: getRecentRange(today, 90) },
        { label: '12 months', range: getRecentRange(today, 365) },
    ];
}

export function findRangePreset(presets, range) {
    return presets.find((preset) => preset.range.from === range?.from && preset.range.to === range?.to);
}

/** The label of the preset that equals `range`, or else its dates. */
export function formatRangeLabel(range, today) {
    return findRangePreset(getRangePresets(today), range)?.label ?? formatDateRange(range);
}

/** Applies a press on `date` to `range`, whose `to` is null while only the first date is chosen. */
export function selectRangeDate(range, date) {
    if (!range || range.to) {
        return { from: date, to: null };
    }
    return date < range.from ? { from: date, to: range.from } : { from: range.from, to: date };
}
