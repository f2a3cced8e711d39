import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { getOrganisationUnit } from '../units/unitQueries.js';
import { getAccessibleCommand } from './commandQueries.js';
import { getCommandPermission } from './commandValues.js';
import { createCommand, describeCommandAttempt } from './createCommand.js';

export function createCommandRouter() {
    const router = Router();

    router.post('/units/:unitId/commands', async ({ context, params, headers, body }, response) => {
        const unit = await getOrganisationUnit(context, params.unitId);
        await requirePermission(context, getCommandPermission(body), describeCommandAttempt(unit, body));
        response.status(201).json(await createCommand(context, unit, body, headers['idempotency-key']));
    });

    router.get('/commands/:commandId', async ({ context, params }, response) => {
        response.json(await getAccessibleCommand(context, params.commandId));
    });

    return router;
}
