import {
    addDays,
    countDays,
    formatDateRange,
    formatShortDate,
    formatWeekday,
} from '../../utils/calendarDate';
import { joinNames } from '../../utils/joinNames';
import { formatCount } from '../../utils/numbers';
import { formatTemperature, formatTemperatureRange } from '../../utils/temperature';
import { formatDuration, formatTime, getCalendarDate, MINUTE_MS } from '../../utils/time';
import { formatFanSpeed, getModeOption, MODE_OPTIONS } from '../units/unitSettings';
import { WEEKDAY_OPTIONS } from './scheduleEntries';

/** "Cool or Fan" */
export function describeModes(modes) {
    const labels = MODE_OPTIONS.filter(({ value }) => modes.includes(value)).map(({ label }) => label);
    return joinNames(labels, 'or', labels.length);
}

/** "Setpoint 20–26 °C", "Auto-off after 2 h" and so on. */
export function describeRule({ type, config }, temperatureUnit) {
    switch (type) {
        case 'setpoint_limits':
            return `Setpoint ${formatTemperatureRange(config.min, config.max, temperatureUnit)}`;
        case 'mode_lock':
            return `Mode locked to ${describeModes(config.modes)}`;
        case 'schedule':
            return `Schedule · ${formatCount(config.entries.length, 'entry', 'entries')}`;
        default:
            return `Auto-off after ${formatDuration(config.minutes)}`;
    }
}

/** "off", or "on, cool, 22.0 °C, fan low" */
export function describeAction({ power, mode, setpoint, fan }, temperatureUnit) {
    const parts = [
        power !== undefined && (power ? 'on' : 'off'),
        mode && (mode === 'fan' ? 'fan only' : getModeOption(mode).label.toLowerCase()),
        setpoint !== undefined && formatTemperature(setpoint, temperatureUnit),
        fan && `fan ${formatFanSpeed(fan).toLowerCase()}`,
    ];
    return parts.filter(Boolean).join(', ') || 'no change';
}

/** "today at 23:00", "tomorrow at 07:00", "Mon at 07:00" or "4 Jan at 07:00", at the site. */
export function describeDueTime(instant, timeZone, currentTime) {
    const today = getCalendarDate(currentTime, timeZone);
    const date = getCalendarDate(instant, timeZone);
    const nearbyDays = { [today]: 'today', [addDays(today, 1)]: 'tomorrow' };
    const day =
        nearbyDays[date] ?? (countDays(today, date) <= 7 ? formatWeekday(date) : formatShortDate(date));
    return `${day} at ${formatTime(instant, timeZone)}`;
}

/** "Every day", "Mon–Fri" or "Mon, Wed, Sat". `weekdays` is sorted. */
export function describeWeekdays(weekdays) {
    if (weekdays.length === WEEKDAY_OPTIONS.length) {
        return 'Every day';
    }
    const labels = weekdays.map((weekday) => WEEKDAY_OPTIONS[weekday - 1].label);
    const isConsecutive = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
    return isConsecutive ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
}

/** "14 units · next: off today at 23:00" */
export function describeStatus(policy, displayContext) {
    const targets = policy.scope === 'site' ? 'All units' : formatCount(policy.unit_count, 'unit');
    return `${targets} · ${describeActivity(policy, displayContext)}`;
}

function describeActivity(policy, { timeZone, temperatureUnit, currentTime }) {
    const next = policy.next_action;
    if (!policy.enabled) {
        return 'switched off';
    }
    if (policy.type === 'schedule') {
        return next
            ? `next: ${describeAction(next.action, temperatureUnit)} ${describeDueTime(next.at, timeZone, currentTime)}`
            : 'paused for holidays';
    }
    if (policy.type === 'auto_off') {
        return next ? describeSwitchOff(new Date(next.at) - currentTime) : 'none is running';
    }
    return policy.correction_count > 0
        ? `${formatCount(policy.correction_count, 'correction')} in the last 24 h`
        : 'corrects wall changes after 1 min';
}

function describeSwitchOff(delayMs) {
    return delayMs > 0
        ? `next switch-off in ${formatDuration(Math.max(1, delayMs / MINUTE_MS))}`
        : 'a switch-off is due';
}

/** "24–26 Dec · 3 days", with the year when it is not this year's. */
export function describeExceptionDates(range, today) {
    const [fromYear, toYear, currentYear] = [range.from, range.to, today].map((date) => date.slice(0, 4));
    const year = fromYear === toYear && fromYear !== currentYear ? ` ${fromYear}` : '';
    return `${formatDateRange(range)}${year} · ${formatCount(countDays(range.from, range.to), 'day')}`;
}
