import sql from 'sql-template-tag';
import { Problem, requireFound } from '../http/problems.js';

function selectMembers(orgId) {
    return sql`
        SELECT members.id, org_id, user_id, members.email, users.name, role, site_ids, status, invite_expires_at,
            members.created_at
        FROM members LEFT JOIN users ON users.id = user_id
        WHERE org_id = ${orgId} AND status <> 'removed'`;
}

export function listMembers(database, orgId) {
    return database.query(sql`${selectMembers(orgId)} ORDER BY lower(coalesce(users.name, members.email))`);
}

export async function getMember(database, orgId, memberId) {
    return requireFound(await database.queryOne(sql`${selectMembers(orgId)} AND members.id = ${memberId}`));
}

/** Resolves to the site ids to store for `role`, and keeps those sites from being deleted until the commit. */
export async function lockAssignedSites(transaction, orgId, { role, site_ids }) {
    const sites = await transaction.query(sql`
        SELECT id FROM sites WHERE org_id = ${orgId} AND id = ANY(${site_ids}) ORDER BY id FOR KEY SHARE`);
    if (sites.length < new Set(site_ids).size) {
        throw new Problem('not_found', { title: 'One of the chosen sites no longer exists.' });
    }
    return role === 'admin' ? [] : sites.map((site) => site.id);
}
