import sql from 'sql-template-tag';
import { confirmEmailWithCode } from '../accounts/emailConfirmation.js';
import { createCodeRequest } from '../accounts/mailedCodes.js';
import { normaliseEmail } from '../accounts/users.js';
import { createFieldProblem, Problem, requireFound } from '../http/problems.js';
import { consumeAttempt } from '../http/rateLimits.js';
import { enqueueJobs } from '../jobs/enqueueJobs.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { lockOrganisationAsAdmin } from './adminGuards.js';
import { getMember, lockAssignedSites } from './memberQueries.js';
import { recordMemberChange } from './recordMemberChange.js';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

export async function inviteMember(context, input) {
    const email = normaliseEmail(input.email);
    const currentTime = context.clock.getCurrentTime();
    await consumeInviteAttempt(context, email);

    return context.database.runTransaction(async (transaction) => {
        const { id: orgId } = await lockOrganisationAsAdmin(transaction, context.member);
        const siteIds = await lockAssignedSites(transaction, orgId, input);
        const row = await transaction.queryOne(sql`
            INSERT INTO members (org_id, email, role, site_ids, status, invite_expires_at, created_at)
            VALUES (
                ${orgId}, ${email}, ${input.role}, ${siteIds}, 'invited',
                ${addMilliseconds(currentTime, INVITE_LIFETIME_MS)}, ${currentTime}
            )
            ON CONFLICT (org_id, email) WHERE status <> 'removed' DO NOTHING
            RETURNING id`);
        if (!row) {
            throw createFieldProblem('email', 'This person is already a member or invited.', 'member_exists');
        }
        return mailInvite(transaction, context, row.id, 'member.invite');
    });
}

/** Replaces the invite's code and restarts its lifetime. */
export async function resendInvite(context, { id, email }) {
    await consumeInviteAttempt(context, email);

    return context.database.runTransaction(async (transaction) => {
        await lockOrganisationAsAdmin(transaction, context.member);
        const row = await transaction.queryOne(sql`
            UPDATE members
            SET invite_expires_at = ${addMilliseconds(context.clock.getCurrentTime(), INVITE_LIFETIME_MS)}
            WHERE id = ${id} AND status = 'invited'
            RETURNING id`);
        if (!row) {
            throw new Problem('invite_closed');
        }
        await transaction.query(sql`DELETE FROM mailed_codes WHERE member_id = ${id}`);
        return mailInvite(transaction, context, id, 'member.resend_invite');
    });
}

/** Resolves to the id of the organisation that the code belongs to, also if signing in had already accepted it. */
export async function acceptInvite(context, code, ipAddress) {
    const { member_id } = await confirmEmailWithCode(context, { purpose: 'invite', code }, ipAddress);
    const member = await context.database.queryOne(sql`
        SELECT org_id FROM members WHERE id = ${member_id} AND status = 'active'`);
    return requireFound(member).org_id;
}

function consumeInviteAttempt(context, email) {
    return consumeAttempt(context, {
        invitePerOrganisationAndEmail: `${context.member.org_id} ${email}`,
        invitePerUser: context.user.id,
    });
}

async function mailInvite(transaction, context, memberId, action) {
    const member = await getMember(transaction, context.member.org_id, memberId);
    const codeId = await createCodeRequest(transaction, {
        purpose: 'invite',
        email: member.email,
        memberId,
        expiresAt: member.invite_expires_at,
    });
    await enqueueJobs(transaction, 'sendInviteMail', [{ code_id: codeId, inviter_id: context.user.id }]);
    await recordMemberChange(transaction, context, { action, after: member });
    return member;
}
