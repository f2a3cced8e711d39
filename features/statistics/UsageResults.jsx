import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { EmptyState } from '../../components/EmptyState';
import { AverageSetpointCard } from './AverageSetpointCard';
import { MostUsedUnits } from './MostUsedUnits';
import { OperatingHoursCard } from './OperatingHoursCard';

export function UsageResults({ usage, interval, isSingleUnit, onUnitPress, onChangeDates }) {
    if (usage.totals.operating_hours === null) {
        return (
            <EmptyState
                icon={CalendarOff}
                title="No data for this period"
                message="No readings arrived on these dates."
                actionLabel="Change dates"
                onAction={onChangeDates}
                compact
            />
        );
    }
    return (
        <>
            <OperatingHoursCard usage={usage} interval={interval} isSingleUnit={isSingleUnit} />
            <AverageSetpointCard usage={usage} interval={interval} />
            {!isSingleUnit && <MostUsedUnits units={usage.units} onUnitPress={onUnitPress} />}
        </>
    );
}
