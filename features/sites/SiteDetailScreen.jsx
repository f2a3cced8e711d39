import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii } from '../../constants/theme';
import { GatewayList } from '../gateways/GatewayList';
import { NoUnitsState } from './NoUnitsState';
import { SiteHeader } from './SiteHeader';
import { SiteUnitList } from './SiteUnitList';
import { useSite } from './useSites';

/** The sections above the units. */
function SiteOverview({ site }) {
    return site.gateways.length > 0 && <GatewayList gateways={site.gateways} />;
}

export function SiteDetailScreen({ siteId }) {
    const resource = useSite(siteId);
    return (
        <ConnectedScreen
            resource={resource}
            subject="site"
            scrollable={false}
            header={<SiteHeader site={resource.data} />}
            skeleton={
                <SkeletonList rowCount={6}>
                    <Skeleton height={64} radius={radii.card} />
                </SkeletonList>
            }
        >
            {(site) => (
                <SiteUnitList
                    units={site.units}
                    refreshing={resource.isRefreshing}
                    onRefresh={resource.refresh}
                    ListHeaderComponent={<SiteOverview site={site} />}
                    ListEmptyComponent={<NoUnitsState site={site} />}
                />
            )}
        </ConnectedScreen>
    );
}
