import memoize from 'lodash/memoize';
import { formatDate, formatShortDate } from './calendarDate';
import { formatCount } from './numbers';

// An instant is an ISO timestamp, a Date or epoch milliseconds. A time zone is an IANA name.

export const MINUTE_MS = 60 * 1000;
const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const NUMERIC_FORMAT = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
};

// A phone whose time zone data predates a renaming knows only the former name.
const FORMER_TIME_ZONE_NAMES = {
    'America/Nuuk': 'America/Godthab',
    'Europe/Kyiv': 'Europe/Kiev',
    'Pacific/Kanton': 'Pacific/Enderbury',
};

function createNumericFormatter(timeZone) {
    try {
        return new Intl.DateTimeFormat('en-US', { ...NUMERIC_FORMAT, timeZone });
    } catch {
        const formerName = FORMER_TIME_ZONE_NAMES[timeZone];
        return formerName ? createNumericFormatter(formerName) : null;
    }
}

// Null for a zone that the phone doesn't know. Constructing a formatter is slow on Hermes, where it calls into the platform.
const getNumericFormatter = memoize(createNumericFormatter);

/** Where this is false, the functions below use the phone's own zone, and `formatTime` says so. */
export function isTimeZoneSupported(timeZone) {
    return getNumericFormatter(timeZone) !== null;
}

// Separators differ between Hermes on iOS and on Android; the order of the numbers does not.
function getLocalFields(instant, timeZone) {
    const formatter = getNumericFormatter(timeZone) ?? getNumericFormatter(undefined);
    const [month, day, year, hour, minute] = formatter
        .format(new Date(instant))
        .match(/\d+/g)
        .map((digits) => digits.padStart(2, '0'));
    return { year, month, day, hour: hour === '24' ? '00' : hour, minute };
}

export function getDeviceTimeZone() {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The 'YYYY-MM-DD' date of `instant` in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
    const { year, month, day } = getLocalFields(instant, timeZone);
    return `${year}-${month}-${day}`;
}

/** "14:52", for a chart's axis. */
export function formatBareTime(instant, timeZone) {
    const { hour, minute } = getLocalFields(instant, timeZone);
    return `${hour}:${minute}`;
}

/** "14:52", or "14:52 phone time" in an unsupported zone. */
export function formatTime(instant, timeZone) {
    const time = formatBareTime(instant, timeZone);
    return isTimeZoneSupported(timeZone) ? time : `${time} phone time`;
}

/** "14:52 local", or "14:52 Berlin time" with that `suffix`. An unsupported zone gives "14:52 phone time". */
export function formatLocalTime(instant, timeZone, suffix = 'local') {
    const time = formatTime(instant, timeZone);
    return isTimeZoneSupported(timeZone) ? `${time} ${suffix}` : time;
}

/** "10 Sep 2026, 14:52" */
export function formatDateTime(instant, timeZone) {
    return `${formatDate(getCalendarDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** "10 Sep, 14:52" */
export function formatShortDateTime(instant, timeZone) {
    return `${formatShortDate(getCalendarDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** "25 min", "2 h" or "1 h 30 min" */
export function formatDuration(minuteCount) {
    const hours = Math.floor(Math.round(minuteCount) / MINUTES_PER_HOUR);
    const minutes = Math.round(minuteCount) % MINUTES_PER_HOUR;
    if (hours === 0) {
        return `${minutes} min`;
    }
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** As `formatDuration`, but in whole days from two days on: "4 days". */
export function formatLongDuration(minuteCount) {
    return minuteCount < 2 * MINUTES_PER_DAY
        ? formatDuration(minuteCount)
        : formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), 'day');
}

/** "just now", "12 min ago", "3 h ago" or "2 days ago". An `instant` after `currentTime` is "just now". */
export function formatAge(instant, currentTime) {
    const minutes = Math.floor((new Date(currentTime) - new Date(instant)) / MINUTE_MS);
    if (minutes < 1) {
        return 'just now';
    }
    if (minutes < MINUTES_PER_HOUR) {
        return `${minutes} min ago`;
    }
    if (minutes < MINUTES_PER_DAY) {
        return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
    }
    return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}
