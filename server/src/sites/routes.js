import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { listSiteGateways } from '../gateways/gatewayQueries.js';
import { listSiteUnits } from '../units/unitQueries.js';
import { getAccessibleSite, getOrganisationSite, listSiteSummaries } from './siteQueries.js';
import { createSite, deleteSite, pickSiteFields, updateSite } from './sites.js';

export function createSiteRouter() {
    const router = Router();

    router.get('/sites', async ({ context }, response) => {
        response.json(createSinglePage(await listSiteSummaries(context)));
    });

    router.post('/sites', async ({ context, body }, response) => {
        await requirePermission(context, 'site.create', { after: pickSiteFields(body) });
        response.status(201).json(await createSite(context, body));
    });

    router.get('/sites/:siteId', async ({ context, params }, response) => {
        const site = await getAccessibleSite(context, params.siteId);
        const [gateways, units] = await Promise.all([
            listSiteGateways(context, site.id),
            listSiteUnits(context, site.id),
        ]);
        response.json({ ...site, gateways, units });
    });

    router.put('/sites/:siteId', async ({ context, params, body }, response) => {
        const site = await getOrganisationSite(context, params.siteId);
        await requirePermission(context, 'site.update', {
            site_id: site.id,
            before: pickSiteFields(site),
            after: pickSiteFields(body),
        });
        response.json(await updateSite(context, site.id, body));
    });

    router.delete('/sites/:siteId', async ({ context, params }, response) => {
        const site = await getOrganisationSite(context, params.siteId);
        await requirePermission(context, 'site.delete', { site_id: site.id, before: pickSiteFields(site) });
        await deleteSite(context, site.id);
        response.status(204).end();
    });

    return router;
}
