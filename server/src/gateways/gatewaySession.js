import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from 'plenum-bridge/protocol';
import sql from 'sql-template-tag';
import { CloseError } from '../http/socketServer.js';
import { loadUnitStates } from '../ingest/unitStateTable.js';

/**
 * Makes a connection the gateway's only one, and returns its session.
 *
 * The session caches the gateway's row and its units' states, so that ingest reads nothing. Each of its writes is
 * conditional on `connectionId`. Whatever else changes those rows must first call `endGatewaySessions`.
 */
export function openGatewaySession({ database, clock }, credentials, handshake) {
    const connectionId = randomUUID();
    const clockOffsetMs = clock.getCurrentTime().getTime() - handshake.bridge_time;

    return database.runTransaction(async (transaction) => {
        const gateway = await transaction.queryOne(sql`
            UPDATE gateways
            SET connection_id = ${connectionId}, model = ${handshake.model}, firmware = ${handshake.firmware},
                boot_id = ${handshake.boot_id}, stream_id = ${handshake.stream_id},
                last_sequence = CASE WHEN stream_id = ${handshake.stream_id} THEN last_sequence ELSE 0 END
            WHERE id = ${credentials.id} AND secret_hash = ${credentials.secret_hash}
            RETURNING id, org_id, site_id, claimed_at, moved_at, last_sequence, unit_summary`);
        if (!gateway) {
            throw createSessionEndedError();
        }
        transaction.publish({ topic: 'gateway_sessions', ids: [gateway.id] });
        const { last_sequence, unit_summary, ...identity } = gateway;
        return {
            gateway: identity,
            connectionId,
            clockOffsetMs,
            lastSequence: last_sequence,
            unitSummary: unit_summary,
            unitStates: await loadUnitStates(transaction, gateway.id),
        };
    });
}

/** Locks the gateways and invalidates their sessions in every process. The bridges reconnect after the commit. */
export async function endGatewaySessions(transaction, gatewayIds) {
    await transaction.query(sql`UPDATE gateways SET connection_id = NULL WHERE id = ANY(${gatewayIds})`);
    transaction.publish({ topic: 'gateway_sessions', ids: gatewayIds });
}

/** Locks the gateway's row for a write by this session, or throws if the session has ended. */
export async function lockGatewaySession(transaction, { gateway, connectionId }) {
    const row = await transaction.queryOne(sql`
        SELECT FROM gateways WHERE id = ${gateway.id} AND connection_id = ${connectionId} FOR NO KEY UPDATE`);
    if (!row) {
        throw createSessionEndedError();
    }
}

export function createSessionEndedError() {
    return new CloseError(CLOSE_CODES.sessionEnded, 'session ended');
}
