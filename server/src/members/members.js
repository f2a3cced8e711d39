import sql from 'sql-template-tag';
import { lockOrganisation, lockOrganisationAsAdmin, requireOtherAdmin } from './adminGuards.js';
import { getMember, lockAssignedSites } from './memberQueries.js';
import { recordMemberChange } from './recordMemberChange.js';

export function updateMember(context, memberId, input) {
    return context.database.runTransaction(async (transaction) => {
        const { id: orgId } = await lockOrganisationAsAdmin(transaction, context.member);
        const before = await getMember(transaction, orgId, memberId);
        const { role = before.role, site_ids = before.site_ids } = input;
        if (role !== 'admin') {
            await requireOtherAdmin(transaction, before);
        }
        const siteIds = await lockAssignedSites(transaction, orgId, { role, site_ids });
        await transaction.query(sql`
            UPDATE members SET role = ${role}, site_ids = ${siteIds} WHERE id = ${memberId}`);

        const after = { ...before, role, site_ids: siteIds };
        await recordMemberChange(transaction, context, { action: 'member.update', before, after });
        return after;
    });
}

/** Removes a member or revokes an invite. The row stays, so that audit entries still name the person. */
export function removeMember(context, memberId) {
    return context.database.runTransaction(async (transaction) => {
        const { id: orgId } = await lockOrganisationAsAdmin(transaction, context.member);
        const before = await getMember(transaction, orgId, memberId);
        await endMembership(transaction, context, before, getRemovalAction(before));
    });
}

export function leaveOrganisation(context) {
    const { id, org_id } = context.member;
    return context.database.runTransaction(async (transaction) => {
        await lockOrganisation(transaction, org_id);
        await endMembership(transaction, context, await getMember(transaction, org_id, id), 'member.leave');
    });
}

async function endMembership(transaction, context, member, action) {
    await requireOtherAdmin(transaction, member);
    await transaction.query(sql`
        UPDATE members SET status = 'removed', invite_expires_at = NULL WHERE id = ${member.id}`);
    await transaction.query(sql`DELETE FROM mailed_codes WHERE member_id = ${member.id}`);
    await recordMemberChange(transaction, context, { action, before: member });
}

export function getRemovalAction(member) {
    return member.status === 'invited' ? 'member.revoke_invite' : 'member.remove';
}
