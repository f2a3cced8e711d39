import { pick } from 'lodash-es';
import sql from 'sql-template-tag';
import { clearSourceAlerts } from '../alerts/alerts.js';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { createFieldProblem, requireFound } from '../http/problems.js';
import { lockOrganisationAsAdmin } from '../members/adminGuards.js';
import { getOrganisationSite } from '../sites/siteQueries.js';
import { recordFormerUnitNames } from '../statistics/formerUnitNames.js';
import { assignGateway, lockClaimableGateway, verifyClaimCode } from './claimGateway.js';
import {
    detachUnitsFromSite,
    failOpenCommands,
    lockGatewayForChange,
    publishSiteEquipment,
    splitBacklogAtMove,
    updateUnitSummary,
} from './gatewayChanges.js';
import { GATEWAY_COLUMNS } from './gatewayQueries.js';
import { unclaimGateways } from './unclaimGateways.js';

export function pickGatewayFields(gateway) {
    return pick(gateway, ['serial', 'name']);
}

function describeGatewayAtSite(gateway, site) {
    return { ...pickGatewayFields(gateway), site_id: site.id, site_name: site.name };
}

/** A session does not cache the name, so the gateway stays connected. */
export function renameGateway(context, gatewayId, name) {
    return context.database.runTransaction(async (transaction) => {
        const previous = requireFound(
            await transaction.queryOne(sql`
                SELECT serial, name FROM gateways WHERE id = ${gatewayId} AND org_id = ${context.member.org_id}
                FOR NO KEY UPDATE`),
        );
        const gateway = await transaction.queryOne(sql`
            UPDATE gateways SET name = ${name} WHERE id = ${gatewayId} RETURNING ${GATEWAY_COLUMNS}`);
        await writeAuditEntry(transaction, context, {
            action: 'gateway.update',
            site_id: gateway.site_id,
            before: previous,
            after: pickGatewayFields(gateway),
        });
        publishSiteEquipment(transaction, gateway);
        return gateway;
    });
}

export function moveGateway(context, gatewayId, newSite) {
    return context.database.runTransaction(async (transaction) => {
        const { gateway, unitIds } = await lockGatewayForChange(transaction, context, gatewayId);
        if (gateway.site_id === newSite.id) {
            throw createFieldProblem('site_id', 'The gateway is already at this site.');
        }
        const oldSite = await getOrganisationSite({ ...context, database: transaction }, gateway.site_id);
        await clearSourceAlerts(transaction, { gatewayIds: [gatewayId] }, context.clock.getCurrentTime());
        await detachUnitsFromSite(transaction, context, {
            gateway,
            unitIds,
            reason: 'the gateway was moved',
        });
        await splitBacklogAtMove(transaction, gatewayId, context.clock.getCurrentTime());
        await recordFormerUnitNames(transaction, unitIds, newSite.id);

        await transaction.query(sql`UPDATE units SET site_id = ${newSite.id} WHERE id = ANY(${unitIds})`);
        const movedGateway = await transaction.queryOne(sql`
            UPDATE gateways SET site_id = ${newSite.id} WHERE id = ${gatewayId} RETURNING ${GATEWAY_COLUMNS}`);

        // A manager reads only the entries of their own sites, so each site gets one.
        for (const site of [oldSite, newSite]) {
            await writeAuditEntry(transaction, context, {
                action: 'gateway.move',
                site_id: site.id,
                before: describeGatewayAtSite(gateway, oldSite),
                after: describeGatewayAtSite(gateway, newSite),
            });
        }
        publishSiteEquipment(transaction, gateway);
        publishSiteEquipment(transaction, movedGateway);
        return movedGateway;
    });
}

/** Claims the gateway whose `serial` and `claim_code` are in `input`, and hands it the units of the old one. */
export async function replaceGateway(context, oldGatewayId, input) {
    const newGatewayId = await verifyClaimCode(context, input);

    return context.database.runTransaction(async (transaction) => {
        const currentTime = context.clock.getCurrentTime();
        await lockOrganisationAsAdmin(transaction, context.member);
        const { gateway, unitIds } = await lockGatewayForChange(transaction, context, oldGatewayId);
        const { serial } = await lockClaimableGateway(transaction, newGatewayId);
        await failOpenCommands(
            transaction,
            { gateway, unitIds, reason: 'the gateway was replaced' },
            currentTime,
        );
        await clearSourceAlerts(transaction, { gatewayIds: [oldGatewayId] }, currentTime);

        const name = gateway.name === gateway.serial ? serial : gateway.name;
        const newGateway = await assignGateway(transaction, newGatewayId, { ...gateway, name }, currentTime);
        await transferUnits(transaction, unitIds, newGateway, currentTime);
        await unclaimGateways(transaction, [oldGatewayId]);

        await writeAuditEntry(transaction, context, {
            action: 'gateway.replace',
            site_id: gateway.site_id,
            before: pickGatewayFields(gateway),
            after: pickGatewayFields(newGateway),
        });
        return newGateway;
    });
}

async function transferUnits(transaction, unitIds, gateway, currentTime) {
    await transaction.query(sql`UPDATE units SET gateway_id = ${gateway.id} WHERE id = ANY(${unitIds})`);
    await transaction.query(sql`
        UPDATE alerts SET gateway_id = ${gateway.id} WHERE source_id = ANY(${unitIds}) AND cleared_at IS NULL`);
    // The old gateway's readings must not look live, and the units' unreachable time counts only from now.
    await transaction.query(sql`UPDATE unit_states SET reachable = false WHERE unit_id = ANY(${unitIds})`);
    await transaction.query(sql`UPDATE gateways SET online_since = ${currentTime} WHERE id = ${gateway.id}`);
    await updateUnitSummary(transaction, gateway, currentTime);
}

export function unclaimGateway(context, gatewayId) {
    return context.database.runTransaction(async (transaction) => {
        const { gateway, unitIds } = await lockGatewayForChange(transaction, context, gatewayId);
        await clearSourceAlerts(transaction, { gatewayIds: [gatewayId] }, context.clock.getCurrentTime());
        await detachUnitsFromSite(transaction, context, {
            gateway,
            unitIds,
            reason: 'the gateway was released',
        });
        await unclaimGateways(transaction, [gatewayId]);
        await writeAuditEntry(transaction, context, {
            action: 'gateway.unclaim',
            site_id: gateway.site_id,
            before: { ...pickGatewayFields(gateway), unit_count: unitIds.length },
        });
        publishSiteEquipment(transaction, gateway);
    });
}
