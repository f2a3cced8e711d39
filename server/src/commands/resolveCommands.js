import { keyBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import { publishCommandQueues, publishCommands } from './commandQueries.js';
import { describeValue } from './commandValues.js';

/**
 * Gives open commands their final state and their audit entry. One that is already resolved is left alone.
 * @param {object[]} resolutions Each has `id` and `state`, and optionally `reason`, the `value` read back, and
 *     `is_denied` with the refusing `policy_name`.
 */
export async function resolveCommands(transaction, resolutions, currentTime) {
    if (resolutions.length === 0) {
        return;
    }
    const commands = await transaction.query(sql`
        UPDATE commands SET state = resolution.state, reason = resolution.reason, resolved_at = ${currentTime}
        FROM json_to_recordset(${JSON.stringify(resolutions)}) AS resolution (id uuid, state text, reason text)
        WHERE commands.id = resolution.id AND commands.state IN ('pending', 'sent')
        RETURNING commands.*`);

    const resolutionsById = keyBy(resolutions, 'id');
    await writeAuditEntries(
        transaction,
        commands.map((command) => createAuditEntry(command, resolutionsById[command.id], currentTime)),
    );
    publishCommands(transaction, commands);
    publishCommandQueues(transaction, commands);
}

/** Stores the `result` messages of gateway sessions. A gateway can answer only its own commands, and only once. */
export async function storeCommandResults(transaction, messages, currentTime) {
    if (messages.length === 0) {
        return;
    }
    const commands = await transaction.query(sql`
        SELECT * FROM commands WHERE id = ANY(${messages.map(({ result }) => result.id)}) ORDER BY id FOR UPDATE`);
    const commandsById = keyBy(commands, 'id');

    const resolutions = [];
    for (const { session, result } of messages) {
        const command = commandsById[result.id];
        if (command?.gateway_id !== session.gateway.id) {
            continue;
        }
        const reason = result.outcome === 'failed' ? result.reason || 'refused by the equipment' : null;
        const resolution = { id: result.id, state: result.outcome, reason, value: result.value };
        if (command.state === 'sent') {
            resolutions.push(resolution);
        } else if (command.state === 'expired' && !command.has_late_result) {
            await storeLateResult(transaction, command, resolution, currentTime);
        }
    }
    await resolveCommands(transaction, resolutions, currentTime);
}

/** The command stays expired, since its user was told so. A second entry records what the equipment did. */
async function storeLateResult(transaction, command, resolution, currentTime) {
    await transaction.query(sql`UPDATE commands SET has_late_result = true WHERE id = ${command.id}`);
    const reason = resolution.reason ?? 'confirmed after the command had expired';
    await writeAuditEntries(transaction, [createAuditEntry(command, { ...resolution, reason }, currentTime)]);
}

function createAuditEntry(command, resolution, currentTime) {
    const isActorDeleted = command.actor_type === 'user' && command.user_id === null;
    const failureResult = resolution.is_denied ? 'denied' : 'failed';
    const requested = describeValue(command, command.value);
    const after = describeValue(command, resolution.value ?? command.value);
    return {
        org_id: command.org_id,
        site_id: command.site_id,
        unit_id: command.unit_id,
        actor_type: isActorDeleted ? 'deleted_user' : command.actor_type,
        user_id: command.user_id,
        policy_name: resolution.policy_name ?? command.policy_name,
        action: `command.${command.kind}`,
        before: command.previous_values,
        after: resolution.state === 'failed' && resolution.value ? { ...after, requested } : after,
        result: resolution.state === 'applied' ? 'ok' : failureResult,
        reason: resolution.reason,
        at: currentTime,
    };
}
