import sql from 'sql-template-tag';

export const GATEWAY_COLUMNS = sql`id, org_id, site_id, serial, name, model, firmware, online, last_seen`;

export function listSiteGateways({ database }, siteId) {
    return database.query(sql`
        SELECT ${GATEWAY_COLUMNS} FROM gateways WHERE site_id = ${siteId} ORDER BY claimed_at, serial`);
}

export function listGatewaysById({ database }, gatewayIds) {
    return database.query(sql`SELECT ${GATEWAY_COLUMNS} FROM gateways WHERE id = ANY(${gatewayIds})`);
}
