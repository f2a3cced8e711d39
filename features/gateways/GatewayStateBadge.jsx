import { Badge } from '../../components/Badge';
import { useIsOffline } from '../../hooks/useIsOffline';

export function GatewayStateBadge({ gateway }) {
    const isOffline = useIsOffline();
    if (isOffline) {
        return <Badge label={gateway.online ? 'Was online' : 'Was offline'} />;
    }
    return gateway.online ? (
        <Badge label="Online" tone="success" />
    ) : (
        <Badge label="Offline" tone="critical" />
    );
}
