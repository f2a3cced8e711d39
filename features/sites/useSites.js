import { useResource } from '../../hooks/useResource';

/** The member's sites with their counts, as `data.items`. */
export function useSites() {
    return useResource('/sites', { topics: ['sites', 'site_summaries', 'members'] });
}

/** One site with its gateways and units. Their live copies come from `useRow`. */
export function useSite(siteId) {
    return useResource('/sites/{siteId}', {
        params: { path: { siteId } },
        topics: ['sites', 'members'],
        siteId,
    });
}
