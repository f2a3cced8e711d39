import sql from 'sql-template-tag';
import { Problem } from '../http/problems.js';
import { consumeAttempt } from '../http/rateLimits.js';
import { enqueueJobs } from '../jobs/enqueueJobs.js';
import { findMailRecipient, findPushRecipient } from './recipients.js';

export async function getNotificationSettings({ database, pushRelay, user }) {
    const settings = await database.queryOne(sql`SELECT email_min_severity FROM users WHERE id = ${user.id}`);
    return { ...settings, push_available: Boolean(pushRelay) };
}

export async function updateMailSeverity({ database, user }, minSeverity) {
    await database.query(sql`UPDATE users SET email_min_severity = ${minSeverity} WHERE id = ${user.id}`);
}

/** A token belongs to the session that registered it last, so a phone never gets the alerts of its previous user. */
export function registerPushToken({ database, sessionId }, { token, platform, min_severity }) {
    return database.runTransaction(async (transaction) => {
        await transaction.query(sql`SELECT FROM sessions WHERE id = ${sessionId} FOR NO KEY UPDATE`);
        await transaction.query(sql`DELETE FROM push_tokens WHERE session_id = ${sessionId}`);
        await transaction.query(sql`
            INSERT INTO push_tokens (session_id, token, platform, min_severity)
            SELECT id, ${token}, ${platform}, ${min_severity} FROM sessions WHERE id = ${sessionId}
            ON CONFLICT (token) DO UPDATE
            SET (session_id, platform, min_severity) = (excluded.session_id, excluded.platform, excluded.min_severity)`);
    });
}

/** Enqueues a test on each channel that would carry a critical alert, and resolves to which those are. */
export async function enqueueTestNotification(context) {
    const { database, pushRelay, sessionId, user } = context;
    const [pushRecipient, mailRecipient] = await Promise.all([
        pushRelay && findPushRecipient(database, sessionId),
        findMailRecipient(database, user.id),
    ]);
    const channels = {
        push: Boolean(pushRecipient?.min_severity),
        email: Boolean(mailRecipient?.min_severity),
    };
    if (!channels.push && !channels.email) {
        throw new Problem('notifications_disabled');
    }
    await consumeAttempt(context, { testNotificationPerUser: user.id });
    await database.runTransaction(async (transaction) => {
        await enqueueJobs(transaction, 'sendTestPush', channels.push ? [{ session_id: sessionId }] : []);
        await enqueueJobs(transaction, 'sendTestMail', channels.email ? [{ user_id: user.id }] : []);
    });
    return channels;
}
