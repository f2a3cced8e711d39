import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../../components/EmptyState';

const STATES = {
    active: {
        icon: CircleCheck,
        tone: 'success',
        title: 'No open alerts',
        message: 'Faults, offline gateways and dirty filters appear here as they happen.',
    },
    cleared: {
        icon: History,
        title: 'No history yet',
        message: 'An alert moves here once its cause is gone.',
    },
};

/** `onClearFilters` is given only while a severity or a date range is set. */
export function NoAlertsState({ state, onClearFilters }) {
    if (onClearFilters) {
        return (
            <EmptyState
                compact
                icon={SearchX}
                title={state === 'active' ? 'No open alerts match' : 'No past alerts match'}
                actionLabel="Clear filters"
                onAction={onClearFilters}
            />
        );
    }
    return <EmptyState compact {...STATES[state]} />;
}
