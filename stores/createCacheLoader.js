import { requireApiError } from '../services/api/ApiError';

/**
 * Returns a function that stores the result of `fetchData(cachedData)` as a cache entry, and resolves to the
 * ApiError or null. Loads of one key run in order, so an older response never replaces a newer one.
 */
export function createCacheLoader(cacheStore) {
    const latestLoads = new Map();

    async function fetchEntry(descriptor, fetchData) {
        const { entries, setEntry, removeEntries } = cacheStore.getState();
        try {
            const data = await fetchData(entries[descriptor.key]?.data);
            setEntry({ ...descriptor, data, updatedAt: Date.now() });
            return null;
        } catch (error) {
            if (error.status === 403 || error.status === 404) {
                removeEntries((entry) => entry.key === descriptor.key);
            }
            return requireApiError(error);
        }
    }

    /** @param {Pick<import('./cacheStore').CacheEntry, 'key' | 'membershipId' | 'path'>} descriptor */
    return function loadEntry(descriptor, fetchData) {
        const { key } = descriptor;
        const load = Promise.resolve(latestLoads.get(key))
            .then(() => fetchEntry(descriptor, fetchData))
            .finally(() => latestLoads.get(key) === load && latestLoads.delete(key));
        latestLoads.set(key, load);
        return load;
    };
}
