import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem } from '../http/problems.js';
import { limitFailedAttempts } from '../http/rateLimits.js';
import { lockOrganisationAsAdmin } from '../members/adminGuards.js';
import { verifySecret } from '../secrets.js';
import { normaliseLabelText } from './credentials.js';
import { publishSiteEquipment } from './gatewayChanges.js';
import { GATEWAY_COLUMNS } from './gatewayQueries.js';
import { endGatewaySessions } from './gatewaySession.js';

export async function claimGateway(context, site, input) {
    const gatewayId = await verifyClaimCode(context, input);

    return context.database.runTransaction(async (transaction) => {
        // A concurrent deletion of the organisation must see this gateway in order to unclaim it.
        await lockOrganisationAsAdmin(transaction, context.member);
        const { serial } = await lockClaimableGateway(transaction, gatewayId);
        const gateway = await assignGateway(
            transaction,
            gatewayId,
            { org_id: site.org_id, site_id: site.id, name: input.name || serial },
            context.clock.getCurrentTime(),
        );
        await writeAuditEntry(transaction, context, {
            action: 'gateway.claim',
            site_id: site.id,
            after: { serial, name: gateway.name },
        });
        return gateway;
    });
}

/** Resolves to the gateway's id. An unknown serial and a wrong code fail alike. */
export async function verifyClaimCode(context, input) {
    const serial = normaliseLabelText(input.serial);
    const gateway = await context.database.queryOne(sql`
        SELECT id, claim_code_hash, boot_id FROM gateways WHERE serial = ${serial}`);

    // The boot id is in the key so that the owner can lift a block that another account caused by restarting the bridge.
    const isCodeCorrect = await limitFailedAttempts(
        context,
        { claimPerUser: context.user.id, claimPerSerialAndBoot: `${serial} ${gateway?.boot_id}` },
        () => verifySecret(gateway?.claim_code_hash, normaliseLabelText(input.claim_code)),
    );
    if (!isCodeCorrect) {
        throw new Problem('code_invalid');
    }
    return gateway.id;
}

export async function lockClaimableGateway(transaction, gatewayId) {
    const gateway = await transaction.queryOne(sql`
        SELECT ${GATEWAY_COLUMNS} FROM gateways WHERE id = ${gatewayId} FOR NO KEY UPDATE`);
    if (gateway.org_id !== null) {
        throw new Problem('already_claimed');
    }
    if (!gateway.online) {
        throw new Problem('gateway_offline');
    }
    return gateway;
}

/** Gives a gateway that passed `lockClaimableGateway` its owner, and makes its bridge reconnect as claimed. */
export async function assignGateway(transaction, gatewayId, { org_id, site_id, name }, currentTime) {
    const gateway = await transaction.queryOne(sql`
        UPDATE gateways SET org_id = ${org_id}, site_id = ${site_id}, name = ${name}, claimed_at = ${currentTime}
        WHERE id = ${gatewayId}
        RETURNING ${GATEWAY_COLUMNS}`);
    await endGatewaySessions(transaction, [gatewayId]);
    publishSiteEquipment(transaction, gateway);
    return gateway;
}
