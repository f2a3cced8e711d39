import { keyBy, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { requirePermission } from '../access/authorisation.js';
import { requireFound } from '../http/problems.js';
import { getOrganisationSite } from '../sites/siteQueries.js';
import { selectUnits } from './unitQueries.js';

/** Like `requirePermission`, and at the site of each of `unitIds` too, so that a unit elsewhere is audited as denied. */
export async function requirePermissionOnUnits(context, permission, attempt, unitIds = []) {
    const units = await context.database.query(sql`
        SELECT DISTINCT site_id FROM units WHERE id = ANY(${unitIds}) AND org_id = ${context.member.org_id}`);
    for (const site_id of uniq([attempt, ...units].map((row) => row.site_id))) {
        await requirePermission(context, permission, { ...attempt, site_id });
    }
}

/**
 * Loads several units of one site for a write and authorises it. Resolves to the distinct units in the order of
 * `unitIds`, or throws not_found unless every id is a unit of that site.
 * @param {object} attempt Audit fields of the attempted change, as for `requirePermission`.
 */
export async function getAuthorisedUnits(context, { siteId, unitIds }, permission, attempt) {
    const site = await getOrganisationSite(context, siteId);
    await requirePermissionOnUnits(context, permission, { ...attempt, site_id: site.id }, unitIds);
    const units = await selectUnits(
        context,
        sql`WHERE units.id = ANY(${unitIds}) AND units.site_id = ${site.id}`,
    );
    const unitsById = keyBy(units, 'id');
    return uniq(unitIds).map((unitId) => requireFound(unitsById[unitId]));
}
