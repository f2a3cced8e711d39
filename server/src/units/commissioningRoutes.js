import { Router } from 'express';
import { pick } from 'lodash-es';
import { requirePermission, requireReadPermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { getAccessibleSite } from '../sites/siteQueries.js';
import { getAuthorisedUnits } from './authoriseUnits.js';
import { describeMaintenanceChange, updateMaintenance } from './maintenance.js';
import { previewZoneChange } from './previewZoneChange.js';
import { getOrganisationUnit, listUnitsById } from './unitQueries.js';
import { updateUnits } from './updateUnits.js';

export function createCommissioningRouter() {
    const router = Router();

    router.patch('/sites/:siteId/units', async ({ context, params, body }, response) => {
        const { siteId } = params;
        const unitIds = body.units.map((change) => change.id);
        await getAuthorisedUnits(context, { siteId, unitIds }, 'unit.update', {
            after: pick(body.units[0], ['name', 'zone']),
        });
        await updateUnits(context, siteId, body.units);
        response.json(createSinglePage(await listUnitsById(context, unitIds)));
    });

    router.post('/sites/:siteId/zones/preview', async ({ context, params, body }, response) => {
        const site = await getAccessibleSite(context, params.siteId);
        requireReadPermission(context, 'unit.update');
        response.json(await previewZoneChange(context, site.id, body));
    });

    router.put('/units/:unitId/maintenance', async ({ context, params, body }, response) => {
        response.json(await changeMaintenance(context, params.unitId, body.minutes));
    });

    router.delete('/units/:unitId/maintenance', async ({ context, params }, response) => {
        response.json(await changeMaintenance(context, params.unitId, undefined));
    });

    return router;
}

async function changeMaintenance(context, unitId, minutes) {
    const unit = await getOrganisationUnit(context, unitId);
    const change = describeMaintenanceChange(context, unit, minutes);
    await requirePermission(context, 'unit.update', change);
    await updateMaintenance(context, unit, change);
    return getOrganisationUnit(context, unitId);
}
