import sql, { empty } from 'sql-template-tag';
import { matchAccessibleRows } from '../access/authorisation.js';
import { createPage, matchAfterCursor } from '../database/pagination.js';

export async function listAuditEntries({ database, member }, { site_id, cursor, limit }) {
    const rows = await database.query(sql`
        SELECT id, sequence, org_id, site_id, site_name, unit_id, unit_name, actor_type, user_id, policy_name,
            action, before, after, result, reason, at
        FROM audit_entries
        WHERE ${matchAccessibleRows(member, sql`org_id`, sql`site_id`)}
            ${site_id ? sql`AND site_id = ${site_id}` : empty}
            ${matchAfterCursor(cursor, sql`at`, sql`sequence`)}
        ORDER BY at DESC, sequence DESC
        LIMIT ${limit + 1}`);
    return createPage(rows, limit, 'at');
}
