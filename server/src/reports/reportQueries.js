import sql from 'sql-template-tag';
import { describeAlert } from '../alerts/alertKinds.js';

// A filter is `{ siteId, startTime, endTime }`, with both times included.

const MAX_ALERT_COUNT = 30;

function selectRaisedAlerts({ siteId, startTime, endTime }) {
    return sql`
        SELECT *, date_part('epoch', ack_at - raised_at) / 60 AS minutes_to_acknowledge,
            date_part('epoch', cleared_at - raised_at) / 60 AS minutes_to_clear
        FROM alerts WHERE site_id = ${siteId} AND raised_at BETWEEN ${startTime} AND ${endTime}`;
}

/** One row for each severity that occurred, the worst first. */
export function summariseAlerts({ database }, filter) {
    return database.query(sql`
        SELECT severity, count(*) AS raised_count, count(ack_at) AS acknowledged_count,
            count(cleared_at) AS cleared_count,
            percentile_cont(0.5) WITHIN GROUP (ORDER BY minutes_to_acknowledge) AS median_minutes_to_acknowledge,
            percentile_cont(0.5) WITHIN GROUP (ORDER BY minutes_to_clear) AS median_minutes_to_clear
        FROM (${selectRaisedAlerts(filter)}) AS raised_alerts
        GROUP BY severity
        ORDER BY severity DESC`);
}

/** The most severe alerts. Notes and users are left out, because the report goes to a client. */
export async function listReportAlerts({ database }, filter) {
    const alerts = await database.query(sql`
        ${selectRaisedAlerts(filter)} ORDER BY severity DESC, raised_at, sequence LIMIT ${MAX_ALERT_COUNT}`);
    return alerts.map((alert) => ({
        title: describeAlert(alert).title,
        source_name: alert.source_name,
        severity: alert.severity,
        raised_at: alert.raised_at,
        minutes_to_acknowledge: alert.minutes_to_acknowledge,
        minutes_to_clear: alert.minutes_to_clear,
    }));
}

/** Counts each policy's applied and refused commands. The audit knows a policy only by its name at the time. */
export function listPolicyActivity({ database }, { siteId, startTime, endTime }) {
    return database.query(sql`
        SELECT policy_name AS name,
            (SELECT min(type) FROM policies WHERE site_id = ${siteId} AND name = policy_name) AS type,
            count(*) FILTER (WHERE result = 'ok') AS applied_count,
            count(*) FILTER (WHERE result = 'denied') AS refused_count
        FROM audit_entries
        WHERE site_id = ${siteId} AND at BETWEEN ${startTime} AND ${endTime}
            AND policy_name IS NOT NULL AND action LIKE 'command.%'
            AND (result = 'ok' AND actor_type = 'system' OR result = 'denied' AND actor_type <> 'system')
        GROUP BY policy_name
        ORDER BY applied_count DESC, policy_name`);
}
