const nameCollator = new Intl.Collator('en', { numeric: true });

function compareZones(first, second) {
    if (first.zone === null || second.zone === null) {
        return first.zone === null ? 1 : -1;
    }
    return nameCollator.compare(first.zone, second.zone);
}

/** Returns `[{ zone, units }]` in natural order, "Room 9" before "Room 10". Units without a zone come last. */
export function groupUnitsByZone(units) {
    const sortedUnits = [...units].sort((first, second) => nameCollator.compare(first.name, second.name));
    return [...new Set(units.map((unit) => unit.zone))]
        .map((zone) => ({ zone, units: sortedUnits.filter((unit) => unit.zone === zone) }))
        .sort(compareZones);
}
