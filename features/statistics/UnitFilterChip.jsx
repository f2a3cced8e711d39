import uniqBy from 'lodash/uniqBy';
import { FilterChip } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { useSheet } from '../../components/useSheet';
import { useResource } from '../../hooks/useResource';
import { compareNaturally } from '../sites/groupUnitsByZone';
import { describeUnit } from './usageFormatting';

const ALL_UNITS = { value: null, label: 'All units' };

function createOptions(siteUnits, usageUnits) {
    const options = [
        ...siteUnits.map(({ id, name, zone }) => ({ value: id, label: name, description: zone })),
        ...usageUnits.map((unit) => ({
            value: unit.unit_id,
            label: unit.name,
            description: describeUnit(unit),
        })),
    ];
    return [
        ALL_UNITS,
        ...uniqBy(options, 'value').sort((first, second) => compareNaturally(first.label, second.label)),
    ];
}

/** Offers the site's units, and the former ones that `usage` lists. `onChange` gets null for all units. */
export function UnitFilterChip({ siteId, usage, value, onChange }) {
    const sheet = useSheet();
    const site = useResource('/sites/{siteId}', { params: { path: { siteId } }, isPolled: false });
    const options = createOptions(site.data?.units ?? [], usage?.units ?? []);
    const selectedValue = value ?? null;
    const label = options.find((option) => option.value === selectedValue)?.label ?? 'One unit';

    return (
        <>
            <FilterChip label={label} selected={Boolean(value)} hasMenu onPress={sheet.open} />
            <OptionSheet
                {...sheet.props}
                title="Unit"
                searchPlaceholder="Search units"
                options={options}
                value={selectedValue}
                onChange={onChange}
            />
        </>
    );
}
