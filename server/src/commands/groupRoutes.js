import { Router } from 'express';
import { getAuthorisedUnits } from '../units/authoriseUnits.js';
import { createCommandGroup, getAccessibleCommandGroup } from './commandGroups.js';
import { describeValue } from './commandValues.js';

export function createCommandGroupRouter() {
    const router = Router();

    router.post('/sites/:siteId/command-groups', async ({ context, params, headers, body }, response) => {
        const input = { kind: body.kind, value: body.value };
        const units = await getAuthorisedUnits(
            context,
            { siteId: params.siteId, unitIds: body.unit_ids },
            'unit.control',
            { action: `command.${input.kind}`, after: describeValue(input, input.value) },
        );
        response
            .status(201)
            .json(await createCommandGroup(context, units, input, headers['idempotency-key']));
    });

    router.get('/command-groups/:groupId', async ({ context, params }, response) => {
        response.json(await getAccessibleCommandGroup(context, params.groupId));
    });

    return router;
}
