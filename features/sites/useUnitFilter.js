import { useMemo, useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDerivedRows } from '../../hooks/useRow';
import { matchesSearch } from '../../utils/search';

export const UNIT_FILTERS = {
    all: { label: 'All', isMatch: () => true },
    running: {
        label: 'Running',
        isMatch: (unit) => unit.online && unit.power,
        emptyTitle: 'No unit is running',
    },
    alert: {
        label: 'Alert',
        isMatch: (unit) => unit.open_alert_count > 0 || unit.error_code,
        emptyTitle: 'No unit has an alert',
    },
    offline: { label: 'Offline', isMatch: (unit) => !unit.online, emptyTitle: 'No unit is offline' },
};

/** Narrows a site's `units` by a search and a status. A live update causes a render only if the matches change. */
export function useUnitFilter(units) {
    const [query, setQuery] = useState('');
    const [status, setStatus] = useState('all');
    const appliedQuery = useDebouncedValue(query);

    const foundUnits = useMemo(
        () => (units ?? []).filter((unit) => matchesSearch(appliedQuery, unit.name, unit.zone, unit.address)),
        [units, appliedQuery],
    );
    const foundUnitIds = foundUnits.map((unit) => unit.id);
    const unitIds = useDerivedRows(foundUnitIds, (liveUnits) =>
        liveUnits.filter(UNIT_FILTERS[status].isMatch).map((unit) => unit.id),
    );
    const matchingUnits = useMemo(() => {
        const matchingIds = new Set(unitIds);
        return foundUnits.filter((unit) => matchingIds.has(unit.id));
    }, [foundUnits, unitIds]);

    return { query, appliedQuery, setQuery, status, setStatus, foundUnitIds, unitIds, units: matchingUnits };
}
