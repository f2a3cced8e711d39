import sql from 'sql-template-tag';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { clearAlerts, raiseAlerts } from './alerts.js';

export const GATEWAY_ALERT_TIMEOUT_MS = 5 * MINUTE_MS;
const UNIT_ALERT_TIMEOUT_MS = 10 * MINUTE_MS;

// Both sweeps lock the gateway's row, so that a report, a move or an unclaim cannot race with the alert.

/** A gateway's time without contact counts from `last_seen`, or from the end of the server's own downtime if that is later. */
export async function updateGatewayAlerts({ database, availabilityMonitor }) {
    const { availableSince, currentTime } = await availabilityMonitor.recordHeartbeat();
    const cutoffTime = addMilliseconds(currentTime, -GATEWAY_ALERT_TIMEOUT_MS);

    await database.runTransaction(async (transaction) => {
        const endedConditions = await transaction.query(sql`
            SELECT kind, gateway_id FROM alerts JOIN gateways ON gateways.id = gateway_id
            WHERE kind = 'gateway_offline' AND cleared_at IS NULL AND online
            FOR NO KEY UPDATE OF alerts SKIP LOCKED`);
        await clearAlerts(transaction, endedConditions, currentTime);

        const startedConditions = await transaction.query(sql`
            SELECT 'gateway_offline' AS kind, id AS gateway_id, json_build_object('last_seen', last_seen) AS evidence
            FROM gateways
            WHERE NOT online AND site_id IS NOT NULL AND greatest(last_seen, ${availableSince}) <= ${cutoffTime}
                AND NOT EXISTS (
                    SELECT FROM alerts WHERE source_id = gateways.id AND kind = 'gateway_offline' AND cleared_at IS NULL
                )
            FOR NO KEY UPDATE SKIP LOCKED`);
        await raiseAlerts(transaction, startedConditions, currentTime);
    });
}

/** A unit's unreachable time counts only while its gateway is reporting, which excludes outages of either end. */
export async function updateUnreachableUnitAlerts({ database, availabilityMonitor }) {
    const { availableSince, currentTime } = await availabilityMonitor.recordHeartbeat();

    await database.runTransaction(async (transaction) => {
        const endedConditions = await transaction.query(sql`
            SELECT kind, unit_id FROM alerts JOIN unit_states USING (unit_id)
            WHERE kind = 'unit_unreachable' AND cleared_at IS NULL AND reachable
            FOR NO KEY UPDATE OF alerts SKIP LOCKED`);
        await clearAlerts(transaction, endedConditions, currentTime);

        const startedConditions = await transaction.query(sql`
            SELECT 'unit_unreachable' AS kind, unit_id, json_build_object('last_seen', observed_at) AS evidence
            FROM unit_states
            JOIN units ON units.id = unit_id
            JOIN gateways ON gateways.id = units.gateway_id
            WHERE NOT reachable AND online
                AND greatest(observed_at, units.created_at, online_since, ${availableSince})
                    <= last_seen - ${UNIT_ALERT_TIMEOUT_MS} * interval '1 millisecond'
                AND NOT EXISTS (
                    SELECT FROM alerts WHERE source_id = units.id AND kind = 'unit_unreachable' AND cleared_at IS NULL
                )
            FOR NO KEY UPDATE OF gateways, unit_states SKIP LOCKED`);
        await raiseAlerts(transaction, startedConditions, currentTime);
    });
}
