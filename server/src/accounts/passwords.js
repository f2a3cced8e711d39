import { dictionary } from '@zxcvbn-ts/language-common';
import sql from 'sql-template-tag';
import { createFieldProblem } from '../http/problems.js';
import { limitFailedAttempts } from '../http/rateLimits.js';
import { hashSecret, verifySecret } from '../secrets.js';
import { deleteCodes } from './mailedCodes.js';
import { lockUser } from './users.js';

const MIN_DISTINCT_CHARACTERS = 4;

/** Throws an error on `field` when a password that a user has chosen is easy to guess. */
export function requireStrongPassword(password, field) {
    const isCommon = dictionary['passwords-common'].includes(password.toLowerCase());
    if (isCommon || new Set(password).size < MIN_DISTINCT_CHARACTERS) {
        throw createFieldProblem(field, 'This password is too easy to guess. Choose another.');
    }
}

export async function changePassword(context, { current_password, new_password }) {
    const { database, user, sessionId } = context;
    requireStrongPassword(new_password, 'new_password');
    const credentials = await database.queryOne(sql`SELECT password_hash FROM users WHERE id = ${user.id}`);
    const isPasswordCorrect = await limitFailedAttempts(
        context,
        { passwordChangePerSession: sessionId },
        () => verifySecret(credentials?.password_hash, current_password),
    );
    if (!isPasswordCorrect) {
        throw createWrongPasswordProblem();
    }
    const passwordHash = await hashSecret(new_password);

    await database.runTransaction(async (transaction) => {
        // A reset that committed since the check must not be overwritten.
        const lockedUser = await lockUser(transaction, user.id);
        if (lockedUser.password_hash !== credentials.password_hash) {
            throw createWrongPasswordProblem();
        }
        await replacePassword(transaction, user, { passwordHash, retainedSessionId: sessionId });
    });
}

/** Ends the user's sessions, except `retainedSessionId`, and withdraws their reset codes. */
export async function replacePassword(transaction, user, { passwordHash, retainedSessionId = null }) {
    await transaction.query(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${user.id}`);
    await transaction.query(sql`
        DELETE FROM sessions WHERE user_id = ${user.id} AND id IS DISTINCT FROM ${retainedSessionId}`);
    await deleteCodes(transaction, user.email, 'password_reset');
}

function createWrongPasswordProblem() {
    return createFieldProblem('current_password', "This isn't your current password.");
}
