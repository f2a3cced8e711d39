import { keyBy, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { requirePermission } from '../access/authorisation.js';
import { requireFound } from '../http/problems.js';
import { getOrganisationSite } from '../sites/siteQueries.js';
import { selectUnits } from './unitQueries.js';

/**
 * Loads several units of one site for a write and authorises it. Resolves to the distinct units in the order of
 * `unitIds`, or throws not_found unless every id is a unit of that site.
 * @param {object} attempt Audit fields of the attempted change, as for `requirePermission`.
 */
export async function getAuthorisedUnits(context, { siteId, unitIds }, permission, attempt) {
    const site = await getOrganisationSite(context, siteId);
    const units = await selectUnits(
        context,
        sql`WHERE units.id = ANY(${unitIds}) AND units.org_id = ${site.org_id}`,
    );
    // Each unit's own site is checked too, so that an id from a site outside the member's is audited as denied.
    for (const site_id of uniq([site.id, ...units.map((unit) => unit.site_id)])) {
        await requirePermission(context, permission, { ...attempt, site_id });
    }
    const unitsById = keyBy(
        units.filter((unit) => unit.site_id === site.id),
        'id',
    );
    return uniq(unitIds).map((unitId) => requireFound(unitsById[unitId]));
}
