import { useLocalSearchParams } from 'expo-router';
import { HolidaysScreen } from '../../../../features/policies/HolidaysScreen';

export default function HolidaysRoute() {
    const { siteId } = useLocalSearchParams();
    return <HolidaysScreen siteId={siteId} />;
}
