import { useLocalSearchParams } from 'expo-router';
import { CommissioningScreen } from '../../../../../features/commissioning/CommissioningScreen';

export default function CommissioningRoute() {
    const { siteId } = useLocalSearchParams();
    return <CommissioningScreen siteId={siteId} />;
}
