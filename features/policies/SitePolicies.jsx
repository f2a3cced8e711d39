import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ChipRow } from '../../components/ChipRow';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { SkeletonList } from '../../components/SkeletonList';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { SiteFilterChip } from '../sites/SiteFilterChip';
import { ThresholdsRow } from '../thresholds/ThresholdsRow';
import { ScheduleExceptionsLink } from './ScheduleExceptionsLink';
import { PolicyCard } from './PolicyCard';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useSitePolicies } from './usePolicies';

export function PolicyListSkeleton() {
    return <SkeletonList rowCount={4} rowHeight={112} />;
}

export function SitePolicies({ sites, site }) {
    const policies = useSitePolicies(site.id);
    const canWrite = usePermission('policy.write');
    const isOffline = useIsOffline();
    const hasPolicies = policies.data?.items.length > 0;
    const openAddPolicy = () => router.push({ pathname: '/policies/new', params: { siteId: site.id } });

    const addButton = canWrite && hasPolicies && (
        <IconButton
            icon={Plus}
            label="Add a policy"
            variant="primary"
            disabled={isOffline}
            onPress={openAddPolicy}
        />
    );
    const header = (
        <>
            <OrganisationHeader title="Policies" actions={addButton} />
            <ChipRow>
                <SiteFilterChip
                    sites={sites}
                    value={site.id}
                    onChange={(siteId) => router.setParams({ siteId })}
                />
            </ChipRow>
        </>
    );

    return (
        <ConnectedScreen resource={policies} subject="site" header={header} skeleton={<PolicyListSkeleton />}>
            {({ items }) => (
                <>
                    {hasPolicies ? (
                        <>
                            {!canWrite && <ReadOnlyNotice subject="policies" />}
                            {sortBy(items, ({ name }) => name.toLowerCase()).map((policy) => (
                                <PolicyCard key={policy.id} policy={policy} timeZone={site.timezone} />
                            ))}
                            <ScheduleExceptionsLink siteId={site.id} />
                        </>
                    ) : (
                        <EmptyState
                            icon={ShieldCheck}
                            title="No policies yet"
                            message={
                                canWrite
                                    ? 'Limit setpoints, lock modes, or switch units on and off by themselves.'
                                    : 'A manager or an admin can add limits and schedules for this site.'
                            }
                            actionLabel="Add a policy"
                            actionIcon={Plus}
                            actionDisabled={isOffline}
                            onAction={canWrite ? openAddPolicy : undefined}
                        />
                    )}
                    <ListGroup>
                        <ThresholdsRow siteId={site.id} />
                    </ListGroup>
                </>
            )}
        </ConnectedScreen>
    );
}
