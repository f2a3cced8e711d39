import { Router } from 'express';
import { getAccessibleSite } from '../sites/siteQueries.js';
import { getMonthlyReport } from './monthlyReport.js';

export function createReportRouter() {
    const router = Router();

    router.get('/sites/:siteId/report', async ({ context, params, query }, response) => {
        const site = await getAccessibleSite(context, params.siteId);
        response.json(await getMonthlyReport(context, site, query.month));
    });

    return router;
}
