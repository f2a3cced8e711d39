import sql from 'sql-template-tag';
import { renderMail } from '../mail/renderMail.js';
import { MINUTE_MS } from '../time.js';
import { CODE_LIFETIME_MS, issueCode } from './mailedCodes.js';

const LIFETIME_TEXT = `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`;

export async function sendConfirmationMail(runtime, { code_id }) {
    const request = await issueCode(runtime, code_id);
    if (!request) {
        return;
    }
    const mail = renderMail({
        subject: 'Confirm your e-mail address for Plenum',
        heading: 'Confirm your e-mail address',
        paragraphs: [`Enter this code in the Plenum app. ${LIFETIME_TEXT}`],
        code: request.code,
        footer: "If you didn't ask for this code, ignore this message and don't pass the code on.",
    });
    await runtime.mailer.sendMail({ to: request.email, ...mail });
}

export async function sendPasswordResetMail(runtime, { code_id }) {
    const request = await issueCode(runtime, code_id);
    if (!request) {
        return;
    }
    const user = await runtime.database.queryOne(sql`
        SELECT email_confirmed FROM users WHERE email = ${request.email}`);
    const takeoverAdvice =
        'If someone else signed up with your address, a new password signs them out and makes the account ' +
        "yours. Don't add your equipment to an organisation that you don't recognise.";
    const mail = renderMail({
        subject: 'Reset your Plenum password',
        heading: 'Reset your password',
        paragraphs: [
            `Enter this code in the Plenum app to choose a new password. ${LIFETIME_TEXT}`,
            ...(user?.email_confirmed ? [] : [takeoverAdvice]),
        ],
        code: request.code,
        footer: "If you didn't ask for this code, ignore this message. Your password stays as it is.",
    });
    await runtime.mailer.sendMail({ to: request.email, ...mail });
}
