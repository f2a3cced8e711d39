import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** While mounted, receives the live rows of `siteId`, and the service parameters of `parameterUnitId`. */
export function useLiveSubscription({ siteId, parameterUnitId }) {
    const { liveConnection } = useRuntime();

    useEffect(
        () => liveConnection.subscribe({ siteId, parameterUnitId }),
        [liveConnection, siteId, parameterUnitId],
    );
}
