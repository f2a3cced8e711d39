import ListFilter from 'lucide-react-native/icons/list-filter';
import { EmptyState } from '../../components/EmptyState';
import { NoResultsState } from '../../components/NoResultsState';
import { UNIT_FILTERS } from './useUnitFilter';

export function NoMatchingUnitsState({ filter }) {
    if (filter.foundUnitIds.length === 0) {
        return <NoResultsState query={filter.appliedQuery} />;
    }
    return (
        <EmptyState
            compact
            icon={ListFilter}
            tone="neutral"
            title={UNIT_FILTERS[filter.status].emptyTitle}
            message={
                filter.appliedQuery.trim() ? 'Only the units that match your search were checked.' : null
            }
            actionLabel="Clear filter"
            onAction={() => filter.setStatus('all')}
        />
    );
}
