import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import { useSheet } from '../../components/useSheet';
import { joinNames } from '../../utils/joinNames';
import { formatCount } from '../../utils/numbers';
import { listZones, sortUnitsByZone } from '../sites/groupUnitsByZone';

const SCOPE_OPTIONS = [
    { value: 'site', label: 'Site' },
    { value: 'zones', label: 'Zones' },
    { value: 'units', label: 'Units' },
];

/** Which units the policy applies to, and whether it is enabled. */
export function TargetFields({ site, disabled }) {
    const { clearErrors, formState } = useFormContext();
    const { field: scope } = useController({ name: 'scope' });
    const { field: enabled } = useController({ name: 'enabled' });

    function changeScope(value) {
        clearErrors(['unit_ids', 'zones']);
        scope.onChange(value);
    }

    const targetRows = {
        site: (
            <ListRow
                title="Whole site"
                subtitle={`${formatCount(site.units.length, 'unit')}, and any added later`}
            />
        ),
        zones: <ZoneSelection units={site.units} disabled={disabled} />,
        units: <UnitSelection units={site.units} disabled={disabled} />,
    };

    return (
        <>
            <Field label="Applies to" error={(formState.errors.unit_ids ?? formState.errors.zones)?.message}>
                {!disabled && (
                    <SegmentedControl
                        label="Applies to"
                        options={SCOPE_OPTIONS}
                        value={scope.value}
                        onChange={changeScope}
                    />
                )}
                <ListGroup>{targetRows[scope.value]}</ListGroup>
            </Field>
            <ListGroup>
                <ListRow
                    title="Enabled"
                    trailing={
                        <Switch
                            label="Enabled"
                            value={enabled.value}
                            disabled={disabled}
                            onValueChange={enabled.onChange}
                        />
                    }
                />
            </ListGroup>
        </>
    );
}

function ZoneSelection({ units, disabled }) {
    const selectedZones = useWatch({ name: 'zones' });
    const countUnits = (zones) =>
        formatCount(units.filter((unit) => zones.includes(unit.zone)).length, 'unit');
    // A selected zone stays on offer after its last unit has left it, so that it can be deselected.
    const zones = uniq([...listZones(units), ...selectedZones]);

    return (
        <SelectionRow
            name="zones"
            title="Zones"
            options={zones.map((zone) => ({ value: zone, label: zone, description: countUnits([zone]) }))}
            countText={`${countUnits(selectedZones)}, and any added later`}
            emptyText="No unit of this site has a zone yet"
            disabled={disabled}
        />
    );
}

function UnitSelection({ units, disabled }) {
    const selectedIds = useWatch({ name: 'unit_ids' });
    const sortedUnits = useMemo(() => sortUnitsByZone(units), [units]);
    const options = sortedUnits.map(({ id, name, zone, address }) => ({
        value: id,
        label: name,
        description: zone,
        keywords: address,
    }));

    return (
        <SelectionRow
            name="unit_ids"
            title="Units"
            options={options}
            countText={formatCount(units.filter(({ id }) => selectedIds.includes(id)).length, 'unit')}
            emptyText="This site has no units yet"
            disabled={disabled}
        />
    );
}

function SelectionRow({ name, title, options, countText, emptyText, disabled }) {
    const { field } = useController({ name });
    const sheet = useSheet();
    const labels = options.filter(({ value }) => field.value.includes(value)).map(({ label }) => label);

    if (options.length === 0) {
        return <ListRow title={title} subtitle={emptyText} />;
    }
    if (disabled) {
        return <ListRow title={title} subtitle={joinNames(labels, 'and', labels.length) || 'None'} />;
    }
    return (
        <>
            <ListRow
                title={labels.length > 0 ? joinNames(labels) : `Choose ${title.toLowerCase()}`}
                subtitle={labels.length > 0 ? countText : undefined}
                onPress={sheet.open}
            />
            <OptionSheet
                {...sheet.props}
                multiple
                title={title}
                searchPlaceholder={`Search ${title.toLowerCase()}`}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </>
    );
}
