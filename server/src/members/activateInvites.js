import sql from 'sql-template-tag';
import { recordMemberChange } from './recordMemberChange.js';

/** Accepts every open invite to the address of `user`, who must have proven that address. */
export async function activateInvites(transaction, { clock }, user) {
    const isOpenInvite = sql`
        email = ${user.email} AND status = 'invited' AND invite_expires_at > ${clock.getCurrentTime()}`;
    await transaction.query(sql`
        SELECT FROM organisations WHERE id IN (SELECT org_id FROM members WHERE ${isOpenInvite})
        ORDER BY id FOR NO KEY UPDATE`);
    const members = await transaction.query(sql`
        UPDATE members SET user_id = ${user.id}, status = 'active', invite_expires_at = NULL
        WHERE ${isOpenInvite}
        RETURNING id, org_id, role, site_ids`);
    for (const member of members) {
        await recordMemberChange(transaction, { user, clock }, { action: 'member.join', after: member });
    }
}
