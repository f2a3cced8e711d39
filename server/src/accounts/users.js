import sql from 'sql-template-tag';
import { Problem } from '../http/problems.js';

export function normaliseEmail(email) {
    return email.normalize('NFC').toLowerCase();
}

/** Serialises the changes to one account. Take this lock before any organisation's. */
export async function lockUser(transaction, userId) {
    const user = await transaction.queryOne(sql`
        SELECT id, email, email_confirmed, password_hash FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    if (!user) {
        throw new Problem('unauthenticated');
    }
    return user;
}
