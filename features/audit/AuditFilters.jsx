import { ChipRow } from '../../components/ChipRow';
import { DateRangeChip } from '../../components/DateRangeChip';
import { OptionChip } from '../../components/OptionChip';
import { SiteFilterChip } from '../sites/SiteFilterChip';

/** `filters` is the result of `useAuditFilters`. A unit is chosen from one of its entries, so its chip only clears. */
export function AuditFilters({ filters }) {
    const { values, sites, userOptions, actionOptions, today, update } = filters;

    return (
        <ChipRow>
            {values.unit && (
                <OptionChip
                    title="Unit"
                    allOption={{ label: 'All units' }}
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
                placeholder="User"
                allOption={{ label: 'All users' }}
                options={userOptions}
                value={values.userId}
                onChange={(userId) => update({ userId })}
            />
            <OptionChip
                title="Action"
                placeholder="Action"
                allOption={{ label: 'All actions' }}
                options={actionOptions}
                value={values.actionType}
                onChange={(actionType) => update({ actionType })}
            />
            <DateRangeChip
                title="Date"
                placeholder="Date"
                today={today}
                value={values.range}
                onChange={(range) => update({ range })}
            />
        </ChipRow>
    );
}
