import { router } from 'expo-router';
import Replace from 'lucide-react-native/icons/replace';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsOffline } from '../../hooks/useIsOffline';
import { MoveGatewayRow } from './MoveGatewayRow';
import { UnclaimGatewayRow } from './UnclaimGatewayRow';

export function GatewayActions({ gateway, site, unitCount }) {
    const isOffline = useIsOffline();
    return (
        <ListGroup>
            <MoveGatewayRow gateway={gateway} site={site} unitCount={unitCount} />
            <ListRow
                icon={Replace}
                title="Replace gateway"
                subtitle="A new device takes over its units"
                disabled={isOffline}
                onPress={() => router.push(`/gateways/${gateway.id}/replace`)}
            />
            <UnclaimGatewayRow gateway={gateway} site={site} unitCount={unitCount} />
        </ListGroup>
    );
}
