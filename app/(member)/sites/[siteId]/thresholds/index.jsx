import { useLocalSearchParams } from 'expo-router';
import { ThresholdsScreen } from '../../../../../features/thresholds/ThresholdsScreen';

export default function ThresholdsRoute() {
    const { siteId, unitId } = useLocalSearchParams();
    return <ThresholdsScreen siteId={siteId} unitId={unitId} />;
}
