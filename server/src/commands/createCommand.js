import { isMatch } from 'lodash-es';
import sql from 'sql-template-tag';
import { Problem } from '../http/problems.js';
import { requireAllowedCommand } from '../policies/checkCommands.js';
import { COMMAND_COLUMNS } from './commandQueries.js';
import {
    describeCurrentValue,
    describeValue,
    getEffectiveCommand,
    parseCommandValue,
} from './commandValues.js';
import { enqueueCommands } from './enqueueCommands.js';

/** Returns the audit fields of a command that was refused before it was stored. */
export function describeCommandAttempt(unit, input) {
    return {
        action: `command.${input.kind}`,
        site_id: unit.site_id,
        unit_id: unit.id,
        before: describeCurrentValue(input, unit),
        after: describeValue(input, input.value),
    };
}

/** Creates a user's single command, or returns the one that an earlier request with the same key created. */
export async function createCommand(context, unit, input, idempotencyKey) {
    const request = {
        kind: input.kind,
        parameter: input.parameter,
        param_code: input.parameter?.code ?? null,
        value: parseCommandValue(unit, input),
        idempotency_key: idempotencyKey,
    };
    const earlierCommand = await findRepeatedCommand(context, unit, request);
    if (earlierCommand) {
        return earlierCommand;
    }
    await requireAllowedCommand(
        context,
        unit,
        getEffectiveCommand(request),
        describeCommandAttempt(unit, request),
    );
    if (!unit.online) {
        throw new Problem(unit.gateway_online ? 'unit_unreachable' : 'gateway_offline');
    }
    const [command] = await context.database.runTransaction((transaction) =>
        enqueueCommands(transaction, context, [
            { ...request, unit, user_id: context.user.id, is_bulk: false },
        ]),
    );
    // No row means that a concurrent request with the same key committed first.
    return command ?? findRepeatedCommand(context, unit, request);
}

async function findRepeatedCommand({ database, user }, unit, { kind, param_code, value, idempotency_key }) {
    if (idempotency_key === undefined) {
        return undefined;
    }
    const command = await database.queryOne(sql`
        SELECT ${COMMAND_COLUMNS} FROM commands WHERE user_id = ${user.id} AND idempotency_key = ${idempotency_key}`);
    if (command && !isMatch(command, { unit_id: unit.id, kind, param_code, value })) {
        throw new Problem('idempotency_conflict');
    }
    return command;
}
