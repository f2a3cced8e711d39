import sql from 'sql-template-tag';
import { addMilliseconds, MINUTE_MS } from '../time.js';

/** A gateway or a unit that has not been heard from for longer than this is offline. */
export const OFFLINE_TIMEOUT_MS = 2 * MINUTE_MS;

export function markGatewaysOffline({ database, clock }) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -OFFLINE_TIMEOUT_MS);
    return database.runTransaction(async (transaction) => {
        const gateways = await transaction.query(sql`
            UPDATE gateways SET online = false
            WHERE id IN (
                SELECT id FROM gateways WHERE online AND last_seen < ${cutoffTime} FOR NO KEY UPDATE SKIP LOCKED
            )
            RETURNING id, org_id, site_id, ARRAY(SELECT id FROM units WHERE gateway_id = gateways.id) AS unit_ids`);
        gateways.forEach((gateway) => publishConnectivityChange(transaction, gateway, gateway.unit_ids));
    });
}

/** A gateway's `online` is part of its units' rows and of its site's counts. */
export function publishConnectivityChange(transaction, { id, org_id, site_id }, unitIds) {
    if (org_id !== null) {
        transaction.publish({ topic: 'gateways', org_id, site_id, ids: [id] });
        transaction.publish({ topic: 'units', org_id, site_id, ids: unitIds });
        transaction.publish({ topic: 'site_summaries', org_id, site_id });
    }
}
