import { Router } from 'express';
import { createSinglePage } from '../database/pagination.js';
import { describeUnitPolicies } from '../policies/describePolicies.js';
import { getOrganisationSite } from '../sites/siteQueries.js';
import { searchUnits } from './searchUnits.js';
import { getAccessibleUnit } from './unitQueries.js';

export function createUnitRouter() {
    const router = Router();

    router.get('/units', async ({ context, query }, response) => {
        response.json(createSinglePage(await searchUnits(context, query)));
    });

    router.get('/units/:unitId', async ({ context, params }, response) => {
        const unit = await getAccessibleUnit(context, params.unitId);
        const [site, policies] = await Promise.all([
            getOrganisationSite(context, unit.site_id),
            describeUnitPolicies(context, unit),
        ]);
        response.json({ ...unit, site, policies });
    });

    return router;
}
