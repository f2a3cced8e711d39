import { groupBy, uniq } from 'lodash-es';
import sql, { empty } from 'sql-template-tag';
import { matchAccessibleRows, requireSiteAccess } from '../access/authorisation.js';
import { createPage, matchAfterCursor } from '../database/pagination.js';
import { requireFound } from '../http/problems.js';
import { matchTargetedUnits } from '../units/targets.js';
import { filterUnitPolicies } from './rules.js';

export const POLICY_COLUMNS = sql`
    id, org_id, site_id, name, type, scope, unit_ids, zones, config, enabled, enabled_at, version,
    created_at, updated_by, updated_at`;

export const MATCH_TARGETED_UNITS = matchTargetedUnits(sql`policies`);

/** Loads a policy for a write, which must then pass `requirePermission`. */
export async function getOrganisationPolicy({ database, member }, policyId) {
    return requireFound(
        await database.queryOne(sql`
            SELECT ${POLICY_COLUMNS} FROM policies WHERE id = ${policyId} AND org_id = ${member.org_id}`),
    );
}

/** Loads a policy for a read. */
export async function getAccessiblePolicy(context, policyId) {
    const policy = await getOrganisationPolicy(context, policyId);
    requireSiteAccess(context, policy.site_id);
    return policy;
}

export async function listPolicies({ database, member }, { site_id, cursor, limit }) {
    const rows = await database.query(sql`
        SELECT ${POLICY_COLUMNS}, sequence FROM policies
        WHERE ${matchAccessibleRows(member, sql`org_id`, sql`site_id`)}
            ${site_id ? sql`AND site_id = ${site_id}` : empty}
            ${matchAfterCursor(cursor, sql`created_at`, sql`sequence`)}
        ORDER BY created_at DESC, sequence DESC
        LIMIT ${limit + 1}`);
    return createPage(rows, limit, 'created_at');
}

export function listSitePolicies(database, siteIds) {
    return database.query(sql`
        SELECT ${POLICY_COLUMNS} FROM policies WHERE site_id = ANY(${siteIds}) ORDER BY sequence`);
}

/** Resolves to a map from each unit's id to the enabled policies that target it, oldest first. */
export async function loadUnitPolicies(database, units) {
    const siteIds = uniq(units.map((unit) => unit.site_id));
    const policies = siteIds.length === 0 ? [] : await listSitePolicies(database, siteIds);
    const policiesBySiteId = groupBy(policies, 'site_id');
    return new Map(
        units.map((unit) => [unit.id, filterUnitPolicies(policiesBySiteId[unit.site_id] ?? [], unit)]),
    );
}
