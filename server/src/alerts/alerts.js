import { uniqBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import { ALERT_KINDS } from './alertKinds.js';
import { storeSnapshots } from './snapshots.js';

export const REOPEN_WINDOW_MS = 10 * MINUTE_MS;
const RETENTION_MS = 730 * DAY_MS;

/**
 * Opens an alert for each condition that has no open or acknowledged one. A condition that returns within
 * REOPEN_WINDOW_MS reopens its last alert, which keeps its acknowledgement and is not notified again.
 *
 * @param {{ kind, unit_id?, gateway_id?, code?, severity?, evidence? }[]} conditions Each names a unit or a gateway.
 *     That source, `kind` and `code` are the identity. `code` defaults to the kind, and `severity` to the kind's.
 * @returns {Promise<{ id, org_id, site_id, unit_id, occurrence_count }[]>} The new and the reopened alerts.
 */
export async function raiseAlerts(transaction, conditions, currentTime) {
    if (conditions.length === 0) {
        return [];
    }
    const rows = uniqBy(
        conditions.map(completeCondition),
        (row) => `${row.source_id} ${row.kind} ${row.code}`,
    );
    const alerts = await transaction.query(sql`
        WITH conditions AS (
            SELECT input.*, sites.org_id, sites.id AS site_id, sites.timezone, units.brand,
                gateways.id AS gateway_id, coalesce(units.name, gateways.name) AS source_name,
                latest.id AS latest_id, latest.cleared_at,
                latest.site_id = sites.id AND latest.clear_reason = 'resolved'
                    AND latest.cleared_at >= ${addMilliseconds(currentTime, -REOPEN_WINDOW_MS)} AS is_recurrence
            FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS input (
                source_id uuid, unit_id uuid, kind text, code text, severity alert_severity, evidence jsonb
            )
            LEFT JOIN units ON units.id = input.unit_id
            JOIN gateways ON gateways.id = coalesce(units.gateway_id, input.source_id)
            JOIN sites ON sites.id = gateways.site_id
            LEFT JOIN LATERAL (
                SELECT id, site_id, cleared_at, clear_reason FROM alerts
                WHERE (source_id, kind, code) = (input.source_id, input.kind, input.code)
                ORDER BY sequence DESC LIMIT 1
            ) AS latest ON true
            WHERE latest.id IS NULL OR latest.cleared_at IS NOT NULL
        ), reopened AS (
            UPDATE alerts
            SET cleared_at = NULL, clear_reason = NULL, occurrence_count = occurrence_count + 1,
                severity = conditions.severity, evidence = conditions.evidence
            FROM conditions
            WHERE alerts.id = latest_id AND is_recurrence AND alerts.cleared_at IS NOT NULL
            RETURNING alerts.id, alerts.org_id, alerts.site_id, alerts.unit_id, occurrence_count, conditions.cleared_at
        ), recurrences AS (
            INSERT INTO alert_recurrences (alert_id, occurrence, cleared_at, reopened_at)
            SELECT id, occurrence_count, cleared_at, ${currentTime} FROM reopened
        ), opened AS (
            INSERT INTO alerts (
                org_id, site_id, unit_id, gateway_id, source_name, brand, kind, code, severity, evidence,
                raised_at, raised_on
            )
            SELECT org_id, site_id, unit_id, gateway_id, source_name, brand, kind, code, severity, evidence,
                ${currentTime}, (${currentTime}::timestamptz AT TIME ZONE timezone)::date
            FROM conditions WHERE is_recurrence IS NOT TRUE
            ORDER BY source_id, kind, code
            ON CONFLICT DO NOTHING
            RETURNING id, org_id, site_id, unit_id, occurrence_count
        )
        SELECT id, org_id, site_id, unit_id, occurrence_count FROM reopened UNION ALL SELECT * FROM opened`);
    await storeSnapshots(transaction, alerts);
    publishAlertChanges(transaction, alerts);
    return alerts;
}

function completeCondition({ kind, unit_id, gateway_id, code = kind, severity, evidence = {} }) {
    return {
        source_id: unit_id ?? gateway_id,
        unit_id,
        kind,
        code,
        severity: severity ?? ALERT_KINDS[kind].severity,
        evidence,
    };
}

/**
 * Clears the alerts of conditions that have ended.
 * @param {{ kind, unit_id?, gateway_id?, code? }[]} conditions Without `code`, every code of the kind is cleared.
 */
export async function clearAlerts(transaction, conditions, currentTime) {
    if (conditions.length === 0) {
        return;
    }
    const rows = conditions.map(({ kind, unit_id, gateway_id, code }) => ({
        source_id: unit_id ?? gateway_id,
        kind,
        code,
    }));
    const alerts = await transaction.query(sql`
        UPDATE alerts SET cleared_at = ${currentTime}, clear_reason = 'resolved'
        FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS input (source_id uuid, kind text, code text)
        WHERE (alerts.source_id, alerts.kind) = (input.source_id, input.kind)
            AND (input.code IS NULL OR alerts.code = input.code) AND cleared_at IS NULL
        RETURNING org_id, site_id, unit_id`);
    publishAlertChanges(transaction, alerts);
}

/**
 * Clears every alert of units and gateways that leave their site. Call it after `endGatewaySessions`: it also resets
 * the units' fault and filter state, so that the next reading of a moved unit raises them at its new site.
 */
export async function clearSourceAlerts(transaction, { unitIds = [], gatewayIds = [] }, currentTime) {
    const alerts = await transaction.query(sql`
        UPDATE alerts SET cleared_at = ${currentTime}, clear_reason = 'source_removed'
        WHERE source_id = ANY(${[...unitIds, ...gatewayIds]}) AND cleared_at IS NULL
        RETURNING org_id, site_id, unit_id`);
    await transaction.query(sql`
        UPDATE unit_states SET error_code = NULL, filter_dirty = NULL
        WHERE unit_id = ANY(${unitIds}) AND (error_code IS NOT NULL OR filter_dirty)`);
    publishAlertChanges(transaction, alerts);
}

export async function deleteOldAlerts({ database, clock }) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -RETENTION_MS);
    await database.query(sql`DELETE FROM alerts WHERE cleared_at < ${cutoffTime}`);
}

/** The counts of open alerts are part of the list of sites and of each unit's row. */
function publishAlertChanges(transaction, alerts) {
    for (const { org_id, site_id, unit_id } of alerts) {
        transaction.publish({ topic: 'alerts', org_id, site_id });
        transaction.publish({ topic: 'site_summaries', org_id, site_id });
        if (unit_id) {
            transaction.publish({ topic: 'units', org_id, site_id, ids: [unit_id] });
        }
    }
}
