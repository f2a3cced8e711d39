// A calendar date is a 'YYYY-MM-DD' string. It has no time zone, so all arithmetic here is in UTC.

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_MONTH_NAMES = [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
];
const MONTH_NAMES = LONG_MONTH_NAMES.map((name) => name.slice(0, 3));
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function parseDate(date) {
    return new Date(`${date}T00:00:00Z`);
}

export function addDays(date, dayCount) {
    return new Date(parseDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The number of days from `from` to `to`, both included. */
export function countDays(from, to) {
    return (parseDate(to) - parseDate(from)) / DAY_MS + 1;
}

export function getMonthStart(date) {
    return `${date.slice(0, 7)}-01`;
}

/** The first day of the month that is `monthCount` months after that of `date`. */
export function addMonths(date, monthCount) {
    const monthStart = parseDate(getMonthStart(date));
    monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount);
    return monthStart.toISOString().slice(0, 10);
}

/** The Monday of the week of `date`. */
export function getWeekStart(date) {
    return addDays(date, -((parseDate(date).getUTCDay() + 6) % 7));
}

/** "Thu" */
export function formatWeekday(date) {
    return WEEKDAY_NAMES[parseDate(date).getUTCDay()];
}

/** "Sep 2026" */
export function formatMonth(date) {
    return `${MONTH_NAMES[parseDate(date).getUTCMonth()]} ${date.slice(0, 4)}`;
}

/** "September 2026" */
export function formatLongMonth(date) {
    return `${LONG_MONTH_NAMES[parseDate(date).getUTCMonth()]} ${date.slice(0, 4)}`;
}

/** "10 Sep" */
export function formatShortDate(date) {
    const parsedDate = parseDate(date);
    return `${parsedDate.getUTCDate()} ${MONTH_NAMES[parsedDate.getUTCMonth()]}`;
}

/** "10 Sep 2026" */
export function formatDate(date) {
    return `${formatShortDate(date)} ${date.slice(0, 4)}`;
}

/** "Today", "Yesterday" or "Thu 10 Sep 2026" */
export function formatDayHeading(date, today) {
    if (date === today) {
        return 'Today';
    }
    return date === addDays(today, -1) ? 'Yesterday' : `${formatWeekday(date)} ${formatDate(date)}`;
}

/** "7–20 Sep". The month and the year repeat only where they differ. */
export function formatDateRange({ from, to }) {
    if (from === to) {
        return formatShortDate(from);
    }
    if (getMonthStart(from) === getMonthStart(to)) {
        return `${parseDate(from).getUTCDate()}–${formatShortDate(to)}`;
    }
    const format = from.slice(0, 4) === to.slice(0, 4) ? formatShortDate : formatDate;
    return `${format(from)} – ${format(to)}`;
}
