import sql from 'sql-template-tag';
import { endGatewaySessions } from './gatewaySession.js';

/**
 * Makes gateways claimable again. Their units are decommissioned, so their history stays with the organisation and
 * the next owner starts with new units. The caller writes the audit entry and publishes the sites.
 */
export async function unclaimGateways(transaction, gatewayIds) {
    if (gatewayIds.length === 0) {
        return;
    }
    await endGatewaySessions(transaction, gatewayIds);
    await transaction.query(sql`UPDATE units SET gateway_id = NULL WHERE gateway_id = ANY(${gatewayIds})`);
    await transaction.query(sql`
        UPDATE gateways SET org_id = NULL, site_id = NULL, claimed_at = NULL, name = NULL, unit_summary = NULL
        WHERE id = ANY(${gatewayIds})`);
}
