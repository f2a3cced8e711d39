import { useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { useResource } from '../../hooks/useResource';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { useSelectedSite } from '../sites/useSelectedSite';
import { SiteStatistics } from './SiteStatistics';
import { UsageSkeleton } from './UsageSkeleton';

/** The route parameters `siteId` and `unitId` hold the selection. Either may be missing. */
export function StatisticsScreen() {
    const { siteId, unitId } = useLocalSearchParams();
    const linkedUnit = useResource('/units/{unitId}', {
        params: { path: { unitId } },
        enabled: Boolean(unitId) && !siteId,
        isPolled: false,
    });
    const requestedSiteId = siteId ?? linkedUnit.data?.site_id;
    const { sites, site } = useSelectedSite(requestedSiteId);

    if (site && !linkedUnit.isLoading) {
        const selectedUnitId = (site.id === requestedSiteId && unitId) || undefined;
        return <SiteStatistics sites={sites.data.items} site={site} unitId={selectedUnitId} />;
    }
    return (
        <ConnectedScreen
            resource={site ? linkedUnit : sites}
            header={<OrganisationHeader title="Statistics" />}
            skeleton={<UsageSkeleton />}
        >
            {() => (
                <EmptyState
                    icon={ChartColumn}
                    title="No statistics yet"
                    message="Operating hours and setpoints appear here once you have a site with units."
                />
            )}
        </ConnectedScreen>
    );
}
