import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../time.js';
import { resolveCommands } from './resolveCommands.js';

// The audit trail is the lasting record of a command.
export const COMMAND_RETENTION_MS = 7 * DAY_MS;

/** Expires commands past their deadline, and the queue of a gateway that has gone offline. */
export async function expireCommands({ database, clock, metrics }) {
    const currentTime = clock.getCurrentTime();
    const expiredCount = await database.runTransaction(async (transaction) => {
        const commands = await transaction.query(sql`
            SELECT commands.id FROM commands JOIN gateways ON gateways.id = gateway_id
            WHERE state IN ('pending', 'sent')
                AND (expires_at <= ${currentTime} OR state = 'pending' AND is_bulk AND NOT gateways.online)
            FOR UPDATE OF commands SKIP LOCKED`);
        await resolveCommands(
            transaction,
            commands.map(({ id }) => ({ id, state: 'expired', reason: 'no reply from the gateway' })),
            currentTime,
        );
        return commands.length;
    });
    metrics.commandEvents.inc({ event: 'expired' }, expiredCount);
}

export async function deleteOldCommands({ database, clock }) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -COMMAND_RETENTION_MS);
    await database.query(sql`DELETE FROM commands WHERE resolved_at < ${cutoffTime}`);
}
