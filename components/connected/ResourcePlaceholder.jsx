import CloudOff from 'lucide-react-native/icons/cloud-off';
import upperFirst from 'lodash/upperFirst';

import { useIsOffline } from '../../hooks/useIsOffline';
import { DeniedState } from '../DeniedState';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { NotFoundState } from '../NotFoundState';
import { SkeletonList } from '../SkeletonList';

/** What to show while `resource` has no data. `subject` is a noun such as "site". `compact` fits a card. */
export function ResourcePlaceholder({ resource, skeleton = <SkeletonList />, subject, compact }) {
    const isOffline = useIsOffline();
    const { error, isRefreshing, refresh } = resource;

    if (error?.status === 403) {
        return <DeniedState compact={compact} />;
    }
    // A link with a malformed id gives 400.
    if (error?.status === 404 || error?.problem.errors?.some(({ field }) => field.endsWith('Id'))) {
        return <NotFoundState title={subject && `${upperFirst(subject)} not found`} compact={compact} />;
    }
    if (isOffline) {
        return (
            <EmptyState
                icon={CloudOff}
                tone="neutral"
                title="Not available offline"
                message="This isn’t saved on your phone yet. It loads as soon as you are back online."
                compact={compact}
            />
        );
    }
    if (error && !isRefreshing) {
        return <ErrorState message={error.message} onRetry={refresh} compact={compact} />;
    }
    return skeleton;
}
