import sql from 'sql-template-tag';
import { hasPermission } from '../access/roles.js';

/** Records the state and the parameters of the units of new alerts. A reopened alert keeps its first snapshot. */
export async function storeSnapshots(transaction, alerts) {
    const alertIds = alerts
        .filter((alert) => alert.unit_id && alert.occurrence_count === 1)
        .map(({ id }) => id);
    if (alertIds.length === 0) {
        return;
    }
    await transaction.query(sql`
        INSERT INTO alert_snapshots (alert_id, org_id, state, parameters)
        SELECT alerts.id, alerts.org_id,
            jsonb_build_object(
                'power', power, 'mode', mode, 'setpoint', setpoint, 'room_temp', room_temp, 'fan', fan,
                'error_code', error_code, 'reachable', reachable
            ),
            (
                SELECT coalesce(jsonb_agg(jsonb_build_object(
                    'code', code, 'label', label, 'value', value, 'value_type', value_type, 'unit', unit,
                    'quantity', quantity
                ) ORDER BY writable, sort_index), '[]')
                FROM parameters WHERE unit_id = alerts.unit_id AND value IS NOT NULL
            )
        FROM alerts JOIN unit_states USING (unit_id)
        WHERE alerts.id = ANY(${alertIds}) AND observed_at IS NOT NULL`);
}

/** Resolves to null for an alert without a snapshot. `parameters` is null for a member who may not read them. */
export async function findSnapshot({ database, member }, alertId) {
    const snapshot = await database.queryOne(sql`
        SELECT state, CASE WHEN ${hasPermission(member, 'parameter.read')} THEN parameters END AS parameters
        FROM alert_snapshots WHERE alert_id = ${alertId}`);
    return snapshot ?? null;
}
