import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { findParameter } from '../parameters/parameterQueries.js';
import { getOrganisationUnit } from '../units/unitQueries.js';
import { getAccessibleCommand } from './commandQueries.js';
import { getCommandPermission } from './commandValues.js';
import { createCommand, describeCommandAttempt } from './createCommand.js';

export function createCommandRouter() {
    const router = Router();

    router.post('/units/:unitId/commands', async ({ context, params, headers, body }, response) => {
        const unit = await getOrganisationUnit(context, params.unitId);
        const { kind, value, param_code } = body;
        const parameter =
            kind === 'parameter' ? await findParameter(context, unit.id, param_code) : undefined;
        const input = { kind, value, parameter };
        await requirePermission(context, getCommandPermission(input), describeCommandAttempt(unit, input));
        response.status(201).json(await createCommand(context, unit, input, headers['idempotency-key']));
    });

    router.get('/commands/:commandId', async ({ context, params }, response) => {
        response.json(await getAccessibleCommand(context, params.commandId));
    });

    return router;
}
