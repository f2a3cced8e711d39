import sql from 'sql-template-tag';
import { createApiClient } from '../apiClient.js';
import { startGatewayFleet } from '../gatewayFleet.js';
import { getCredentials, ROLES } from './accounts.js';
import { UNCLAIMED_EQUIPMENT } from './siteDefinitions.js';

export class LookupError extends Error {}

/**
 * Starts the emulated gateways of the server's database, and returns the handle through which seed steps, fault
 * controls and browser tests reach the API and the equipment. Lookups by name ignore case.
 */
export async function startDemo(server, fleetOptions) {
    const { database } = server;
    const fleet = await startGatewayFleet(server, fleetOptions);

    async function queryByName(subject, name, query) {
        const rows = await database.query(sql`${query} AND lower(name) = lower(trim(${name}))`);
        if (rows.length !== 1) {
            throw new LookupError(`Expected one ${subject} named "${name}", found ${rows.length}.`);
        }
        return rows[0];
    }

    function getSite(name) {
        return queryByName('site', name, sql`SELECT * FROM sites WHERE true`);
    }

    function getUnit(name) {
        return queryByName('unit', name, sql`SELECT * FROM units WHERE gateway_id IS NOT NULL`);
    }

    async function getGateway(name) {
        const { id } = await queryByName('gateway', name, sql`SELECT id FROM gateways WHERE true`);
        return fleet.getGateway(id);
    }

    /** Changes a unit at the equipment, as its wall controller or a fault would. */
    async function updateUnit(name, changes) {
        const unit = await getUnit(name);
        fleet.getGateway(unit.gateway_id).emulator.updateUnit(unit.address, changes);
    }

    /** Provisions a gateway if all are claimed. */
    async function getUnclaimedGateway() {
        const rows = await database.query(sql`SELECT id FROM gateways WHERE org_id IS NULL ORDER BY serial`);
        const gateway = rows.map(({ id }) => fleet.getGateway(id)).find(Boolean);
        return gateway ?? fleet.addGateway(UNCLAIMED_EQUIPMENT);
    }

    /** With `includeRefreshTokens`, every user must sign in again. */
    async function expireTokens({ includeRefreshTokens = false } = {}) {
        await database.query(sql`
            UPDATE session_tokens
            SET access_expires_at = 'epoch',
                refresh_expires_at = CASE WHEN ${includeRefreshTokens} THEN 'epoch' ELSE refresh_expires_at END`);
    }

    return {
        server,
        clients: Object.fromEntries(
            ROLES.map((role) => [role, createApiClient(server, getCredentials(role))]),
        ),
        addGateway: fleet.addGateway,
        waitForReports: fleet.waitForReports,
        getSite,
        getUnit,
        getGateway,
        getUnclaimedGateway,
        updateUnit,
        expireTokens,
        stop: fleet.stop,
    };
}
