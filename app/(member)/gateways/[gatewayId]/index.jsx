import { useLocalSearchParams } from 'expo-router';
import { GatewayDetailScreen } from '../../../../features/gateways/GatewayDetailScreen';

export default function GatewayDetailRoute() {
    const { gatewayId } = useLocalSearchParams();
    return <GatewayDetailScreen gatewayId={gatewayId} />;
}
