import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem } from '../http/problems.js';
import { limitFailedAttempts } from '../http/rateLimits.js';
import { verifySecret } from '../secrets.js';
import { normaliseLabelText } from './credentials.js';
import { GATEWAY_COLUMNS } from './gatewayQueries.js';
import { endGatewaySessions } from './gatewaySession.js';

export async function claimGateway(context, site, input) {
    const gatewayId = await verifyClaimCode(context, input);

    return context.database.runTransaction(async (transaction) => {
        const { serial } = await lockClaimableGateway(transaction, gatewayId);
        const gateway = await transaction.queryOne(sql`
            UPDATE gateways
            SET org_id = ${site.org_id}, site_id = ${site.id}, name = ${input.name || serial},
                claimed_at = ${context.clock.getCurrentTime()}
            WHERE id = ${gatewayId}
            RETURNING ${GATEWAY_COLUMNS}`);
        await endGatewaySessions(transaction, [gatewayId]);
        await writeAuditEntry(transaction, context, {
            action: 'gateway.claim',
            site_id: site.id,
            after: { serial, name: gateway.name },
        });
        transaction.publish({ topic: 'sites', org_id: site.org_id, site_id: site.id });
        transaction.publish({ topic: 'site_summaries', org_id: site.org_id, site_id: site.id });
        return gateway;
    });
}

/** Resolves to the gateway's id. An unknown serial and a wrong code fail alike. */
export async function verifyClaimCode(context, input) {
    const serial = normaliseLabelText(input.serial);
    const gateway = await context.database.queryOne(sql`
        SELECT id, claim_code_hash, boot_id FROM gateways WHERE serial = ${serial}`);

    // The boot id is in the key so that the owner can lift a stranger's block by restarting the bridge.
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
