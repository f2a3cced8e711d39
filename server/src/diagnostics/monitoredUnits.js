import sql from 'sql-template-tag';
import { raiseAlerts } from '../alerts/alerts.js';
import { OFFLINE_TIMEOUT_MS } from '../gateways/connectivity.js';
import { addMilliseconds } from '../time.js';

/** Returns the SQL condition for rows of `unit_states` whose values are current. */
export function matchFreshStates(currentTime) {
    return sql`reachable AND observed_at >= ${addMilliseconds(currentTime, -OFFLINE_TIMEOUT_MS)}`;
}

/**
 * Raises a sweep's conditions under their gateways' row locks, so that a move or an unclaim cannot race with an alert.
 * A locked gateway is left to the next sweep. The locks hold up ingest, so call this last in the transaction.
 */
export async function raiseUnitAlerts(transaction, conditions, currentTime) {
    if (conditions.length === 0) {
        return;
    }
    const units = await transaction.query(sql`
        SELECT units.id FROM units JOIN gateways ON gateways.id = gateway_id
        WHERE units.id = ANY(${conditions.map((condition) => condition.unit_id)})
        FOR NO KEY UPDATE OF gateways SKIP LOCKED`);
    const lockedUnitIds = new Set(units.map((unit) => unit.id));
    await raiseAlerts(
        transaction,
        conditions.filter((condition) => lockedUnitIds.has(condition.unit_id)),
        currentTime,
    );
}
