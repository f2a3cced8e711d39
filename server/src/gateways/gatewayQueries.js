import sql from 'sql-template-tag';
import { requireFound } from '../http/problems.js';
import { selectUnits } from '../units/unitQueries.js';

export const GATEWAY_COLUMNS = sql`id, org_id, site_id, serial, name, model, firmware, online, last_seen`;

/** Loads a gateway for a request, which must then be authorised. */
export async function getOrganisationGateway({ database, member }, gatewayId) {
    return requireFound(
        await database.queryOne(sql`
            SELECT ${GATEWAY_COLUMNS} FROM gateways WHERE id = ${gatewayId} AND org_id = ${member.org_id}`),
    );
}

export function listGatewayUnits(runtime, gatewayId) {
    return selectUnits(runtime, sql`WHERE gateways.id = ${gatewayId} ORDER BY address`);
}

export function listSiteGateways({ database }, siteId) {
    return database.query(sql`
        SELECT ${GATEWAY_COLUMNS} FROM gateways WHERE site_id = ${siteId} ORDER BY claimed_at, serial`);
}

export function listGatewaysById({ database }, gatewayIds) {
    return database.query(sql`SELECT ${GATEWAY_COLUMNS} FROM gateways WHERE id = ANY(${gatewayIds})`);
}
