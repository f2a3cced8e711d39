import { Router } from 'express';
import { requireReadPermission } from '../access/authorisation.js';
import { getAccessibleSite } from '../sites/siteQueries.js';
import { listAuditEntries } from './listAuditEntries.js';

export function createAuditRouter() {
    const router = Router();

    router.get('/audit', async (request, response) => {
        const { context, query } = request;
        if (query.site_id) {
            await getAccessibleSite(context, query.site_id);
        }
        requireReadPermission(context, 'audit.read');
        response.json(await listAuditEntries(context, query));
    });

    return router;
}
