import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { ListRow } from '../../components/ListRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { describeAction, describeDueTime } from './policyDescriptions';

/** What a schedule or an auto-off does to a unit next. It opens that policy. */
export function NextActionRow({ nextAction, timeZone }) {
    const temperatureUnit = useTemperatureUnit();
    const dueText = describeDueTime(nextAction.at, timeZone, useCurrentTime());
    return (
        <ListRow
            icon={CalendarClock}
            title={`Next: ${describeAction(nextAction.action, temperatureUnit)} ${dueText}`}
            subtitle={nextAction.policy_name}
            onPress={() => router.push(`/policies/${nextAction.policy_id}`)}
        />
    );
}
