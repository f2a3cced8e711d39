import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createCacheKey } from '../stores/cacheStore';
import { useIsOffline } from './useIsOffline';
import { useLatestRef } from './useLatestRef';
import { useLiveSubscription } from './useLiveSubscription';
import { useMembership } from './useMembership';
import { useReloader } from './useReloader';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** The shared part of `useResource` and `usePagedResource`. Screens use those. */
export function useCacheEntry(path, fetchData, { params, topics, siteId, isPolled, enabled = true }) {
    const { api, cacheStore, loadCacheEntry } = useRuntime();
    const membership = useMembership();
    const key = createCacheKey(membership?.id, path, params);
    const entry = useStore(cacheStore, (cache) => cache.entries[key]);
    const isFocused = useIsFocused();
    const isOffline = useIsOffline();
    const [lastResult, setLastResult] = useState({ key, error: null });
    const [isRefreshing, setIsRefreshing] = useState(false);
    const error = lastResult.key === key ? lastResult.error : null;

    function sendRequest(extraQuery) {
        return api.GET(path, {
            params: { ...params, query: { ...params?.query, ...extraQuery } },
            // A queued load can start after a switch of organisation.
            headers: { 'Organisation-Id': membership?.org_id },
        });
    }

    async function load(fetchEntryData = fetchData) {
        const loadError = await loadCacheEntry({ key, membershipId: membership?.id, path }, (cachedData) =>
            fetchEntryData(sendRequest, cachedData),
        );
        setLastResult({ key, error: loadError });
    }

    async function refresh() {
        if (!isOffline) {
            setIsRefreshing(true);
            await load();
            setIsRefreshing(false);
        }
    }

    useLiveSubscription({ siteId });
    useReloader({
        key,
        load,
        topics,
        siteId,
        isPolled,
        enabled: enabled && isFocused && Boolean(membership),
    });
    // The offline banner reports an unreachable server.
    const isToastShown = isFocused && !isOffline && error?.isRetryable && error.code !== 'unreachable';
    useRetryToast(isToastShown && !isRefreshing ? error.message : null, refresh);

    const resource = {
        data: entry?.data,
        updatedAt: entry?.updatedAt,
        error,
        isLoading: enabled && !entry && !error && !isOffline,
        isRefreshing,
        refresh,
    };
    return { key, resource, load };
}

/** Shows one toast for a run of polls that fail with the same `message`. */
function useRetryToast(message, onRetry) {
    const { showToast, hideToast } = useToast();
    const onRetryRef = useLatestRef(onRetry);

    useEffect(() => {
        if (message) {
            showToast({ message, tone: 'critical', onRetry: () => onRetryRef.current() });
        }
        return hideToast;
    }, [message, showToast, hideToast, onRetryRef]);
}
