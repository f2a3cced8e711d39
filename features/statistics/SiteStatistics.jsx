import { useNavigation } from 'expo-router';
import pick from 'lodash/pick';
import { useState } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { ResourcePlaceholder } from '../../components/connected/ResourcePlaceholder';
import { DateRangeSheet } from '../../components/DateRangeSheet';
import { FilterChip } from '../../components/FilterChip';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSheet } from '../../components/useSheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useResource } from '../../hooks/useResource';
import { formatRangeLabel } from '../../utils/dateRanges';
import { getCalendarDate } from '../../utils/time';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { SiteFilterChip } from '../sites/SiteFilterChip';
import { ExportMenu } from './ExportMenu';
import { INTERVAL_OPTIONS, INTERVALS } from './intervals';
import { UnitFilterChip } from './UnitFilterChip';
import { UsageResults } from './UsageResults';
import { UsageSkeleton } from './UsageSkeleton';

const MAX_DAY_COUNT = 731;

export function SiteStatistics({ sites, site, unitId }) {
    const navigation = useNavigation();
    const dateSheet = useSheet();
    const today = getCalendarDate(useCurrentTime(), site.timezone);
    const [interval, selectInterval] = useState('day');
    const [chosenRange, setChosenRange] = useState(null);
    // The default query has no dates, so that its cached response is still found offline on a later day.
    const query = { site_id: site.id, unit_id: unitId, ...chosenRange, interval };
    const usage = useResource('/usage', { params: { query }, isPolled: false });
    const range = chosenRange ?? (usage.data ? pick(usage.data, ['from', 'to']) : null);
    const rangeLabel = chosenRange
        ? formatRangeLabel(chosenRange, today)
        : INTERVALS[interval].defaultRangeLabel;

    function selectUnit(selectedUnitId) {
        navigation.setParams({ siteId: site.id, unitId: selectedUnitId ?? undefined });
    }

    return (
        <Screen
            banner={<ConnectionBanner updatedAt={usage.updatedAt} />}
            header={
                <OrganisationHeader
                    title="Statistics"
                    actions={<ExportMenu site={site} query={range && { ...query, ...range }} today={today} />}
                />
            }
            onRefresh={usage.refresh}
            refreshing={usage.isRefreshing}
        >
            <ChipRow>
                <SiteFilterChip
                    sites={sites}
                    value={site.id}
                    onChange={(siteId) => navigation.setParams({ siteId, unitId: undefined })}
                />
                <UnitFilterChip siteId={site.id} usage={usage.data} value={unitId} onChange={selectUnit} />
                <FilterChip
                    label={rangeLabel}
                    selected={Boolean(chosenRange)}
                    hasMenu
                    onPress={dateSheet.open}
                />
            </ChipRow>
            <SegmentedControl
                label="Group by"
                options={INTERVAL_OPTIONS}
                value={interval}
                onChange={selectInterval}
            />
            {usage.data ? (
                <UsageResults
                    usage={usage.data}
                    interval={interval}
                    isSingleUnit={Boolean(unitId)}
                    onUnitPress={selectUnit}
                    onChangeDates={dateSheet.open}
                />
            ) : (
                <ResourcePlaceholder
                    resource={usage}
                    subject={unitId ? 'unit' : 'site'}
                    skeleton={<UsageSkeleton />}
                    compact
                />
            )}
            <DateRangeSheet
                {...dateSheet.props}
                value={range}
                onChange={setChosenRange}
                today={today}
                maxDayCount={MAX_DAY_COUNT}
            />
        </Screen>
    );
}
