import { StyleSheet, View } from 'react-native';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii, spacing } from '../../constants/theme';
import { UnnamedUnitsNotice } from '../commissioning/UnnamedUnitsNotice';
import { SelectAllButton } from '../control/SelectAllButton';
import { SiteControlFooter } from '../control/SiteControlFooter';
import { useSiteControl } from '../control/useSiteControl';
import { GatewayList } from '../gateways/GatewayList';
import { NoMatchingUnitsState } from './NoMatchingUnitsState';
import { NoUnitsState } from './NoUnitsState';
import { SiteHeader } from './SiteHeader';
import { SiteShortcuts } from './SiteShortcuts';
import { SiteUnitList } from './SiteUnitList';
import { UnitFilterBar } from './UnitFilterBar';
import { useSite } from './useSites';
import { useUnitFilter } from './useUnitFilter';

/** The sections above the units. */
function SiteOverview({ site, filter, selection }) {
    return (
        <View style={styles.overview}>
            <SiteShortcuts siteId={site.id} />
            {site.gateways.length > 0 && <GatewayList gateways={site.gateways} />}
            <UnnamedUnitsNotice site={site} />
            {site.units.length > 0 && <UnitFilterBar filter={filter} selection={selection} />}
        </View>
    );
}

export function SiteDetailScreen({ siteId }) {
    const resource = useSite(siteId);
    const filter = useUnitFilter(resource.data?.units);
    const control = useSiteControl(siteId, resource.data?.units);
    const { selection } = control;
    const selectAllButton = selection.isActive && (
        <SelectAllButton selection={selection} unitIds={filter.unitIds} scope="units" />
    );

    return (
        <ConnectedScreen
            resource={resource}
            subject="site"
            scrollable={false}
            header={<SiteHeader site={resource.data} action={selectAllButton} />}
            footer={control.hasFooter && <SiteControlFooter site={resource.data} control={control} />}
            skeleton={
                <SkeletonList rowCount={6}>
                    <Skeleton height={64} radius={radii.card} />
                </SkeletonList>
            }
        >
            {(site) => (
                <SiteUnitList
                    units={filter.units}
                    selection={selection}
                    refreshing={resource.isRefreshing}
                    onRefresh={resource.refresh}
                    ListHeaderComponent={<SiteOverview site={site} filter={filter} selection={selection} />}
                    ListEmptyComponent={
                        site.units.length > 0 ? (
                            <NoMatchingUnitsState filter={filter} />
                        ) : (
                            <NoUnitsState site={site} />
                        )
                    }
                />
            )}
        </ConnectedScreen>
    );
}

const styles = StyleSheet.create({
    overview: { gap: spacing.md },
});
