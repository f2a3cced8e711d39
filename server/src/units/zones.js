import { countBy, keyBy, uniq } from 'lodash-es';

export function normaliseLabel(text) {
    return text.normalize('NFC').replace(/\s+/g, ' ');
}

function getZoneKey(text) {
    return normaliseLabel(text).toLowerCase();
}

/** Policies match zones by exact text, so the first spelling of a zone is used for all later ones. */
export function createZoneResolver(existingZones) {
    const zonesByKey = new Map();

    function resolveZone(text) {
        if (!text) {
            return null;
        }
        const key = getZoneKey(text);
        zonesByKey.set(key, zonesByKey.get(key) ?? normaliseLabel(text));
        return zonesByKey.get(key);
    }

    existingZones.forEach(resolveZone);
    return resolveZone;
}

/**
 * Returns a Map from old to new name of the zones that `changes` rename: all of a zone's units get one name that no
 * other zone has or gets. Splitting a zone or merging two is a move, in which units take their new zone's policies.
 */
export function findZoneRenames(units, changes, zones) {
    const changesById = keyBy(changes, 'id');
    const newNames = zones.map((zone) => {
        const zoneUnits = units.filter((unit) => unit.zone === zone);
        const names = uniq(zoneUnits.map(({ id }) => normaliseLabel(changesById[id]?.zone ?? '')));
        return (names.length === 1 && names[0]) || zone;
    });
    const zoneCountsByKey = countBy(
        zones.flatMap((zone, index) => uniq([zone, newNames[index]].map(getZoneKey))),
    );
    return new Map(
        zones
            .map((zone, index) => [zone, newNames[index]])
            .filter(([zone, name]) => name !== zone && zoneCountsByKey[getZoneKey(name)] === 1),
    );
}

export function renameZones(zones, renames) {
    return zones.map((zone) => renames.get(zone) ?? zone);
}
