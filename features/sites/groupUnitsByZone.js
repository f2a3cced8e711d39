import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { compareNaturally } from '../../utils/compareNaturally';

const FLOOR_WORDS =
    'ground first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
const FLOOR_WORD_PATTERN = new RegExp(`\\b(${FLOOR_WORDS.join('|')})\\b`, 'gi');

/** Replaces each floor word with its number, since alphabetical order puts "Fourth floor" before "Second floor". */
function getZoneSortKey(zone) {
    return zone.replace(FLOOR_WORD_PATTERN, (word) => String(FLOOR_WORDS.indexOf(word.toLowerCase())));
}

function compareZones(first, second) {
    return compareNaturally(getZoneSortKey(first), getZoneSortKey(second));
}

/** The names of the zones that `units` are in, in natural order. */
export function listZones(units) {
    return compact(uniq(units.map((unit) => unit.zone))).sort(compareZones);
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
