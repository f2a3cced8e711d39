import Bell from 'lucide-react-native/icons/bell';
import { ChipRow } from '../../components/ChipRow';
import { DateRangeChip } from '../../components/DateRangeChip';
import { OptionChip } from '../../components/OptionChip';
import { SiteFilterChip } from '../sites/SiteFilterChip';
import { SEVERITIES } from './alertAppearance';

const MAX_DAY_COUNT = 366;
const ANY_SEVERITY = { label: 'Any severity', icon: Bell };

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
    return (
        <ChipRow>
            <SiteFilterChip sites={sites} value={siteId} onChange={onSiteChange} allLabel="All sites" />
            <OptionChip
                title="Severity"
                allOption={ANY_SEVERITY}
                options={SEVERITIES}
                value={severity}
                onChange={onSeverityChange}
            />
            <DateRangeChip
                title="Raised on"
                value={range}
                onChange={onRangeChange}
                today={today}
                maxDayCount={MAX_DAY_COUNT}
            />
        </ChipRow>
    );
}
