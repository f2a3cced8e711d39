import { useLiveSubscription } from '../../hooks/useLiveSubscription';
import { useResource } from '../../hooks/useResource';

/** The resource of the parameters of `unitId`. Their rows stay live once `unit` is known. */
export function useParameters(unitId, unit) {
    // The server polls a subscribed unit's parameters fast, and sends their changes.
    useLiveSubscription({ parameterUnitId: unit?.id });
    return useResource('/units/{unitId}/parameters', {
        params: { path: { unitId } },
        topics: ['sites'],
        siteId: unit?.site_id,
    });
}
