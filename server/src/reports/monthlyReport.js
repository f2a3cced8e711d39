import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { createFieldProblem } from '../http/problems.js';
import { getUsage } from '../statistics/usage.js';
import { listPolicyActivity, listReportAlerts, summariseAlerts } from './reportQueries.js';

/** A month in progress is reported up to today, and compared with the same days of the month before. */
export async function getMonthlyReport(context, site, month) {
    const currentTime = context.clock.getCurrentTime();
    const localTime = DateTime.fromJSDate(currentTime, { zone: site.timezone });
    const monthStart = DateTime.fromISO(month, { zone: site.timezone });
    if (monthStart > localTime) {
        throw createFieldProblem('month', "This month hasn't started yet.");
    }
    const monthEnd = monthStart.endOf('month');
    const isComplete = monthEnd < localTime;
    const previousStart = monthStart.minus({ months: 1 });
    const previousEnd = isComplete ? previousStart.endOf('month') : localTime.minus({ months: 1 });
    const getDailyUsage = (start, end) =>
        getUsage(context, { site, from: start.toISODate(), to: end.toISODate() }, 'day');
    const filter = { siteId: site.id, startTime: monthStart.toJSDate(), endTime: monthEnd.toJSDate() };

    const [organisation, usage, previousUsage, alertSummaries, alerts, policies] = await Promise.all([
        context.database.queryOne(sql`SELECT name FROM organisations WHERE id = ${site.org_id}`),
        getDailyUsage(monthStart, isComplete ? monthEnd : localTime),
        getDailyUsage(previousStart, previousEnd),
        summariseAlerts(context, filter),
        listReportAlerts(context, filter),
        listPolicyActivity(context, filter),
    ]);
    return {
        org_name: organisation.name,
        site_name: site.name,
        timezone: site.timezone,
        created_at: currentTime,
        is_complete: isComplete,
        usage,
        previous_usage: previousUsage,
        alert_summaries: alertSummaries,
        alerts,
        policies,
    };
}
