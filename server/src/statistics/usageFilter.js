import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { createFieldProblem, Problem, requireFound } from '../http/problems.js';
import { getAccessibleSite } from '../sites/siteQueries.js';

const DEFAULT_PERIOD_COUNTS = { day: 14, week: 12, month: 6 };
const MAX_DAY_COUNT = 731;

/** Authorises the query of a usage route, and resolves to `{ site, unitId, unitName, from, to }`. */
export async function resolveUsageFilter(context, { site_id, unit_id, from, to, interval = 'day' }) {
    if (!site_id && !unit_id) {
        throw createFieldProblem('site_id', 'Choose a site or a unit.');
    }
    const unit = unit_id && (await getUnitWithPastSites(context, unit_id));
    const site = await getAccessibleSite(context, site_id ?? unit.site_id);
    if (unit && unit.site_id !== site.id && !unit.past_site_ids.includes(site.id)) {
        throw new Problem('not_found');
    }
    const today = DateTime.fromJSDate(context.clock.getCurrentTime(), { zone: site.timezone }).toISODate();
    return { site, unitId: unit_id, unitName: unit?.name, ...resolveDateRange(from, to ?? today, interval) };
}

/** Unlike getOrganisationUnit, this also finds a decommissioned unit, whose usage remains. */
async function getUnitWithPastSites({ database, member }, unitId) {
    return requireFound(
        await database.queryOne(sql`
            SELECT name, site_id, ARRAY(SELECT site_id FROM unit_usage_months WHERE unit_id = units.id) AS past_site_ids
            FROM units WHERE id = ${unitId} AND org_id = ${member.org_id}`),
    );
}

function resolveDateRange(from, to, interval) {
    const lastDay = parseDate('to', to);
    const firstDay = from
        ? parseDate('from', from)
        : lastDay.startOf(interval).minus({ [interval]: DEFAULT_PERIOD_COUNTS[interval] - 1 });
    const dayCount = lastDay.diff(firstDay, 'days').days + 1;
    if (dayCount < 1) {
        throw createFieldProblem('to', 'The last day is before the first.');
    }
    if (dayCount > MAX_DAY_COUNT) {
        throw createFieldProblem('to', `Choose a period of at most ${MAX_DAY_COUNT} days.`);
    }
    return { from: firstDay.toISODate(), to: lastDay.toISODate() };
}

function parseDate(field, text) {
    const date = DateTime.fromISO(text, { zone: 'UTC' });
    if (!date.isValid) {
        throw createFieldProblem(field, `${text} is not a date.`);
    }
    return date;
}
