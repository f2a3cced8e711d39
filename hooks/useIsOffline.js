import { selectIsOffline } from '../stores/connectivityStore';
import { useConnectivity } from './useConnectivity';

/** True without a network, and while the server cannot be reached. */
export function useIsOffline() {
    return useConnectivity(selectIsOffline);
}
