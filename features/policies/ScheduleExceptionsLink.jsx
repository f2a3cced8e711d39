import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDateRange } from '../../utils/calendarDate';
import { useScheduleExceptions } from './usePolicies';

export function ScheduleExceptionsLink({ siteId }) {
    const next = useScheduleExceptions(siteId).data?.items[0];
    return (
        <ListGroup>
            <ListRow
                icon={CalendarOff}
                title="Holidays"
                subtitle={
                    next
                        ? `${next.name} · ${formatDateRange({ from: next.start_date, to: next.end_date })}`
                        : 'Days when schedules don’t start units'
                }
                onPress={() => router.push(`/sites/${siteId}/holidays`)}
            />
        </ListGroup>
    );
}
