import sql from 'sql-template-tag';
import { selectAlerts } from '../alerts/alertQueries.js';
import { REOPEN_WINDOW_MS } from '../alerts/alerts.js';
import { renderMail } from '../mail/renderMail.js';
import { addMilliseconds } from '../time.js';
import { createAlertMail, createAlertPush, TEST_MAIL, TEST_PUSH } from './messages.js';
import { findMailRecipient, findPushRecipient, matchRecipients } from './recipients.js';

export async function sendAlertPush(runtime, { session_id, alert_ids }) {
    const recipient = await findPushRecipient(runtime.database, session_id);
    const alerts = recipient ? await listDeliverableAlerts(runtime, recipient, alert_ids) : [];
    if (alerts.length > 0) {
        await deliverPush(runtime, recipient, createAlertPush(alerts));
    }
}

export async function sendAlertMail(runtime, { user_id, alert_ids }) {
    const recipient = await findMailRecipient(runtime.database, user_id);
    const alerts = recipient ? await listDeliverableAlerts(runtime, recipient, alert_ids) : [];
    if (alerts.length > 0) {
        await runtime.mailer.sendMail({ to: recipient.email, ...renderMail(createAlertMail(alerts)) });
    }
}

export async function sendTestPush(runtime, { session_id }) {
    const recipient = await findPushRecipient(runtime.database, session_id);
    if (recipient) {
        await deliverPush(runtime, recipient, TEST_PUSH);
    }
}

export async function sendTestMail({ database, mailer }, { user_id }) {
    const recipient = await findMailRecipient(database, user_id);
    if (recipient) {
        await mailer.sendMail({ to: recipient.email, ...renderMail(TEST_MAIL) });
    }
}

/**
 * A retry can run hours after the job was enqueued, so access and settings are checked now. An alert that has just
 * cleared is still sent, because it may reopen, and then it gets no second notification.
 */
function listDeliverableAlerts({ database, clock }, { user_id, min_severity }, alertIds) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -REOPEN_WINDOW_MS);
    return selectAlerts(
        database,
        sql`WHERE id = ANY(${alertIds}) AND severity >= ${min_severity}
            AND (cleared_at IS NULL OR cleared_at >= ${cutoffTime})
            AND EXISTS (
                SELECT FROM members
                WHERE user_id = ${user_id} AND ${matchRecipients(sql`alerts.org_id`, sql`alerts.site_id`)}
            )`,
    );
}

async function deliverPush({ database, pushRelay }, recipient, message) {
    if (!pushRelay) {
        throw new Error('PUSH_RELAY_URL is not set in this process');
    }
    const { isTokenDead } = await pushRelay.sendPush(recipient, message);
    if (isTokenDead) {
        await database.query(sql`DELETE FROM push_tokens WHERE token = ${recipient.token}`);
    }
}
