import sql from 'sql-template-tag';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import { generateToken, hashToken } from '../secrets.js';
import { normaliseLabelText } from './credentials.js';
import { endGatewaySessions } from './gatewaySession.js';

/**
 * Replaces a gateway's secret and ends the connection that used the old one. Resolves to `serial` and the only copy
 * of the new `secret`, or to undefined for an unknown serial.
 */
export function rotateGatewaySecret(database, serialText, currentTime) {
    const secret = generateToken();

    return database.runTransaction(async (transaction) => {
        const gateway = await transaction.queryOne(sql`
            UPDATE gateways SET secret_hash = ${hashToken(secret)} WHERE serial = ${normaliseLabelText(serialText)}
            RETURNING id, org_id, site_id, serial, name`);
        if (!gateway) {
            return undefined;
        }
        const { id, org_id, site_id, serial, name } = gateway;
        await endGatewaySessions(transaction, [id]);
        if (org_id !== null) {
            await writeAuditEntries(transaction, [
                {
                    org_id,
                    site_id,
                    actor_type: 'system',
                    action: 'gateway.rotate_secret',
                    after: { serial, name },
                    at: currentTime,
                },
            ]);
        }
        return { serial, secret };
    });
}
