import sql from 'sql-template-tag';
import { matchAccessibleRows } from '../access/authorisation.js';
import { hasPermission } from '../access/roles.js';
import { addMilliseconds, SECOND_MS } from '../time.js';

// A phone's connection renews its subscriptions every 30 s, and never cancels one that another phone may share.
const SUBSCRIPTION_LIFETIME_MS = 45 * SECOND_MS;

/** Asks the units' gateways to poll their parameters fast. Units that the member may not read are ignored. */
export async function renewParameterSubscriptions({ database, clock }, member, unitIds) {
    if (unitIds.length === 0 || !hasPermission(member, 'parameter.read')) {
        return;
    }
    const expiresAt = addMilliseconds(clock.getCurrentTime(), SUBSCRIPTION_LIFETIME_MS);
    await changeSubscriptions(
        database,
        sql`INSERT INTO parameter_subscriptions (unit_id, org_id, expires_at)
            SELECT id, org_id, ${expiresAt} FROM units
            WHERE id = ANY(${unitIds}) AND ${matchAccessibleRows(member, sql`org_id`, sql`site_id`)}
            ORDER BY id
            ON CONFLICT (unit_id) DO UPDATE SET expires_at = excluded.expires_at`,
    );
}

export function expireParameterSubscriptions({ database, clock }) {
    return changeSubscriptions(
        database,
        sql`DELETE FROM parameter_subscriptions WHERE expires_at <= ${clock.getCurrentTime()}`,
    );
}

export async function listSubscribedAddresses(database, gatewayId) {
    const units = await database.query(sql`
        SELECT address FROM parameter_subscriptions JOIN units ON units.id = unit_id
        WHERE gateway_id = ${gatewayId}
        ORDER BY address`);
    return units.map((unit) => unit.address);
}

function changeSubscriptions(database, statement) {
    return database.runTransaction(async (transaction) => {
        const units = await transaction.query(sql`
            WITH changed AS (${statement} RETURNING unit_id)
            SELECT gateway_id FROM units JOIN changed ON unit_id = units.id WHERE gateway_id IS NOT NULL`);
        if (units.length > 0) {
            transaction.publish({
                topic: 'parameter_subscriptions',
                ids: units.map((unit) => unit.gateway_id),
            });
        }
    });
}
