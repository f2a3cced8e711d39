import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { getOrganisationSite } from '../sites/siteQueries.js';
import { claimGateway } from './claimGateway.js';
import { normaliseLabelText } from './credentials.js';
import { createGatewayLifeCycleRouter } from './lifeCycleRoutes.js';

export function createGatewayRouter() {
    const router = Router();

    router.post('/gateways/claim', async ({ context, body }, response) => {
        const site = await getOrganisationSite(context, body.site_id);
        await requirePermission(context, 'gateway.claim', {
            site_id: site.id,
            after: { serial: normaliseLabelText(body.serial) },
        });
        response.status(201).json(await claimGateway(context, site, body));
    });

    router.use(createGatewayLifeCycleRouter());

    return router;
}
