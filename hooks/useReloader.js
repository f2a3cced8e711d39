import { useEffect } from 'react';

import { startReloader } from '../services/startReloader';
import { selectCanSync } from '../stores/connectivityStore';
import { useConnectivity } from './useConnectivity';
import { useLatestRef } from './useLatestRef';
import { useRuntime } from './useRuntime';

const FALLBACK_POLL_INTERVAL_MS = 5_000;
// Keeps `last_seen` and the cached data's age current, since neither causes a live message.
const LIVE_POLL_INTERVAL_MS = 60_000;

function matchesInvalidation({ topics, siteId }, invalidation) {
    const isOtherSite = siteId && invalidation.siteId && invalidation.siteId !== siteId;
    return !invalidation.topic || (topics.includes(invalidation.topic) && !isOtherSite);
}

/**
 * While `enabled`, online and in the foreground, calls `load`: at once, when `key` changes, when one of `topics`
 * is invalidated, and at the poll interval. `load` must not reject.
 */
export function useReloader({ key, load, topics = [], siteId, isPolled = true, enabled }) {
    const { connectivityStore, invalidationBus } = useRuntime();
    const isActive = useConnectivity(selectCanSync) && enabled;
    const optionsRef = useLatestRef({ load, topics, siteId });

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }

        function getPollIntervalMs() {
            if (!isPolled) {
                return null;
            }
            return connectivityStore.getState().isLive ? LIVE_POLL_INTERVAL_MS : FALLBACK_POLL_INTERVAL_MS;
        }

        const reloader = startReloader({ load: () => optionsRef.current.load(), getPollIntervalMs });
        const unsubscribe = invalidationBus.subscribe((invalidation) => {
            if (matchesInvalidation(optionsRef.current, invalidation)) {
                reloader.requestReload();
            }
        });
        return () => {
            unsubscribe();
            reloader.stop();
        };
    }, [key, isActive, isPolled, connectivityStore, invalidationBus, optionsRef]);
}
