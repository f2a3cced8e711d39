import { ChipRow } from '../../components/ChipRow';
import { DateRangeSheet } from '../../components/DateRangeSheet';
import { FilterChip } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { useSheet } from '../../components/useSheet';
import { formatRangeLabel } from '../../utils/dateRanges';
import { SiteFilterChip } from '../sites/SiteFilterChip';

function OptionChip({ title, allLabel, options, value, onChange }) {
    const sheet = useSheet();
    const label = options.find((option) => option.value === value)?.label ?? title;

    return (
        <>
            <FilterChip label={label} selected={Boolean(value)} hasMenu onPress={sheet.open} />
            <OptionSheet
                {...sheet.props}
                title={title}
                options={[{ value: null, label: allLabel }, ...options]}
                value={value}
                onChange={onChange}
            />
        </>
    );
}

/** `filters` is the result of `useAuditFilters`. A unit is chosen from one of its entries, so its chip only clears. */
export function AuditFilters({ filters }) {
    const { values, sites, userOptions, actionOptions, today, update } = filters;
    const rangeSheet = useSheet();

    return (
        <>
            <ChipRow>
                {values.unit && (
                    <OptionChip
                        title="Unit"
                        allLabel="All units"
                        options={[{ value: values.unit.id, label: values.unit.name }]}
                        value={values.unit.id}
                        onChange={(unitId) => update({ unit: unitId && values.unit })}
                    />
                )}
                <SiteFilterChip
                    sites={sites}
                    allLabel="All sites"
                    value={values.siteId}
                    onChange={(siteId) => update({ siteId, unit: null })}
                />
                <OptionChip
                    title="User"
                    allLabel="All users"
                    options={userOptions}
                    value={values.userId}
                    onChange={(userId) => update({ userId })}
                />
                <OptionChip
                    title="Action"
                    allLabel="All actions"
                    options={actionOptions}
                    value={values.actionType}
                    onChange={(actionType) => update({ actionType })}
                />
                <FilterChip
                    label={values.range ? formatRangeLabel(values.range, today) : 'Date'}
                    selected={Boolean(values.range)}
                    hasMenu
                    onPress={rangeSheet.open}
                />
            </ChipRow>
            <DateRangeSheet
                {...rangeSheet.props}
                title="Date"
                clearLabel="Any date"
                today={today}
                value={values.range}
                onChange={(range) => update({ range })}
            />
        </>
    );
}
