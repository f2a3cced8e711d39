import { keyBy, sortBy, uniqBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { canAccessSite, hasPermission } from '../access/roles.js';
import { describeViolation, findViolatedPolicies } from '../policies/checkCommands.js';
import { addMilliseconds } from '../time.js';
import { listUnitsById } from '../units/unitQueries.js';
import { publishCommands } from './commandQueries.js';
import { describeCurrentValue, getCommandPermission, getEffectiveCommand } from './commandValues.js';
import { resolveCommands } from './resolveCommands.js';

// Bulk commands never fill every slot, so a single command does not wait for a building to switch off.
const MAX_BULK_COMMANDS_IN_FLIGHT = 4;
const MAX_COMMANDS_IN_FLIGHT = 8;

export async function listGatewaysWithPendingCommands(database) {
    const rows = await database.query(sql`SELECT DISTINCT gateway_id FROM commands WHERE state = 'pending'`);
    return rows.map((row) => row.gateway_id);
}

/**
 * Moves the gateway's next commands from pending to sent, and resolves to their protocol messages. That commits
 * before anything is sent, so a crash can lose a command, which then expires, but never repeats one.
 */
export async function takeDispatchableCommands(runtime, session) {
    const currentTime = runtime.clock.getCurrentTime();
    const commands = selectNextCommands(await listOpenCommands(runtime.database, session, currentTime));
    if (commands.length === 0) {
        return [];
    }

    return runtime.database.runTransaction(async (transaction) => {
        const transactionRuntime = { ...runtime, database: transaction };
        const units = keyBy(
            await listUnitsById(
                transactionRuntime,
                commands.map((command) => command.unit_id),
            ),
            'id',
        );
        const members = keyBy(await listCommandMembers(transaction, session, commands), 'user_id');

        const checks = commands.map((command) => ({ command, unit: units[command.unit_id] }));
        const violatedPolicies = await findViolatedPolicies(
            transaction,
            checks.map(({ command, unit }) => ({ command: getEffectiveCommand(command), unit })),
        );

        const checkedCommands = checks.map(({ command, unit }, index) => ({
            command,
            unit,
            refusal: findRefusal(command, unit, members[command.user_id], violatedPolicies[index]),
        }));
        const refusals = checkedCommands
            .filter(({ refusal }) => refusal)
            .map(({ command, refusal }) => ({ id: command.id, state: 'failed', ...refusal }));
        await resolveCommands(transaction, refusals, currentTime);

        const bulkDeadline = addMilliseconds(currentTime, runtime.config.commandTimeoutMs);
        return markCommandsSent(
            transaction,
            checkedCommands.filter(({ refusal }) => !refusal),
            bulkDeadline,
        );
    });
}

/** Lists nothing once the session has ended, so that only one process dispatches. */
function listOpenCommands(database, { gateway, connectionId }, currentTime) {
    return database.query(sql`
        SELECT id, site_id, gateway_id, unit_id, actor_type, user_id, is_bulk, kind, param_code, value,
            previous_values, state
        FROM commands
        WHERE gateway_id = ${gateway.id}
            AND (state = 'sent' OR state = 'pending' AND expires_at > ${currentTime})
            AND EXISTS (SELECT FROM gateways WHERE id = ${gateway.id} AND connection_id = ${connectionId})
        ORDER BY sequence`);
}

/** Picks the oldest command of each idle unit. Units with a single command waiting go first. */
function selectNextCommands(openCommands) {
    const busyUnitIds = new Set(
        openCommands.filter(({ state }) => state === 'sent').map(({ unit_id }) => unit_id),
    );
    const waitingCommands = openCommands.filter(({ unit_id }) => !busyUnitIds.has(unit_id));
    const urgentUnitIds = new Set(
        waitingCommands.filter(({ is_bulk }) => !is_bulk).map(({ unit_id }) => unit_id),
    );
    const isUrgent = (command) => urgentUnitIds.has(command.unit_id);

    return sortBy(uniqBy(waitingCommands, 'unit_id'), (command) => !isUrgent(command)).filter(
        (command, index) =>
            busyUnitIds.size + index <
            (isUrgent(command) ? MAX_COMMANDS_IN_FLIGHT : MAX_BULK_COMMANDS_IN_FLIGHT),
    );
}

function listCommandMembers(transaction, { gateway }, commands) {
    return transaction.query(sql`
        SELECT user_id, role, site_ids FROM members
        WHERE org_id = ${gateway.org_id} AND status = 'active'
            AND user_id = ANY(${commands.map((command) => command.user_id)})`);
}

/** Repeats the checks whose outcome can have changed while the command waited. */
function findRefusal(command, unit, member, violatedPolicy) {
    if (!unit) {
        return { reason: 'the unit was retired' };
    }
    if (command.actor_type === 'system' && unit.maintenance_until) {
        return { reason: 'the unit is in maintenance mode' };
    }
    // A request that read the unit before a replacement or a move committed queues its command afterwards.
    if (unit.gateway_id !== command.gateway_id) {
        return { reason: 'the gateway was replaced' };
    }
    if (unit.site_id !== command.site_id) {
        return { reason: 'the gateway was moved' };
    }
    const isAuthorised =
        command.actor_type === 'system' ||
        (member &&
            canAccessSite(member, unit.site_id) &&
            hasPermission(member, getCommandPermission(command)));
    if (!isAuthorised) {
        return { reason: 'access was removed', is_denied: true };
    }
    return violatedPolicy && { ...describeViolation(violatedPolicy), is_denied: true };
}

async function markCommandsSent(transaction, commandsWithUnits, bulkDeadline) {
    const rows = commandsWithUnits.map(({ command, unit }) => ({
        id: command.id,
        address: unit.address,
        previous_values: describeCurrentValue(command, unit),
    }));
    const commands = await transaction.query(sql`
        UPDATE commands
        SET state = 'sent', previous_values = batch.previous_values,
            expires_at = CASE WHEN is_bulk THEN ${bulkDeadline} ELSE expires_at END
        FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (id uuid, address text, previous_values jsonb)
        WHERE commands.id = batch.id AND state = 'pending'
        RETURNING commands.id, org_id, site_id, user_id, address, kind, param_code, value, expires_at`);
    publishCommands(transaction, commands);

    return commands.map(({ id, address, kind, param_code, value, expires_at }) => ({
        id,
        address,
        kind,
        param_code,
        value,
        deadline: expires_at.getTime(),
    }));
}
