import { formatWeekday } from '../../utils/calendarDate';
import { formatTime, getCalendarDate } from '../../utils/time';

export const ISOLATION_WARNING = 'This is not electrical isolation. The unit can still start.';

/** "16:30", or "Thu 08:30" when that is another day in `timeZone`. */
export function formatEndTime(endTime, currentTime, timeZone) {
    const endDate = getCalendarDate(endTime, timeZone);
    const time = formatTime(endTime, timeZone);
    return endDate === getCalendarDate(currentTime, timeZone) ? time : `${formatWeekday(endDate)} ${time}`;
}
