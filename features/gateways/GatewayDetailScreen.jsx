import AirVent from 'lucide-react-native/icons/air-vent';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii } from '../../constants/theme';
import { UnitRow } from '../units/UnitRow';
import { GatewayActions } from './GatewayActions';
import { GatewayInformation } from './GatewayInformation';
import { RenameGatewayButton } from './RenameGatewayButton';
import { useGatewayDetail } from './useGatewayDetail';

function renderUnit({ item: unit }) {
    return <UnitRow unitId={unit.id} location={[unit.address, unit.zone].filter(Boolean).join(' · ')} />;
}

export function GatewayDetailScreen({ gatewayId }) {
    const { resource, gateway } = useGatewayDetail(gatewayId);

    return (
        <ConnectedScreen
            resource={resource}
            subject="gateway"
            scrollable={false}
            header={
                <BackHeader
                    title={gateway?.name ?? 'Gateway'}
                    subtitle={resource.data?.site.name}
                    actions={resource.data && <RenameGatewayButton gateway={gateway} />}
                />
            }
            skeleton={
                <SkeletonList rowCount={2}>
                    <Skeleton height={236} radius={radii.card} />
                    <Skeleton height={188} radius={radii.card} />
                </SkeletonList>
            }
        >
            {({ site, units }) => (
                <ScreenList
                    data={units}
                    renderItem={renderUnit}
                    keyExtractor={(unit) => unit.id}
                    refreshing={resource.isRefreshing}
                    onRefresh={resource.refresh}
                    ListHeaderComponent={
                        <>
                            <GatewayInformation gateway={gateway} />
                            <GatewayActions gateway={gateway} site={site} unitCount={units.length} />
                            <SectionLabel>Units · {units.length}</SectionLabel>
                        </>
                    }
                    ListEmptyComponent={
                        <EmptyState
                            compact
                            icon={AirVent}
                            title="No units yet"
                            message="Units appear here as soon as the gateway finds them."
                        />
                    }
                />
            )}
        </ConnectedScreen>
    );
}
