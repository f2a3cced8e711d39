import { useSites } from './useSites';

/** The resource of the member's sites, and the one with `siteId`. Any other id selects the first site. */
export function useSelectedSite(siteId) {
    const sites = useSites();
    const items = sites.data?.items ?? [];
    return { sites, site: items.find((site) => site.id === siteId) ?? items[0] };
}
