import sql from 'sql-template-tag';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { COMMAND_COLUMNS, publishCommandQueues } from './commandQueries.js';
import { describeCurrentValue } from './commandValues.js';
import { resolveCommands } from './resolveCommands.js';

const BULK_QUEUE_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Stores validated commands as pending, in the order given, and resolves to their rows.
 * @param {object[]} requests Each has `unit`, `kind`, `value` and `is_bulk`, and either `user_id` or, from the
 *     system, `policy_name`. `param_code` with `parameter`, `group_id` and `idempotency_key` are optional.
 */
export async function enqueueCommands(transaction, { clock, config }, requests) {
    const currentTime = clock.getCurrentTime();
    const rows = requests.map(({ unit, ...request }) => ({
        org_id: unit.org_id,
        site_id: unit.site_id,
        gateway_id: unit.gateway_id,
        unit_id: unit.id,
        actor_type: request.user_id ? 'user' : 'system',
        previous_values: describeCurrentValue(request, unit),
        expires_at: addMilliseconds(
            currentTime,
            request.is_bulk ? BULK_QUEUE_TIMEOUT_MS : config.commandTimeoutMs,
        ),
        ...request,
    }));
    const commands = await transaction.query(sql`
        INSERT INTO commands (
            org_id, site_id, gateway_id, unit_id, actor_type, user_id, policy_name, group_id, idempotency_key,
            is_bulk, kind, param_code, value, previous_values, expires_at, created_at
        )
        SELECT org_id, site_id, gateway_id, unit_id, actor_type, user_id, policy_name, group_id, idempotency_key,
            is_bulk, kind, param_code, value, previous_values, expires_at, ${currentTime}
        FROM json_populate_recordset(NULL::commands, ${JSON.stringify(rows)})
        ON CONFLICT (user_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO NOTHING
        RETURNING ${COMMAND_COLUMNS}`);

    await failReplacedCommands(transaction, commands, currentTime);
    publishCommandQueues(transaction, rows);
    return commands;
}

async function failReplacedCommands(transaction, newCommands, currentTime) {
    const replacedCommands = await transaction.query(sql`
        SELECT queued.id
        FROM commands AS newer
        JOIN commands AS queued USING (gateway_id, unit_id, kind)
        WHERE newer.id = ANY(${newCommands.map((command) => command.id)})
            AND queued.state = 'pending' AND queued.is_bulk AND queued.sequence < newer.sequence
        FOR UPDATE OF queued SKIP LOCKED`);
    await resolveCommands(
        transaction,
        replacedCommands.map(({ id }) => ({ id, state: 'failed', reason: 'replaced by a newer command' })),
        currentTime,
    );
}
