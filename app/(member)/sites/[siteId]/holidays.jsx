import { useLocalSearchParams } from 'expo-router';
import { ScheduleExceptionsScreen } from '../../../../features/policies/ScheduleExceptionsScreen';

export default function ScheduleExceptionsRoute() {
    const { siteId } = useLocalSearchParams();
    return <ScheduleExceptionsScreen siteId={siteId} />;
}
