import { useResource } from '../../hooks/useResource';
import { useRow } from '../../hooks/useRow';

/** The resource of a gateway with its site and units, and `gateway`: the latest live copy, once one is known. */
export function useGatewayDetail(gatewayId) {
    const gateway = useRow(gatewayId);
    const resource = useResource('/gateways/{gatewayId}', {
        params: { path: { gatewayId } },
        topics: ['sites'],
        siteId: gateway?.site_id,
    });
    return { resource, gateway };
}
