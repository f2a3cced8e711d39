import { formatCount } from '../../utils/numbers';
import { formatDuration } from '../../utils/time';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

export function describeLocation(alert) {
    return `${alert.source_name} · ${alert.site_name}`;
}

/** How long the alert lasted, or has lasted by `currentTime`: "25 min", "3 h 10 min" or "4 days". */
export function describeDuration(alert, currentTime) {
    const minuteCount = (new Date(alert.cleared_at ?? currentTime) - new Date(alert.raised_at)) / MINUTE_MS;
    if (minuteCount < 1) {
        return 'under 1 min';
    }
    return minuteCount < 2 * MINUTES_PER_DAY
        ? formatDuration(minuteCount)
        : formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), 'day');
}
