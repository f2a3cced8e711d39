import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { useSelectedSite } from '../sites/useSelectedSite';
import { PolicyListSkeleton, SitePolicies } from './SitePolicies';

/** The route parameter `siteId` holds the selected site. */
export function PoliciesScreen() {
    const { siteId } = useLocalSearchParams();
    const { sites, site } = useSelectedSite(siteId);

    if (site) {
        return <SitePolicies sites={sites.data.items} site={site} />;
    }
    return (
        <ConnectedScreen
            resource={sites}
            header={<OrganisationHeader title="Policies" />}
            skeleton={<PolicyListSkeleton />}
        >
            {() => (
                <EmptyState
                    icon={ShieldCheck}
                    title="No policies yet"
                    message="Policies belong to a site. They appear here once you have one."
                />
            )}
        </ConnectedScreen>
    );
}
