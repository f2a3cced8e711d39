import { capitalize } from 'lodash-es';
import sql from 'sql-template-tag';
import { issueCode } from '../accounts/mailedCodes.js';
import { renderMail } from '../mail/renderMail.js';
import { DAY_MS } from '../time.js';
import { INVITE_LIFETIME_MS } from './invites.js';

export async function sendInviteMail(runtime, { code_id, inviter_id }) {
    const request = await issueCode(runtime, code_id);
    const invite = request && (await findInvite(runtime.database, request.member_id, inviter_id));
    if (!invite) {
        return;
    }
    const mail = renderMail({
        subject: `You're invited to ${invite.org_name} on Plenum`,
        heading: `Join ${invite.org_name} on Plenum`,
        paragraphs: [
            `${invite.inviter_name ?? 'An admin'} has invited you to Plenum, where the team monitors and controls its air conditioning.`,
            `Open the Plenum app and sign up or sign in as ${request.email}. Then choose "Enter invite code" and type:`,
        ],
        code: request.code,
        details: [
            { label: 'Organisation', value: invite.org_name },
            { label: 'Your role', value: capitalize(invite.role) },
        ],
        footer: `The code works once, for ${INVITE_LIFETIME_MS / DAY_MS} days. If you didn't expect this invite, you can ignore it.`,
    });
    await runtime.mailer.sendMail({ to: request.email, ...mail });
}

function findInvite(database, memberId, inviterId) {
    return database.queryOne(sql`
        SELECT role, organisations.name AS org_name,
            (SELECT coalesce(name, email) FROM users WHERE id = ${inviterId}) AS inviter_name
        FROM members JOIN organisations ON organisations.id = org_id
        WHERE members.id = ${memberId}`);
}
