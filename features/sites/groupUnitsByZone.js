export const compareNaturally = new Intl.Collator('en', { numeric: true }).compare;

function compareZones(first, second) {
    if (first.zone === null || second.zone === null) {
        return first.zone === null ? 1 : -1;
    }
    return compareNaturally(first.zone, second.zone);
}

/** Returns `[{ zone, units }]` in natural order, "Room 9" before "Room 10". Units without a zone come last. */
export function groupUnitsByZone(units) {
    const sortedUnits = [...units].sort((first, second) => compareNaturally(first.name, second.name));
    return [...new Set(units.map((unit) => unit.zone))]
        .map((zone) => ({ zone, units: sortedUnits.filter((unit) => unit.zone === zone) }))
        .sort(compareZones);
}

export function sortUnitsByZone(units) {
    return groupUnitsByZone(units).flatMap((group) => group.units);
}
