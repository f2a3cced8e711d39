import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { OptionChip } from '../../components/OptionChip';
import { useResource } from '../../hooks/useResource';
import { compareNaturally } from '../../utils/compareNaturally';
import { describeUnit } from './usageFormatting';

const ALL_UNITS = { label: 'All units' };

function createOptions(siteUnits = [], usageUnits = []) {
    const options = [
        ...siteUnits.map(({ id, name, zone }) => ({ value: id, label: name, description: zone })),
        ...usageUnits.map((unit) => ({
            value: unit.unit_id,
            label: unit.name,
            description: describeUnit(unit),
        })),
    ];
    return uniqBy(options, 'value').sort((first, second) => compareNaturally(first.label, second.label));
}

/** Offers the site's units, and the former ones that `usage` lists. `onChange` gets null for all units. */
export function UnitFilterChip({ siteId, usage, value, onChange }) {
    const site = useResource('/sites/{siteId}', { params: { path: { siteId } }, isPolled: false });
    const siteUnits = site.data?.units;
    const usageUnits = usage?.units;
    const options = useMemo(() => createOptions(siteUnits, usageUnits), [siteUnits, usageUnits]);

    return (
        <OptionChip
            title="Unit"
            searchPlaceholder="Search units"
            placeholder={value ? 'One unit' : ALL_UNITS.label}
            allOption={ALL_UNITS}
            options={options}
            value={value}
            onChange={onChange}
        />
    );
}
