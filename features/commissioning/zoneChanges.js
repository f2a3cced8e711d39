import uniq from 'lodash/uniq';

export function normaliseZone(text) {
    return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/**
 * Returns the zone that is renamed by giving `units` the zone `text`: they include all of its units and no other
 * whole zone, and no other zone has that name. The server decides by the same rule.
 */
export function findRenamedZone(units, text, { siteUnits, rules }) {
    const unitIds = new Set(units.map((unit) => unit.id));
    const wholeZones = uniq(units.map((unit) => unit.zone)).filter(
        (zone) => zone && siteUnits.every((unit) => unit.zone !== zone || unitIds.has(unit.id)),
    );
    const [zone] = wholeZones;
    const isNameTaken = [...siteUnits.map((unit) => unit.zone), ...rules.flatMap((rule) => rule.zones)].some(
        (other) => other && other !== zone && normaliseZone(other) === normaliseZone(text),
    );
    const isNewName = text.trim() !== '' && text.trim() !== zone && !isNameTaken;
    return wholeZones.length === 1 && isNewName ? zone : undefined;
}

/** Lists the enabled `rules`, policies and thresholds alike, that one of `units` leaves by moving to `zone`. */
export function listExitedRules(units, zone, rules) {
    return rules.filter(
        ({ enabled, zones }) =>
            enabled &&
            units.some((unit) => zones.includes(unit.zone)) &&
            !zones.some((targetZone) => normaliseZone(targetZone) === normaliseZone(zone)),
    );
}
