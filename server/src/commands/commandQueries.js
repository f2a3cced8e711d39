import sql from 'sql-template-tag';
import { requireSiteAccess } from '../access/authorisation.js';
import { publishRows } from '../database/publishRows.js';
import { requireFound } from '../http/problems.js';

export const COMMAND_COLUMNS = sql`
    id, org_id, site_id, unit_id, user_id, group_id, kind, param_code, value, state, reason, created_at, resolved_at`;

export async function getAccessibleCommand(context, commandId) {
    const command = requireFound(
        await context.database.queryOne(sql`
            SELECT ${COMMAND_COLUMNS} FROM commands WHERE id = ${commandId} AND org_id = ${context.member.org_id}`),
    );
    requireSiteAccess(context, command.site_id);
    return command;
}

export function listCommandsById({ database }, commandIds) {
    return database.query(sql`SELECT ${COMMAND_COLUMNS} FROM commands WHERE id = ANY(${commandIds})`);
}

/** Announces users' commands on /live. Nobody follows the system's there. */
export function publishCommands(transaction, commands) {
    const userCommands = commands.filter((command) => command.user_id !== null);
    publishRows(transaction, 'commands', userCommands);
}

/** Tells the processes that hold these commands' gateways to dispatch. */
export function publishCommandQueues(transaction, commands) {
    if (commands.length > 0) {
        transaction.publish({ topic: 'command_queues', ids: commands.map((command) => command.gateway_id) });
    }
}
