import sortBy from 'lodash/sortBy';

import { MINUTES_PER_DAY } from '../../utils/time';

// An entry is `{ weekdays, time, action }`. Weekday 1 is Monday, and a time is 'HH:MM' at the site.

export const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
    value: index + 1,
    label,
}));

/** Reads "7", "730", "7:30", "19.30" or "7:30 pm" as 'HH:MM'. Returns null for any other text. */
export function parseTimeOfDay(text) {
    const match = /^(\d{1,2})(?:[:.,h]?(\d{2}))?(am|pm)?$/.exec(text.toLowerCase().replace(/\s/g, ''));
    if (!match) {
        return null;
    }
    const [, hourText, minuteText = '00', meridiem] = match;
    if (Number(hourText) > (meridiem ? 12 : 23) || Number(minuteText) > 59) {
        return null;
    }
    const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hourText);
    return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

export function sortEntries(entries) {
    return sortBy(entries, [(entry) => entry.weekdays[0], 'time']);
}

export function hasEntryAt(entries, weekdays, time) {
    return entries.some(
        (entry) => entry.time === time && entry.weekdays.some((day) => weekdays.includes(day)),
    );
}

/**
 * Returns `{ label, entryMinutes, onPeriods }` for each weekday. A period is `{ start, end }` in minutes since
 * midnight. The week repeats, so Monday starts as Sunday ended.
 */
export function layOutWeek(entries) {
    const days = WEEKDAY_OPTIONS.map(({ value, label }) => ({
        label,
        events: sortBy(
            entries.filter(({ weekdays }) => weekdays.includes(value)),
            'time',
        ).map(({ time, action }) => ({ minute: getMinuteOfDay(time), power: action.power })),
    }));
    const powerEvents = days.flatMap(({ events }) => events).filter(({ power }) => power !== undefined);
    let isOn = powerEvents.at(-1)?.power ?? false;

    return days.map(({ label, events }) => {
        const onPeriods = isOn ? [{ start: 0, end: MINUTES_PER_DAY }] : [];
        for (const { minute, power = isOn } of events) {
            if (power && !isOn) {
                onPeriods.push({ start: minute, end: MINUTES_PER_DAY });
            } else if (!power && isOn) {
                onPeriods.at(-1).end = minute;
            }
            isOn = power;
        }
        return { label, entryMinutes: events.map(({ minute }) => minute), onPeriods };
    });
}

function getMinuteOfDay(time) {
    const [hour, minute] = time.split(':').map(Number);
    return hour * 60 + minute;
}
