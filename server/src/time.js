import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rules read the time from an injected clock and pass it into SQL, so that tests can move it. */
export const systemClock = { getCurrentTime: () => new Date() };

export function addMilliseconds(time, milliseconds) {
    return new Date(time.getTime() + milliseconds);
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timezone`. */
export function getLocalDate(instant, timezone) {
    return DateTime.fromJSDate(instant, { zone: timezone }).toISODate();
}
