import { DateTime } from 'luxon';
import { throwFieldProblem } from './problems.js';

/**
 * Throws a field error unless the `YYYY-MM-DD` dates exist and are in order. Either may be undefined.
 * @param {{ maxDayCount?: number, fields?: string[] }} [options] `fields` names the two dates in the request.
 */
export function requireValidDateRange(from, to, { maxDayCount = Infinity, fields = ['from', 'to'] } = {}) {
    const [firstDay, lastDay] = [from, to].map((date, index) => date && parseDate(fields[index], date));
    if (from > to) {
        throwFieldProblem(fields[1], 'The last day is before the first.');
    }
    if (from && to && lastDay.diff(firstDay, 'days').days >= maxDayCount) {
        throwFieldProblem(fields[1], `Choose a period of at most ${maxDayCount} days.`);
    }
}

/** Returns the date's midnight in UTC, or throws an error on `field`. */
export function parseDate(field, date) {
    const day = DateTime.fromISO(date, { zone: 'utc' });
    return day.isValid ? day : throwFieldProblem(field, `${date} is not a date.`);
}
