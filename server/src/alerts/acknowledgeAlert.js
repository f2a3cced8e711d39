import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem, requireFound } from '../http/problems.js';

/** Returns the audit fields of an acknowledgement. */
export function describeAcknowledgement(alert, note) {
    return {
        action: 'alert.acknowledge',
        site_id: alert.site_id,
        unit_id: alert.has_unit ? alert.unit_id : null,
        before: { state: alert.state },
        after: { state: 'acknowledged', title: alert.title, note },
    };
}

/** The first acknowledgement stands. Its author can repeat the request, so a retry after a lost reply succeeds. */
export function acknowledgeAlert(context, alert, note) {
    const { database, clock, user } = context;
    return database.runTransaction(async (transaction) => {
        const current = requireFound(
            await transaction.queryOne(sql`
                SELECT state, ack_by, ack_note FROM alerts WHERE id = ${alert.id} FOR NO KEY UPDATE`),
        );
        if (current.ack_by === user.id && current.ack_note === note) {
            return;
        }
        if (current.state !== 'open') {
            throw new Problem(current.state === 'cleared' ? 'alert_cleared' : 'alert_acknowledged');
        }
        await transaction.query(sql`
            UPDATE alerts SET ack_at = ${clock.getCurrentTime()}, ack_by = ${user.id}, ack_note = ${note}
            WHERE id = ${alert.id}`);
        await writeAuditEntry(transaction, context, describeAcknowledgement(alert, note));
        transaction.publish({ topic: 'alerts', org_id: alert.org_id, site_id: alert.site_id });
    });
}
