import { DateTime, IANAZone } from 'luxon';
import sql, { empty } from 'sql-template-tag';
import { matchAccessibleRows, requireReadPermission } from '../access/authorisation.js';
import { canAccessAllSites } from '../access/roles.js';
import { requireValidDateRange } from '../http/dateRanges.js';
import { createFieldProblem, requireFound } from '../http/problems.js';
import { getAccessibleSite } from '../sites/siteQueries.js';

/** Authorises the query of an audit route. Resolves to it, with the zone that applies and the days as instants. */
export async function resolveAuditFilter(context, query) {
    const site = query.site_id && (await getAccessibleSite(context, query.site_id));
    requireReadPermission(context, 'audit.read');
    if (query.unit_id) {
        await requireAuditedUnit(context, query.unit_id);
    }
    if (query.user_id) {
        const [user] = await listAuditedUsers(context, query.user_id);
        requireFound(user);
    }
    const timezone = site?.timezone ?? query.timezone;
    return { ...query, timezone, ...resolveTimeRange(query, timezone) };
}

/**
 * Lists every present and past member for an admin. A manager gets those who can act, or have acted, at the
 * manager's sites.
 */
export function listAuditedUsers({ database, member }, userId) {
    const matchSharedSites = sql`
        AND (role = 'admin' OR site_ids && ${member.site_ids}::uuid[] OR EXISTS (
            SELECT FROM unnest(${member.site_ids}::uuid[]) AS site (id),
                LATERAL (
                    SELECT FROM audit_entries WHERE site_id = site.id AND user_id = members.user_id
                    ORDER BY at DESC LIMIT 1
                ) AS entry
        ))`;
    return database.query(sql`
        SELECT id, email, name FROM users
        WHERE id IN (
            SELECT user_id FROM members
            WHERE org_id = ${member.org_id} AND status <> 'invited'
                ${userId ? sql`AND user_id = ${userId}` : empty}
                ${canAccessAllSites(member) ? empty : matchSharedSites}
        )
        ORDER BY lower(coalesce(name, email))`);
}

/** A unit that has been moved, decommissioned or deleted with its site stays reachable through its entries. */
async function requireAuditedUnit({ database, member }, unitId) {
    const isAccessible = matchAccessibleRows(member, sql`org_id`, sql`site_id`);
    requireFound(
        await database.queryOne(sql`
            SELECT WHERE EXISTS (SELECT FROM units WHERE id = ${unitId} AND ${isAccessible})
                OR EXISTS (SELECT FROM audit_entries WHERE unit_id = ${unitId} AND ${isAccessible})`),
    );
}

function resolveTimeRange({ from, to }, timezone) {
    if (!IANAZone.isValidZone(timezone)) {
        throw createFieldProblem('timezone', `${timezone} is not a time zone.`);
    }
    requireValidDateRange(from, to);
    return {
        startTime: from && DateTime.fromISO(from, { zone: timezone }).toJSDate(),
        endTime: to && DateTime.fromISO(to, { zone: timezone }).endOf('day').toJSDate(),
    };
}
