import { sortBy } from 'lodash-es';
import { DateTime } from 'luxon';
import { getLocalDate, MINUTE_MS } from '../time.js';

// Schedule exceptions can follow each other for longer, and then the next entry is reported as unknown.
const MAX_SEARCH_DAYS = 400;

/**
 * Returns the one instant that stands for a local date and time: the first of the two when the clocks go back, and
 * the moment of the change when they jump over it.
 */
export function resolveLocalTime(date, time, timezone) {
    const localTime = DateTime.fromISO(`${date}T${time}`, { zone: timezone });
    if (localTime.toFormat("yyyy-MM-dd'T'HH:mm") === `${date}T${time}`) {
        return new Date(Math.min(...localTime.getPossibleOffsets().map((candidate) => candidate.toMillis())));
    }
    // Luxon moves a time that does not exist forward by the length of the gap.
    let instantMs = localTime.toMillis();
    while (localTime.zone.offset(instantMs - MINUTE_MS) === localTime.offset) {
        instantMs -= MINUTE_MS;
    }
    return new Date(instantMs);
}

/**
 * Yields `{ date, time, action, exception }` for each entry on each day from that of `startTime`, in order.
 * `exception` is the schedule exception that suppresses the entry, if one does.
 */
function* iterateDatedEntries(entries, { timezone, exceptions }, startTime) {
    const sortedEntries = sortBy(entries, 'time');
    const firstDay = DateTime.fromISO(getLocalDate(startTime, timezone), { zone: 'utc' });

    for (let dayIndex = 0; dayIndex < MAX_SEARCH_DAYS; dayIndex += 1) {
        const day = firstDay.plus({ days: dayIndex });
        const date = day.toISODate();
        const exception = exceptions.find(
            ({ start_date, end_date }) => start_date <= date && date <= end_date,
        );
        const dayEntries = sortedEntries.filter(({ weekdays }) => weekdays.includes(day.weekday));
        for (const { time, action } of dayEntries) {
            yield { date, time, action, exception: action.power === true ? exception : undefined };
        }
    }
}

function createOccurrence({ date, time, action, exception }, timezone) {
    return { at: resolveLocalTime(date, time, timezone), action, exception };
}

/**
 * Returns the occurrences after `startTime` and up to `endTime` as `due`, and the one that follows as `next`.
 * An occurrence is `{ at, action, exception }`.
 * @param {object} calendar The site's `timezone` and `exceptions`.
 */
export function listDueOccurrences(entries, calendar, startTime, endTime) {
    const due = [];
    for (const entry of iterateDatedEntries(entries, calendar, startTime)) {
        const occurrence = createOccurrence(entry, calendar.timezone);
        if (occurrence.at <= startTime) {
            continue;
        }
        if (occurrence.at > endTime) {
            return { due, next: occurrence };
        }
        due.push(occurrence);
    }
    return { due, next: undefined };
}

/** Returns the first occurrence after `startTime` that no schedule exception suppresses. */
export function findNextOccurrence(entries, calendar, startTime) {
    for (const entry of iterateDatedEntries(entries, calendar, startTime)) {
        // Resolving a local time is slow, and one exception can suppress thousands of entries.
        const occurrence = entry.exception ? undefined : createOccurrence(entry, calendar.timezone);
        if (occurrence?.at > startTime) {
            return occurrence;
        }
    }
    return undefined;
}
