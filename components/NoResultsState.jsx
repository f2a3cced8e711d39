import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from './EmptyState';

export function NoResultsState({ query }) {
    return (
        <EmptyState
            compact
            icon={SearchX}
            tone="neutral"
            title="No results"
            message={`Nothing matches “${query.trim()}”. Check the spelling or try fewer words.`}
        />
    );
}
