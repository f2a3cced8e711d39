import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { consumeAttempt } from '../http/rateLimits.js';
import { enqueueJobs } from '../jobs/enqueueJobs.js';
import { hashSecret } from '../secrets.js';
import { addMilliseconds } from '../time.js';
import { markEmailConfirmed } from './emailConfirmation.js';
import { CODE_LIFETIME_MS, consumeCode, createCodeRequest, verifyCode } from './mailedCodes.js';
import { replacePassword, requireStrongPassword } from './passwords.js';
import { createSession } from './sessions.js';
import { lockUser, normaliseEmail } from './users.js';

/**
 * Resolves to the request's id, which is random for an unknown address. Attempts count against one request, so a
 * third party can neither use up nor replace the code that the address's owner asked for.
 */
export async function requestPasswordReset(context, input, ipAddress) {
    const email = normaliseEmail(input.email);
    await consumeAttempt(context, {
        resetMailPerIpAndEmail: `${ipAddress} ${email}`,
        resetMailPerIp: ipAddress,
    });

    return context.database.runTransaction(async (transaction) => {
        if (!(await transaction.queryOne(sql`SELECT FROM users WHERE email = ${email} FOR KEY SHARE`))) {
            return randomUUID();
        }
        const codeId = await createCodeRequest(transaction, {
            purpose: 'password_reset',
            email,
            expiresAt: addMilliseconds(context.clock.getCurrentTime(), CODE_LIFETIME_MS),
        });
        await enqueueJobs(transaction, 'sendPasswordResetMail', [{ code_id: codeId }]);
        return codeId;
    });
}

/** Ends every session, and resolves to the tokens of a new one. */
export async function resetPassword(context, { reset_id, code, new_password }, ipAddress) {
    const { database, clock } = context;
    requireStrongPassword(new_password, 'new_password');
    const owner = await database.queryOne(sql`
        SELECT users.id, email FROM mailed_codes JOIN users USING (email) WHERE mailed_codes.id = ${reset_id}`);
    const codeId = await verifyCode(
        context,
        { purpose: 'password_reset', email: owner?.email ?? '', codeId: reset_id, code },
        ipAddress,
    );
    const passwordHash = await hashSecret(new_password);

    return database.runTransaction(async (transaction) => {
        const user = await lockUser(transaction, owner.id);
        await consumeCode(transaction, codeId);
        await replacePassword(transaction, user, { passwordHash });
        await markEmailConfirmed(transaction, context, user);
        return createSession(transaction, user.id, clock.getCurrentTime());
    });
}
