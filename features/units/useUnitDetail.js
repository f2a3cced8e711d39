import { useResource } from '../../hooks/useResource';
import { useRow } from '../../hooks/useRow';

/** The resource of a unit with its site, and `unit`: the latest live copy, undefined until one is known. */
export function useUnitDetail(unitId) {
    const unit = useRow(unitId);
    const resource = useResource('/units/{unitId}', {
        params: { path: { unitId } },
        topics: ['sites', 'policies'],
        siteId: unit?.site_id,
    });
    return { resource, unit };
}
