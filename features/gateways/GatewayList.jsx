import { router } from 'expo-router';
import Router from 'lucide-react-native/icons/router';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePermission } from '../../hooks/usePermission';
import { useRow } from '../../hooks/useRow';
import { describeLastSeen } from '../units/unitDescriptions';
import { GatewayStateBadge } from './GatewayStateBadge';

function GatewayRow({ gatewayId }) {
    const gateway = useRow(gatewayId);
    const currentTime = useCurrentTime();
    const canOpen = usePermission('gateway.read');
    return (
        <ListRow
            icon={Router}
            title={gateway.name}
            subtitle={describeLastSeen(gateway.last_seen, currentTime)}
            trailing={<GatewayStateBadge gateway={gateway} />}
            showChevron={canOpen}
            onPress={canOpen ? () => router.push(`/gateways/${gatewayId}`) : undefined}
        />
    );
}

export function GatewayList({ gateways }) {
    return (
        <ListGroup>
            {gateways.map((gateway) => (
                <GatewayRow key={gateway.id} gatewayId={gateway.id} />
            ))}
        </ListGroup>
    );
}
