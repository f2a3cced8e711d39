import { router } from 'expo-router';
import Router from 'lucide-react-native/icons/router';
import { useState } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePermission } from '../../hooks/usePermission';
import { useDerivedRows, useRow } from '../../hooks/useRow';
import { describeLastSeen } from '../units/unitDescriptions';
import { GatewayStateBadge } from './GatewayStateBadge';

const COLLAPSED_GATEWAY_COUNT = 2;

function GatewayRow({ gatewayId }) {
    const gateway = useRow(gatewayId);
    const currentTime = useCurrentTime();
    const isCompact = useIsCompactWidth();
    const canOpen = usePermission('gateway.read');
    return (
        <ListRow
            icon={isCompact ? undefined : Router}
            title={gateway.name}
            subtitle={describeLastSeen(gateway.last_seen, currentTime)}
            trailing={<GatewayStateBadge gateway={gateway} />}
            showChevron={canOpen}
            onPress={canOpen ? () => router.push(`/gateways/${gatewayId}`) : undefined}
        />
    );
}

/** A long list starts collapsed, so that the units stay in view. It never hides an offline gateway. */
export function GatewayList({ gateways }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const gatewayIds = gateways.map((gateway) => gateway.id);
    const collapsedIds = useDerivedRows(gatewayIds, (rows) =>
        rows
            .filter((gateway, index) => index < COLLAPSED_GATEWAY_COUNT || !gateway.online)
            .map(({ id }) => id),
    );
    // The toggle takes the space of one row.
    const isCollapsible = gatewayIds.length > collapsedIds.length + 1;

    return (
        <ListGroup>
            {(isCollapsible && !isExpanded ? collapsedIds : gatewayIds).map((gatewayId) => (
                <GatewayRow key={gatewayId} gatewayId={gatewayId} />
            ))}
            {isCollapsible && (
                <TextButton
                    label={
                        isExpanded
                            ? 'Show fewer'
                            : `Show ${gatewayIds.length - collapsedIds.length} more gateways`
                    }
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
        </ListGroup>
    );
}
