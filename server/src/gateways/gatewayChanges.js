import sql from 'sql-template-tag';
import { clearSourceAlerts } from '../alerts/alerts.js';
import { resolveCommands } from '../commands/resolveCommands.js';
import { planUpdate } from '../ingest/planUpdate.js';
import { loadUnitStates } from '../ingest/unitStateTable.js';
import { removeUnitsFromPolicies } from '../policies/policies.js';
import { endGapsAtMove } from '../statistics/gaps.js';
import { closeOpenBuckets, storeBuckets } from '../statistics/storeBuckets.js';
import { removeUnitsFromThresholds } from '../thresholds/thresholds.js';
import { getOrganisationGateway } from './gatewayQueries.js';
import { endGatewaySessions } from './gatewaySession.js';

// The steps that moving, replacing and unclaiming a gateway and decommissioning a unit have in common.

/**
 * Ends the gateway's session, which also locks its row, and resolves to it with its `unitIds`. It is loaded anew,
 * because another admin can have moved or unclaimed it since the request was authorised.
 */
export async function lockGatewayForChange(transaction, context, gatewayId) {
    await endGatewaySessions(transaction, [gatewayId]);
    const gateway = await getOrganisationGateway({ ...context, database: transaction }, gatewayId);
    const units = await transaction.query(sql`SELECT id FROM units WHERE gateway_id = ${gatewayId}`);
    return { gateway, unitIds: units.map((unit) => unit.id) };
}

export async function failOpenCommands(transaction, { gateway, unitIds, reason }, currentTime) {
    const commands = await transaction.query(sql`
        SELECT id FROM commands
        WHERE gateway_id = ${gateway.id} AND state IN ('pending', 'sent') AND unit_id = ANY(${unitIds})
        ORDER BY id FOR UPDATE`);
    await resolveCommands(
        transaction,
        commands.map(({ id }) => ({ id, state: 'failed', reason })),
        currentTime,
    );
}

/** Ends the commands, alerts, policies and usage of units that leave the site of `gateway`. Their rows change next. */
export async function detachUnitsFromSite(transaction, context, { gateway, unitIds, reason }) {
    const currentTime = context.clock.getCurrentTime();
    await removeUnitsFromPolicies(transaction, context, gateway.site_id, unitIds);
    await removeUnitsFromThresholds(transaction, context, gateway.site_id, unitIds);
    await failOpenCommands(transaction, { gateway, unitIds, reason }, currentTime);
    await clearSourceAlerts(transaction, { unitIds }, currentTime);
    await closeOpenBuckets(transaction, unitIds, currentTime);
}

/** Keeps the backlog that a gateway has yet to send with the site that it is about to leave. */
export async function splitBacklogAtMove(transaction, gatewayId, currentTime) {
    const gateway = await transaction.queryOne(sql`
        SELECT org_id, site_id, claimed_at, moved_at FROM gateways WHERE id = ${gatewayId}`);
    const states = await loadUnitStates(transaction, gatewayId);
    const buckets = await endGapsAtMove(transaction, gateway, [...states.values()], currentTime);
    await storeBuckets(transaction, buckets, currentTime);
    await transaction.query(sql`UPDATE gateways SET moved_at = ${currentTime} WHERE id = ${gatewayId}`);
}

/** Ingest writes the summary with each message, which a gateway that is offline does not send. */
export async function updateUnitSummary(transaction, gateway, currentTime) {
    const session = { gateway, unitStates: await loadUnitStates(transaction, gateway.id) };
    const { unitSummary } = planUpdate({ session }, currentTime.getTime());
    await transaction.query(sql`UPDATE gateways SET unit_summary = ${unitSummary} WHERE id = ${gateway.id}`);
}

/** Announces a change to the set of gateways or units at the site of `gateway`. */
export function publishSiteEquipment(transaction, { org_id, site_id }) {
    transaction.publish({ topic: 'sites', org_id, site_id });
    transaction.publish({ topic: 'site_summaries', org_id, site_id });
}
