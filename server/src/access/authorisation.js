import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem } from '../http/problems.js';
import { canAccessAllSites, canAccessSite, hasPermission } from './roles.js';

/**
 * Authorises a write. A refusal is audited as denied, so call this outside the change's transaction.
 * @param {object} [attempt] Audit fields of the attempted change. `site_id` is also checked against the member's
 *     sites, and `action` defaults to the permission.
 */
export async function requirePermission(context, permission, attempt = {}) {
    const isSiteAccessible = !attempt.site_id || canAccessSite(context.member, attempt.site_id);
    if (isSiteAccessible && hasPermission(context.member, permission)) {
        return;
    }
    await writeAuditEntry(context.database, context, {
        action: permission,
        ...attempt,
        result: 'denied',
        reason: isSiteAccessible ? 'not allowed for this role' : 'no access to this site',
    });
    throw new Problem(isSiteAccessible ? 'forbidden' : 'not_found');
}

/** Authorises a read that not every role may make. */
export function requireReadPermission({ member }, permission) {
    if (!hasPermission(member, permission)) {
        throw new Problem('forbidden');
    }
}

/** Authorises a read at one site of the member's organisation. */
export function requireSiteAccess({ member }, siteId) {
    if (!canAccessSite(member, siteId)) {
        throw new Problem('not_found');
    }
}

/** Returns the SQL condition that limits a list to the member's organisation and sites. */
export function matchAccessibleRows(member, orgIdColumn, siteIdColumn) {
    return canAccessAllSites(member)
        ? sql`${orgIdColumn} = ${member.org_id}`
        : sql`${orgIdColumn} = ${member.org_id} AND ${siteIdColumn} = ANY(${member.site_ids})`;
}
