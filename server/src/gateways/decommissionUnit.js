import { pick } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem } from '../http/problems.js';
import { getOrganisationUnit } from '../units/unitQueries.js';
import {
    detachUnitsFromSite,
    lockGatewayForChange,
    publishSiteEquipment,
    updateUnitSummary,
} from './gatewayChanges.js';

export function describeDecommissioning(unit) {
    return {
        action: 'unit.decommission',
        site_id: unit.site_id,
        unit_id: unit.id,
        before: pick(unit, ['name', 'address', 'zone']),
    };
}

/** Takes a unit off its gateway. Its row stays, for its history. */
export function decommissionUnit(context, { id: unitId, gateway_id: gatewayId }) {
    return context.database.runTransaction(async (transaction) => {
        const { gateway } = await lockGatewayForChange(transaction, context, gatewayId);
        const unit = await getOrganisationUnit({ ...context, database: transaction }, unitId);
        // The next inventory would add a unit that answers again, without its name, zone and policies.
        if (unit.online) {
            throw new Problem('unit_online');
        }
        await detachUnitsFromSite(transaction, context, {
            gateway,
            unitIds: [unitId],
            reason: 'the unit was retired',
        });
        await transaction.query(sql`UPDATE units SET gateway_id = NULL WHERE id = ${unitId}`);
        await updateUnitSummary(transaction, gateway, context.clock.getCurrentTime());
        await writeAuditEntry(transaction, context, describeDecommissioning(unit));
        publishSiteEquipment(transaction, gateway);
    });
}
