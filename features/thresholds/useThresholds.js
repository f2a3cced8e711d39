import { useResource } from '../../hooks/useResource';

/** The thresholds of a site, or with `unitId` those that apply to that unit. */
export function useThresholds(siteId, unitId) {
    return useResource('/sites/{siteId}/thresholds', {
        params: { path: { siteId }, query: { unit_id: unitId } },
        topics: ['thresholds', 'sites'],
    });
}
