import { createId, createTimestamp } from '../factories';
import { findOrFail } from '../replies';

export function createCommand({ state, user, organisationId }, unit, fields) {
    const command = {
        id: createId(),
        org_id: organisationId,
        unit_id: unit.id,
        user_id: user.id,
        param_code: null,
        state: 'pending',
        reason: null,
        created_at: createTimestamp(),
        resolved_at: null,
        ...fields,
    };
    state.commands.push(command);
    return command;
}

export const COMMAND_ROUTES = {
    'POST /units/{unitId}/commands': (context) => ({
        status: 201,
        body: createCommand(context, findOrFail(context.state.units, context.params.unitId), context.body),
    }),

    'GET /commands/{commandId}': ({ state, params }) => ({
        status: 200,
        body: findOrFail(state.commands, params.commandId),
    }),
};
