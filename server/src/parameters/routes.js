import { Router } from 'express';
import { requireReadPermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { getAccessibleUnit } from '../units/unitQueries.js';
import { listUnitParameters } from './parameterQueries.js';

export function createParameterRouter() {
    const router = Router();

    router.get('/units/:unitId/parameters', async ({ context, params }, response) => {
        const unit = await getAccessibleUnit(context, params.unitId);
        requireReadPermission(context, 'parameter.read');
        response.json(createSinglePage(await listUnitParameters(context, unit.id)));
    });

    return router;
}
