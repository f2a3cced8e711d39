import sql from 'sql-template-tag';
import { getActionType } from './actionTypes.js';

/** Writes the entry of a request's user. `entry` needs `action`; `result` defaults to ok. */
export function writeAuditEntry(transaction, context, entry) {
    return writeUserAuditEntries(transaction, context, [entry]);
}

export function writeUserAuditEntries(transaction, { member, user, clock }, entries) {
    const actor = { org_id: member.org_id, actor_type: 'user', user_id: user.id, at: clock.getCurrentTime() };
    return writeAuditEntries(
        transaction,
        entries.map((entry) => ({ ...actor, ...entry })),
    );
}

/**
 * Writes entries of any actor, each with `org_id`, `actor_type`, `action` and `at`. The site's and the unit's names
 * are copied from their rows, so write an entry before deleting what it is about.
 */
export async function writeAuditEntries(transaction, entries) {
    if (entries.length === 0) {
        return;
    }
    const rows = entries.map((entry) => ({ ...entry, action_type: getActionType(entry) }));
    await transaction.query(sql`
        INSERT INTO audit_entries (
            org_id, site_id, site_name, unit_id, unit_name, actor_type, user_id, policy_name,
            action, action_type, before, after, result, reason, at
        )
        SELECT org_id,
            site_id, (SELECT name FROM sites WHERE id = entry.site_id),
            unit_id, (SELECT name FROM units WHERE id = entry.unit_id),
            actor_type, user_id, policy_name, action, action_type, before, after, coalesce(result, 'ok'), reason, at
        FROM jsonb_populate_recordset(NULL::audit_entries, ${JSON.stringify(rows)}) AS entry`);
}
