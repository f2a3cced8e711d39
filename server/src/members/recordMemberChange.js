import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';

/** Audits and publishes a change by `user`. `before` and `after` are member rows, and either may be absent. */
export async function recordMemberChange(transaction, { user, clock }, { action, before, after }) {
    const member = after ?? before;
    await writeAuditEntry(
        transaction,
        { user, clock, member },
        {
            action,
            before: before && (await describeMember(transaction, before)),
            after: after && (await describeMember(transaction, after)),
        },
    );
    transaction.publish({ topic: 'members', org_id: member.org_id });
}

// The audit cannot be edited, so it refers to a person by id only. Site names are copied to outlive the sites.
async function describeMember(transaction, { id, role, site_ids }) {
    const sites = await transaction.query(sql`
        SELECT name FROM sites WHERE id = ANY(${site_ids}) ORDER BY lower(name)`);
    return { member_id: id, role, site_ids, site_names: sites.map((site) => site.name) };
}
