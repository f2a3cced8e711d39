import times from 'lodash/times';

import { compareNaturally } from '../../utils/compareNaturally';

export const MAX_LABEL_LENGTH = 60;

const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** A unit whose equipment reports no name is named by its address. */
export function isUnnamed(unit) {
    return unit.name === unit.address;
}

/** The site's units by gateway and address, which is the order of an installer's drawings. */
export function sortUnitsByAddress({ gateways, units }) {
    return gateways.flatMap((gateway) =>
        units
            .filter((unit) => unit.gateway_id === gateway.id)
            .sort((first, second) => compareNaturally(first.address, second.address)),
    );
}

/** Adds `offset` to the last number in `name`, keeping its leading zeros. Returns null when there is no number. */
function incrementName(name, offset) {
    if (!LAST_NUMBER_PATTERN.test(name)) {
        return null;
    }
    return name.replace(LAST_NUMBER_PATTERN, (digits) =>
        String(Number(digits) + offset).padStart(digits.length, '0'),
    );
}

/** "Room 09" continues with "Room 10". A series from a name without a number starts at 1. */
export function createNameSeries(firstName, count) {
    const name = firstName.trim();
    return count === 1
        ? [name]
        : times(count, (index) => incrementName(name, index) ?? `${name} ${index + 1}`);
}

/** The form values for `unit`, continuing `previousChange` where the unit has no name or zone of its own. */
export function suggestValues(unit, previousChange) {
    const suggestedName = previousChange && isUnnamed(unit) ? incrementName(previousChange.name, 1) : null;
    return { name: suggestedName ?? unit.name, zone: unit.zone ?? previousChange?.zone ?? '', count: '1' };
}
