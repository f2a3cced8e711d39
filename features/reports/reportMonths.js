import times from 'lodash/times';
import { addMonths, formatLongMonth, getMonthStart } from '../../utils/calendarDate';
import { getCalendarDate } from '../../utils/time';

const MAX_MONTH_COUNT = 13;

/** The options of the months since the site was added, newest first. A value is 'YYYY-MM'. */
export function listReportMonths(site, today) {
    const firstMonthStart = getMonthStart(getCalendarDate(site.created_at, site.timezone));
    return times(MAX_MONTH_COUNT, (index) => addMonths(today, -index))
        .filter((monthStart, index) => index === 0 || monthStart >= firstMonthStart)
        .map((monthStart, index) => ({
            value: monthStart.slice(0, 7),
            label: formatLongMonth(monthStart),
            description: index === 0 ? 'So far' : undefined,
        }));
}
