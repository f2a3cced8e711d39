import sql from 'sql-template-tag';
import { GATEWAY_ALERT_TIMEOUT_MS } from '../alerts/connectivityAlerts.js';
import { enqueueJobs } from '../jobs/enqueueJobs.js';
import { addMilliseconds, SECOND_MS } from '../time.js';
import { matchRecipients } from './recipients.js';

// How long an alert waits for others at its site, so that one event makes one notification.
const CRITICAL_COLLECTION_MS = 5 * SECOND_MS;
const MAX_COLLECTION_MS = 60 * SECOND_MS;
// Gateways that lose the same connection were last seen up to one report interval apart.
const GATEWAY_REPORT_SPREAD_MS = 35 * SECOND_MS;

/** Marks the alerts of each site that is due as notified, and enqueues one job per device and per address. */
export function enqueueNotifications({ database, clock, pushRelay }) {
    return database.runTransaction(async (transaction) => {
        // One process at a time, or two could each take a part of one site's alerts.
        const { is_locked } = await transaction.queryOne(sql`
            SELECT pg_try_advisory_xact_lock(hashtext('enqueueNotifications')) AS is_locked`);
        const batches = is_locked ? await takeDueBatches(transaction, clock.getCurrentTime()) : [];
        if (batches.length === 0) {
            return;
        }
        const recipients = sql`
            json_to_recordset(${JSON.stringify(batches)})
                AS batch (org_id uuid, site_id uuid, severity alert_severity, alert_ids json)
            JOIN members ON ${matchRecipients(sql`batch.org_id`, sql`batch.site_id`)}`;

        const mailPayloads = await transaction.query(sql`
            SELECT user_id, alert_ids FROM ${recipients}
            JOIN users ON users.id = user_id
            WHERE email_confirmed AND email_min_severity <= severity`);
        await enqueueJobs(transaction, 'sendAlertMail', mailPayloads);

        if (pushRelay) {
            const pushPayloads = await transaction.query(sql`
                SELECT session_id, alert_ids FROM ${recipients}
                JOIN sessions USING (user_id)
                JOIN push_tokens ON session_id = sessions.id
                WHERE min_severity <= severity`);
            await enqueueJobs(transaction, 'sendAlertPush', pushPayloads);
        }
    });
}

function takeDueBatches(transaction, currentTime) {
    const gatewayCutoffTime = addMilliseconds(currentTime, -GATEWAY_ALERT_TIMEOUT_MS);
    return transaction.query(sql`
        WITH pending AS (
            SELECT id, site_id, severity, raised_at FROM alerts
            WHERE cleared_at IS NULL AND notified_at IS NULL
                AND NOT EXISTS (SELECT FROM units WHERE id = alerts.unit_id AND maintenance_until > ${currentTime})
        ), due_sites AS (
            SELECT site_id FROM pending
            GROUP BY site_id
            HAVING min(raised_at) <= ${addMilliseconds(currentTime, -MAX_COLLECTION_MS)}
                OR min(raised_at) FILTER (WHERE severity = 'critical')
                    <= ${addMilliseconds(currentTime, -CRITICAL_COLLECTION_MS)}
                AND NOT EXISTS (
                    SELECT FROM gateways
                    WHERE gateways.site_id = pending.site_id AND last_seen > ${gatewayCutoffTime}
                        AND last_seen <= ${addMilliseconds(gatewayCutoffTime, GATEWAY_REPORT_SPREAD_MS)}
                )
        ), notified AS (
            UPDATE alerts SET notified_at = ${currentTime}
            WHERE id IN (
                SELECT id FROM alerts WHERE id IN (SELECT id FROM pending JOIN due_sites USING (site_id))
                FOR NO KEY UPDATE SKIP LOCKED
            )
            RETURNING id, org_id, site_id, severity
        )
        SELECT org_id, site_id, max(severity) AS severity, array_agg(id) AS alert_ids
        FROM notified GROUP BY org_id, site_id`);
}
