import Bell from 'lucide-react-native/icons/bell';
import { ChipRow } from '../../components/ChipRow';
import { DateRangeSheet } from '../../components/DateRangeSheet';
import { FilterChip } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { useSheet } from '../../components/useSheet';
import { formatRangeLabel } from '../../utils/dateRanges';
import { SiteFilterChip } from '../sites/SiteFilterChip';
import { getSeverity, SEVERITIES } from './alertAppearance';

const MAX_DAY_COUNT = 366;
const ANY_SEVERITY = { value: null, label: 'Any severity', icon: Bell };

export function AlertFilters({
    sites,
    siteId,
    severity,
    range,
    today,
    onSiteChange,
    onSeverityChange,
    onRangeChange,
}) {
    const severitySheet = useSheet();
    const rangeSheet = useSheet();

    return (
        <>
            <ChipRow>
                <SiteFilterChip sites={sites} value={siteId} onChange={onSiteChange} allLabel="All sites" />
                <FilterChip
                    label={(getSeverity(severity) ?? ANY_SEVERITY).label}
                    selected={Boolean(severity)}
                    hasMenu
                    onPress={severitySheet.open}
                />
                <FilterChip
                    label={range ? formatRangeLabel(range, today) : 'Any date'}
                    selected={Boolean(range)}
                    hasMenu
                    onPress={rangeSheet.open}
                />
            </ChipRow>
            <OptionSheet
                {...severitySheet.props}
                title="Severity"
                options={[ANY_SEVERITY, ...SEVERITIES]}
                value={severity}
                onChange={onSeverityChange}
            />
            <DateRangeSheet
                {...rangeSheet.props}
                title="Raised on"
                value={range}
                onChange={onRangeChange}
                today={today}
                clearLabel="Any date"
                maxDayCount={MAX_DAY_COUNT}
            />
        </>
    );
}
