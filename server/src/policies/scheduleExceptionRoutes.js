import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { getAccessibleSite, getOrganisationSite } from '../sites/siteQueries.js';
import {
    createScheduleException,
    deleteScheduleException,
    getOrganisationException,
    listScheduleExceptions,
    pickExceptionFields,
} from './scheduleExceptions.js';

export function createScheduleExceptionRouter() {
    const router = Router();

    router.get('/sites/:siteId/schedule-exceptions', async ({ context, params }, response) => {
        const site = await getAccessibleSite(context, params.siteId);
        response.json(createSinglePage(await listScheduleExceptions(context, site.id)));
    });

    router.post('/sites/:siteId/schedule-exceptions', async ({ context, params, body }, response) => {
        const site = await getOrganisationSite(context, params.siteId);
        await requirePermission(context, 'policy.write', {
            action: 'schedule_exception.create',
            site_id: site.id,
            after: pickExceptionFields(body),
        });
        response.status(201).json(await createScheduleException(context, site, body));
    });

    router.delete('/schedule-exceptions/:exceptionId', async ({ context, params }, response) => {
        const exception = await getOrganisationException(context, params.exceptionId);
        await requirePermission(context, 'policy.write', {
            action: 'schedule_exception.delete',
            site_id: exception.site_id,
            before: pickExceptionFields(exception),
        });
        await deleteScheduleException(context, exception.id);
        response.status(204).end();
    });

    return router;
}
