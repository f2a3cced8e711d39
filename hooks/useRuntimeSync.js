import { useEffect } from 'react';

import { startReloader } from '../services/startReloader';
import { selectCanSync } from '../stores/connectivityStore';
import { useConnectivity } from './useConnectivity';
import { useMembership } from './useMembership';
import { useReloader } from './useReloader';
import { useReloadProfile } from './useReloadProfile';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

function useDeviceState() {
    const { services, connectivityStore, flushCache } = useRuntime();

    useEffect(
        () => services.subscribeToNetwork((hasNetwork) => connectivityStore.setState({ hasNetwork })),
        [services, connectivityStore],
    );
    useEffect(
        () =>
            services.subscribeToForeground((isForeground) => {
                connectivityStore.setState({ isForeground });
                // The system can end a background process without notice.
                flushCache();
            }),
        [services, connectivityStore, flushCache],
    );
}

/** One failed request does not make the app offline. A failed health check after it does, until one succeeds. */
function useHealthCheck() {
    const { sendRequest, connectivityStore } = useRuntime();
    const isActive = useConnectivity(
        ({ serverStatus, hasNetwork, isForeground }) =>
            serverStatus !== 'reachable' && hasNetwork && isForeground,
    );

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        async function checkHealth() {
            const hasResponse = await sendRequest('GET', '/health').then(
                () => true,
                (error) => error.status !== 0,
            );
            connectivityStore.setState({ serverStatus: hasResponse ? 'reachable' : 'unreachable' });
        }
        return startReloader({ load: checkHealth, getPollIntervalMs: () => HEALTH_CHECK_INTERVAL_MS }).stop;
    }, [isActive, sendRequest, connectivityStore]);
}

function useProfileSync() {
    const load = useReloadProfile();
    const userId = useSession((session) => session.profile?.id);

    useReloader({ key: userId, load, topics: ['members'], enabled: Boolean(userId) });
}

function useLiveConnection() {
    const { liveConnection } = useRuntime();
    const membershipId = useMembership()?.id;
    const canSync = useConnectivity(selectCanSync);

    useEffect(() => {
        if (!canSync || !membershipId) {
            return undefined;
        }
        liveConnection.start();
        return liveConnection.stop;
    }, [canSync, membershipId, liveConnection]);
}

/** The work that belongs to no screen. The root layout mounts it once. */
export function useRuntimeSync() {
    useDeviceState();
    useHealthCheck();
    useProfileSync();
    useLiveConnection();
}
