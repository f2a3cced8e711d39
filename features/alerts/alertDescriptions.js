import { formatLongDuration, MINUTE_MS } from '../../utils/time';

export function describeLocation(alert) {
    return `${alert.source_name} · ${alert.site_name}`;
}

/** How long the alert lasted, or has lasted by `currentTime`: "25 min", "3 h 10 min" or "4 days". */
export function describeDuration(alert, currentTime) {
    const minuteCount = (new Date(alert.cleared_at ?? currentTime) - new Date(alert.raised_at)) / MINUTE_MS;
    return minuteCount < 1 ? 'under 1 min' : formatLongDuration(minuteCount);
}
