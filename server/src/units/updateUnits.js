import { isEmpty, keyBy, pick, pickBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeUserAuditEntries } from '../audit/writeAuditEntries.js';
import { createFieldProblem, requireFound } from '../http/problems.js';
import { renamePolicyZones } from '../policies/policies.js';
import { listSitePolicies } from '../policies/policyQueries.js';
import { filterUnitPolicies, isSatisfiable } from '../policies/rules.js';
import { lockSite } from '../sites/siteQueries.js';
import { renameThresholdZones } from '../thresholds/thresholds.js';
import { listSiteZones, listUnitLabels } from './targets.js';
import { createZoneResolver, findZoneRenames, normaliseLabel, renameZones } from './zones.js';

/** Applies `changes`, each `{ id, name?, zone? }`, to units of one site. Only real changes are audited. */
export function updateUnits(context, siteId, changes) {
    return context.database.runTransaction(async (transaction) => {
        await lockSite(transaction, siteId);
        const units = await listUnitLabels(transaction, siteId);
        const uniqueChanges = Object.values(keyBy(changes, 'id'));
        const zones = await listSiteZones(transaction, siteId);

        const renames = findZoneRenames(units, uniqueChanges, zones);
        await renamePolicyZones(transaction, context, siteId, renames);
        await renameThresholdZones(transaction, context, siteId, renames);

        const policies = await listSitePolicies(transaction, [siteId]);
        const updates = planUpdates(keyBy(units, 'id'), uniqueChanges, renameZones(zones, renames));
        updates.forEach((update) => requireSatisfiablePolicies(policies, update));
        if (updates.length > 0) {
            await storeUpdates(transaction, context, siteId, updates);
        }
    });
}

/** A zone's policy can contradict one that targets the unit itself, which would leave it no allowed setting. */
function requireSatisfiablePolicies(sitePolicies, { unit, after }) {
    const policies = filterUnitPolicies(sitePolicies, { ...unit, ...after });
    if (!after.zone || isSatisfiable(policies)) {
        return;
    }
    const names = policies
        .filter(({ type }) => !isSatisfiable(policies.filter((policy) => policy.type === type)))
        .map((policy) => `“${policy.name}”`);
    const message = `In this zone, policies would contradict each other for ${unit.name}: ${names.join(', ')}.`;
    throw createFieldProblem('zone', message, 'policy_conflict');
}

/** Returns `{ unit, after }` for each unit that changes. `after` holds only the changed fields. */
function planUpdates(unitsById, changes, existingZones) {
    const resolveZone = createZoneResolver(existingZones);
    return changes
        .map(({ id, name, zone }) => {
            const unit = requireFound(unitsById[id]);
            const values = {
                name: name === undefined ? unit.name : normaliseLabel(name),
                zone: zone === undefined ? unit.zone : resolveZone(zone),
            };
            return { unit, after: pickBy(values, (value, field) => value !== unit[field]) };
        })
        .filter(({ after }) => !isEmpty(after));
}

async function storeUpdates(transaction, context, siteId, updates) {
    const rows = updates.map(({ unit, after }) => ({ ...unit, ...after }));
    await transaction.query(sql`
        UPDATE units SET name = batch.name, zone = batch.zone
        FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (id uuid, name text, zone text)
        WHERE units.id = batch.id`);
    await writeUserAuditEntries(
        transaction,
        context,
        updates.map(({ unit, after }) => ({
            action: 'unit.update',
            site_id: siteId,
            unit_id: unit.id,
            before: pick(unit, Object.keys(after)),
            after,
        })),
    );
    const scope = { org_id: context.member.org_id, site_id: siteId };
    transaction.publish({ topic: 'units', ...scope, ids: rows.map((row) => row.id) });
    transaction.publish({ topic: 'sites', ...scope });
}
