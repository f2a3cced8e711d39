import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useResource } from '../../hooks/useResource';

export const MAX_QUERY_LENGTH = 60;

/** The units of all sites that match `query`. `isSearching` is true until the results belong to it. */
export function useUnitSearch(query) {
    const trimmedQuery = query.trim();
    const search = useDebouncedValue(trimmedQuery);
    const results = useResource('/units', { params: { query: { search } }, enabled: search !== '' });

    return {
        units: (trimmedQuery && search && results.data?.items) || [],
        isSearching: trimmedQuery !== '' && (search !== trimmedQuery || results.isLoading),
        isUnavailable: search !== '' && !results.data && !results.isLoading,
    };
}
