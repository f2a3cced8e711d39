import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { getAccessibleSite, getOrganisationSite } from '../sites/siteQueries.js';
import { requirePermissionOnUnits } from '../units/authoriseUnits.js';
import { getAccessibleUnit } from '../units/unitQueries.js';
import {
    createThreshold,
    deleteThreshold,
    getOrganisationThreshold,
    listThresholds,
    pickAuditedFields,
    updateThreshold,
} from './thresholds.js';

export function createThresholdRouter() {
    const router = Router();

    router.get('/sites/:siteId/thresholds', async ({ context, params, query }, response) => {
        const site = await getAccessibleSite(context, params.siteId);
        const unit = query.unit_id && (await getAccessibleUnit(context, query.unit_id));
        response.json(createSinglePage(await listThresholds(context.database, site.id, unit?.id)));
    });

    router.post('/sites/:siteId/thresholds', async ({ context, params, body }, response) => {
        const site = await getOrganisationSite(context, params.siteId);
        const attempt = {
            action: 'threshold.create',
            site_id: site.id,
            after: pickAuditedFields(body),
        };
        await requirePermissionOnUnits(context, 'threshold.write', attempt, body.unit_ids);
        response.status(201).json(await createThreshold(context, site, body));
    });

    router.put('/thresholds/:thresholdId', async ({ context, params, body }, response) => {
        const threshold = await getOrganisationThreshold(context, params.thresholdId);
        const attempt = {
            action: 'threshold.update',
            site_id: threshold.site_id,
            before: pickAuditedFields(threshold),
            after: pickAuditedFields({ ...threshold, ...body }),
        };
        await requirePermissionOnUnits(context, 'threshold.write', attempt, body.unit_ids);
        response.json(await updateThreshold(context, threshold, body));
    });

    router.delete('/thresholds/:thresholdId', async ({ context, params }, response) => {
        const threshold = await getOrganisationThreshold(context, params.thresholdId);
        await requirePermission(context, 'threshold.write', {
            action: 'threshold.delete',
            site_id: threshold.site_id,
            before: pickAuditedFields(threshold),
        });
        await deleteThreshold(context, threshold);
        response.status(204).end();
    });

    return router;
}
