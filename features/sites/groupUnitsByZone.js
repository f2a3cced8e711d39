import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { compareNaturally } from '../../utils/compareNaturally';

/** The names of the zones that `units` are in, in natural order. */
export function listZones(units) {
    return compact(uniq(units.map((unit) => unit.zone))).sort(compareNaturally);
}

/** Returns `[{ zone, units }]` in natural order. Units without a zone come last. */
export function groupUnitsByZone(units) {
    const sortedUnits = [...units].sort((first, second) => compareNaturally(first.name, second.name));
    return [...listZones(units), null]
        .map((zone) => ({ zone, units: sortedUnits.filter((unit) => unit.zone === zone) }))
        .filter((group) => group.units.length > 0);
}

export function sortUnitsByZone(units) {
    return groupUnitsByZone(units).flatMap((group) => group.units);
}
