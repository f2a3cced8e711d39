import { useResource } from '../../hooks/useResource';

// The most that a site can have, so one page holds them all.
const MAX_POLICIES_PER_SITE = 100;

export function useSitePolicies(siteId) {
    return useResource('/policies', {
        params: { query: { site_id: siteId, limit: MAX_POLICIES_PER_SITE } },
        topics: ['policies', 'sites'],
    });
}

export function useScheduleExceptions(siteId) {
    return useResource('/sites/{siteId}/schedule-exceptions', {
        params: { path: { siteId } },
        topics: ['policies'],
    });
}
