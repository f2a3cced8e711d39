import { useLocalSearchParams } from 'expo-router';
import { ReplaceGatewayScreen } from '../../../../features/gateways/ReplaceGatewayScreen';

export default function ReplaceGatewayRoute() {
    const { gatewayId } = useLocalSearchParams();
    return <ReplaceGatewayScreen gatewayId={gatewayId} />;
}
