import Radio from 'lucide-react-native/icons/radio';
import Wrench from 'lucide-react-native/icons/wrench';
import { BackHeader } from '../../components/BackHeader';
import { Badge } from '../../components/Badge';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUnitDetail } from '../units/useUnitDetail';
import { ParameterList } from './ParameterList';
import { ParameterListSkeleton } from './ParameterListSkeleton';
import { useParameters } from './useParameters';

function LiveBadge() {
    const isLive = useConnectivity((connectivity) => connectivity.isLive);
    const isOffline = useIsOffline();
    return isLive && !isOffline && <Badge label="Live" tone="success" icon={Radio} />;
}

export function ParametersScreen({ unitId }) {
    const { resource: unitResource, unit } = useUnitDetail(unitId);
    const resource = useParameters(unitId, unit);
    const hasParameters = resource.data?.items.length > 0;

    return (
        <ConnectedScreen
            resource={unit ? resource : unitResource}
            subject="unit"
            scrollable={!hasParameters}
            header={
                <BackHeader
                    title="Service parameters"
                    subtitle={unit && `${unit.name} · ${unit.address}`}
                    actions={hasParameters && unit?.online && <LiveBadge />}
                />
            }
            skeleton={<ParameterListSkeleton />}
        >
            {({ items }) =>
                hasParameters ? (
                    <ParameterList
                        key={unit.id}
                        unit={unit}
                        parameters={items}
                        refreshing={resource.isRefreshing}
                        onRefresh={resource.refresh}
                    />
                ) : (
                    <EmptyState
                        icon={Wrench}
                        title="No service parameters"
                        message="The gateway reports none for this unit. Pull down to check again."
                    />
                )
            }
        </ConnectedScreen>
    );
}
