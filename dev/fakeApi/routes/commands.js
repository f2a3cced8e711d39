import { createId, createTimestamp } from '../factories';
import { findOrFail } from '../replies';

export const COMMAND_ROUTES = {
    'POST /units/{unitId}/commands': ({ state, user, organisationId, params, body }) => {
        const command = {
            id: createId(),
            org_id: organisationId,
            unit_id: findOrFail(state.units, params.unitId).id,
            user_id: user.id,
            param_code: null,
            state: 'pending',
            reason: null,
            created_at: createTimestamp(),
            resolved_at: null,
            ...body,
        };
        state.commands.push(command);
        return { status: 201, body: command };
    },

    'GET /commands/{commandId}': ({ state, params }) => ({
        status: 200,
        body: findOrFail(state.commands, params.commandId),
    }),
};
