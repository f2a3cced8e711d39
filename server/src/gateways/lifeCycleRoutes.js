import { Router } from 'express';
import { requirePermission, requireReadPermission, requireSiteAccess } from '../access/authorisation.js';
import { getOrganisationSite } from '../sites/siteQueries.js';
import { getOrganisationUnit } from '../units/unitQueries.js';
import { normaliseLabelText } from './credentials.js';
import { decommissionUnit, describeDecommissioning } from './decommissionUnit.js';
import { getOrganisationGateway, listGatewayUnits } from './gatewayQueries.js';
import {
    moveGateway,
    pickGatewayFields,
    renameGateway,
    replaceGateway,
    unclaimGateway,
} from './lifeCycle.js';

function requireGatewayUpdate(context, gateway, attempt) {
    return requirePermission(context, 'gateway.update', {
        site_id: gateway.site_id,
        before: pickGatewayFields(gateway),
        ...attempt,
    });
}

export function createGatewayLifeCycleRouter() {
    const router = Router();

    router.get('/gateways/:gatewayId', async ({ context, params }, response) => {
        const gateway = await getOrganisationGateway(context, params.gatewayId);
        requireSiteAccess(context, gateway.site_id);
        requireReadPermission(context, 'gateway.read');
        const [site, units] = await Promise.all([
            getOrganisationSite(context, gateway.site_id),
            listGatewayUnits(context, gateway.id),
        ]);
        response.json({ ...gateway, site, units });
    });

    router.patch('/gateways/:gatewayId', async ({ context, params, body }, response) => {
        const gateway = await getOrganisationGateway(context, params.gatewayId);
        await requireGatewayUpdate(context, gateway, { after: { serial: gateway.serial, name: body.name } });
        response.json(await renameGateway(context, gateway.id, body.name));
    });

    router.delete('/gateways/:gatewayId', async ({ context, params }, response) => {
        const gateway = await getOrganisationGateway(context, params.gatewayId);
        await requireGatewayUpdate(context, gateway, { action: 'gateway.unclaim' });
        await unclaimGateway(context, gateway.id);
        response.status(204).end();
    });

    router.post('/gateways/:gatewayId/move', async ({ context, params, body }, response) => {
        const gateway = await getOrganisationGateway(context, params.gatewayId);
        // A denied entry leaves out the new site, whose name its reader may not be allowed to see.
        await requireGatewayUpdate(context, gateway, { action: 'gateway.move' });
        const newSite = await getOrganisationSite(context, body.site_id);
        response.json(await moveGateway(context, gateway.id, newSite));
    });

    router.post('/gateways/:gatewayId/replace', async ({ context, params, body }, response) => {
        const gateway = await getOrganisationGateway(context, params.gatewayId);
        await requireGatewayUpdate(context, gateway, {
            action: 'gateway.replace',
            after: { serial: normaliseLabelText(body.serial) },
        });
        response.json(await replaceGateway(context, gateway.id, body));
    });

    router.post('/units/:unitId/decommission', async ({ context, params }, response) => {
        const unit = await getOrganisationUnit(context, params.unitId);
        await requirePermission(context, 'unit.decommission', describeDecommissioning(unit));
        await decommissionUnit(context, unit);
        response.status(204).end();
    });

    return router;
}
