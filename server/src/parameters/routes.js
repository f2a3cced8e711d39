import { Router } from 'express';
import { requireReadPermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { requireFound } from '../http/problems.js';
import { getAccessibleUnit } from '../units/unitQueries.js';
import { getParameterHistory } from './parameterHistory.js';
import { findParameter, listUnitParameters } from './parameterQueries.js';

export function createParameterRouter() {
    const router = Router();

    router.get('/units/:unitId/parameters', async ({ context, params }, response) => {
        const unit = await getAccessibleUnit(context, params.unitId);
        requireReadPermission(context, 'parameter.read');
        response.json(createSinglePage(await listUnitParameters(context, unit.id)));
    });

    router.get('/units/:unitId/parameter-history', async ({ context, params, query }, response) => {
        const unit = await getAccessibleUnit(context, params.unitId);
        requireReadPermission(context, 'parameter.read');
        const parameter = requireFound(await findParameter(context, unit.id, query.code));
        response.json(await getParameterHistory(context, parameter, query.period));
    });

    return router;
}
