import { keyBy } from 'lodash-es';
import { requireFound } from '../http/problems.js';
import { listSitePolicies } from '../policies/policyQueries.js';
import { listThresholds } from '../thresholds/thresholds.js';
import { listSiteZones, listUnitLabels } from './targets.js';
import { createZoneResolver, findZoneRenames, renameZones } from './zones.js';

/** Resolves to what `updateUnits` would do to the site's policies and thresholds by giving `unit_ids` the `zone`. */
export async function previewZoneChange({ database }, siteId, { unit_ids, zone }) {
    const siteUnits = await listUnitLabels(database, siteId);
    const unitsById = keyBy(siteUnits, 'id');
    const currentZones = new Set(unit_ids.map((id) => requireFound(unitsById[id]).zone));
    const zones = await listSiteZones(database, siteId);

    const renames = findZoneRenames(
        siteUnits,
        unit_ids.map((id) => ({ id, zone })),
        zones,
    );
    const newZone = createZoneResolver(renameZones(zones, renames))(zone);
    const rules = [
        ...(await listSitePolicies(database, [siteId])),
        ...(await listThresholds(database, siteId)),
    ];
    const exitedRules = rules.filter(
        (rule) =>
            rule.enabled &&
            rule.zones.some((targetZone) => currentZones.has(targetZone)) &&
            !renameZones(rule.zones, renames).includes(newZone),
    );
    const [renamedZone = null] = renames.keys();
    return { renamed_zone: renamedZone, exited_rule_names: exitedRules.map((rule) => rule.name) };
}
