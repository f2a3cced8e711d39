import { useLocalSearchParams } from 'expo-router';
import { ClaimGatewayScreen } from '../../../features/gateways/ClaimGatewayScreen';

export default function ClaimGatewayRoute() {
    const { siteId } = useLocalSearchParams();
    return <ClaimGatewayScreen siteId={siteId} />;
}
