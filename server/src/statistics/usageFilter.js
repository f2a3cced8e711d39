import sql from 'sql-template-tag';
import { parseDate, requireValidDateRange } from '../http/dateRanges.js';
import { createFieldProblem, Problem, requireFound } from '../http/problems.js';
import { getAccessibleSite } from '../sites/siteQueries.js';
import { getLocalDate } from '../time.js';

const DEFAULT_PERIOD_COUNTS = { day: 14, week: 12, month: 6 };
const MAX_DAY_COUNT = 731;

/** Authorises the query of a usage route, and resolves to `{ site, unitId, unitName, from, to }`. */
export async function resolveUsageFilter(context, { site_id, unit_id, from, to, interval = 'day' }) {
    if (!site_id && !unit_id) {
        throw createFieldProblem('site_id', 'Choose a site or a unit.');
    }
    const unit = unit_id && (await getUnitWithPastSites(context, unit_id, site_id));
    const site = await getAccessibleSite(context, site_id ?? unit.site_id);
    if (unit && unit.site_id !== site.id && !unit.past_site_ids.includes(site.id)) {
        throw new Problem('not_found');
    }
    const today = getLocalDate(context.clock.getCurrentTime(), site.timezone);
    return { site, unitId: unit_id, unitName: unit?.name, ...resolveDateRange(from, to ?? today, interval) };
}

/** Unlike getOrganisationUnit, this also finds a decommissioned unit, whose usage remains. */
async function getUnitWithPastSites({ database, member }, unitId, siteId = null) {
    return requireFound(
        await database.queryOne(sql`
            SELECT site_id,
                coalesce((SELECT name FROM former_unit_names WHERE site_id = ${siteId} AND unit_id = units.id), name) AS name,
                ARRAY(SELECT site_id FROM unit_usage_months WHERE unit_id = units.id) AS past_site_ids
            FROM units WHERE id = ${unitId} AND org_id = ${member.org_id}`),
    );
}

function resolveDateRange(requestedFrom, to, interval) {
    const earlierPeriods = { [interval]: DEFAULT_PERIOD_COUNTS[interval] - 1 };
    const from = requestedFrom ?? parseDate('to', to).startOf(interval).minus(earlierPeriods).toISODate();
    requireValidDateRange(from, to, { maxDayCount: MAX_DAY_COUNT });
    return { from, to };
}
