import { StyleSheet, View } from 'react-native';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii, spacing } from '../../constants/theme';
import { GatewayList } from '../gateways/GatewayList';
import { NoUnitsState } from './NoUnitsState';
import { SiteHeader } from './SiteHeader';
import { SiteShortcuts } from './SiteShortcuts';
import { SiteUnitList } from './SiteUnitList';
import { useSite } from './useSites';

/** The sections above the units. */
function SiteOverview({ site }) {
    return (
        <View style={styles.overview}>
            <SiteShortcuts siteId={site.id} />
            {site.gateways.length > 0 && <GatewayList gateways={site.gateways} />}
        </View>
    );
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

const styles = StyleSheet.create({
    overview: { gap: spacing.md },
});
