import { useLocalSearchParams } from 'expo-router';
import { AlertDetailScreen } from '../../../features/alerts/AlertDetailScreen';

export default function AlertDetailRoute() {
    const { alertId } = useLocalSearchParams();
    return <AlertDetailScreen key={alertId} alertId={alertId} />;
}
