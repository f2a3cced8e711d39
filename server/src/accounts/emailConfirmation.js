import sql from 'sql-template-tag';
import { consumeAttempt } from '../http/rateLimits.js';
import { enqueueJobs } from '../jobs/enqueueJobs.js';
import { activateInvites } from '../members/activateInvites.js';
import { addMilliseconds } from '../time.js';
import { CODE_LIFETIME_MS, consumeCode, createCodeRequest, deleteCodes, verifyCode } from './mailedCodes.js';
import { lockUser } from './users.js';

export async function requestEmailConfirmation(context) {
    const { database, clock, user } = context;
    await consumeAttempt(context, { confirmationMailPerUser: user.id });

    await database.runTransaction(async (transaction) => {
        await lockUser(transaction, user.id);
        await deleteCodes(transaction, user.email, 'email_confirmation');
        const codeId = await createCodeRequest(transaction, {
            purpose: 'email_confirmation',
            email: user.email,
            expiresAt: addMilliseconds(clock.getCurrentTime(), CODE_LIFETIME_MS),
        });
        await enqueueJobs(transaction, 'sendConfirmationMail', [{ code_id: codeId }]);
    });
}

/**
 * Confirms the signed-in user's address with a code mailed to it, and resolves to that code's row.
 * @param {'invite' | 'email_confirmation'} purpose
 */
export async function confirmEmailWithCode(context, { purpose, code }, ipAddress) {
    const { database, user } = context;
    const codeId = await verifyCode(context, { purpose, email: user.email, code }, ipAddress);

    return database.runTransaction(async (transaction) => {
        await markEmailConfirmed(transaction, context, await lockUser(transaction, user.id));
        return consumeCode(transaction, codeId);
    });
}

/** Proof of the address also accepts every open invite to it. `user` must be locked. */
export async function markEmailConfirmed(transaction, { clock }, user) {
    await transaction.query(sql`UPDATE users SET email_confirmed = true WHERE id = ${user.id}`);
    await activateInvites(transaction, { clock }, user);
}
