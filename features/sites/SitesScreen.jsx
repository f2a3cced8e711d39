import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { SiteList } from './SiteList';
import { useSites } from './useSites';

function openAddSite() {
    router.push('/sites/new');
}

function NoSitesState() {
    const canCreate = usePermission('site.create');
    const isOffline = useIsOffline();

    if (!canCreate) {
        return (
            <EmptyState
                icon={Building2}
                title="No sites assigned"
                message="Ask an admin to give you access to a site. It will appear here."
            />
        );
    }
    return (
        <EmptyState
            icon={Building2}
            title="No sites yet"
            message="Add a building, then claim its gateway. Its units appear by themselves."
            actionLabel="Add a site"
            actionIcon={Plus}
            actionDisabled={isOffline}
            onAction={openAddSite}
        />
    );
}

export function SitesScreen() {
    const sites = useSites();
    const canCreate = usePermission('site.create');
    const isOffline = useIsOffline();
    const hasSites = sites.data?.items.length > 0;

    const addButton = canCreate && hasSites && (
        <IconButton
            icon={Plus}
            label="Add a site"
            variant="primary"
            disabled={isOffline}
            onPress={openAddSite}
        />
    );

    return (
        <ConnectedScreen
            resource={sites}
            subject="sites"
            scrollable={!hasSites}
            header={<OrganisationHeader title="Sites" actions={addButton} />}
            skeleton={
                <SkeletonList rowCount={3} rowHeight={126} hasIcons={false}>
                    <Skeleton height={74} radius={radii.card} />
                    <Skeleton height={48} radius={radii.pill} />
                </SkeletonList>
            }
        >
            {({ items }) =>
                hasSites ? (
                    <SiteList sites={items} refreshing={sites.isRefreshing} onRefresh={sites.refresh} />
                ) : (
                    <NoSitesState />
                )
            }
        </ConnectedScreen>
    );
}
