import sql from 'sql-template-tag';
import { Problem } from '../http/problems.js';

/** Serialises the changes to an organisation's members, and resolves to the organisation. */
export function lockOrganisation(transaction, orgId) {
    return transaction.queryOne(
        sql`SELECT id, name FROM organisations WHERE id = ${orgId} FOR NO KEY UPDATE`,
    );
}

/** The acting member is checked again, because the change that held the lock may have removed or demoted them. */
export async function lockOrganisationAsAdmin(transaction, actingMember) {
    const organisation = await lockOrganisation(transaction, actingMember.org_id);
    const member = await transaction.queryOne(sql`
        SELECT role FROM members WHERE id = ${actingMember.id} AND status = 'active'`);
    if (member?.role !== 'admin') {
        throw new Problem(member ? 'forbidden' : 'not_a_member');
    }
    return organisation;
}

export async function hasOtherAdmin(transaction, member) {
    const otherAdmin = await transaction.queryOne(sql`
        SELECT FROM members
        WHERE org_id = ${member.org_id} AND id <> ${member.id} AND role = 'admin' AND status = 'active'
        LIMIT 1`);
    return otherAdmin !== undefined;
}

/** Throws unless the organisation keeps an active admin without `member`. The organisation must be locked. */
export async function requireOtherAdmin(transaction, member) {
    if (!(await hasOtherAdmin(transaction, member))) {
        throw new Problem('last_admin');
    }
}
