import throttle from 'lodash/throttle';

import { sortNewestFirst } from './cacheStore';
import { logStorageError } from './persistence';

const STORAGE_KEY = 'plenum.cache';
const SAVE_INTERVAL_MS = 5_000;
// AsyncStorage on Android cannot read a value above 2 MB.
export const MAX_STORED_BYTES = 1_500_000;

/** An upper bound: one UTF-16 code unit takes at most three bytes in UTF-8. */
function estimateByteLength(text) {
    return text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);
}

/** Serialises the newest entries that fit, with each embedded row replaced by its latest copy. */
function serializeCache({ entries, rows }) {
    const replaceRow = (_key, value) => (rows[value?.id] ? { ...value, ...rows[value.id] } : value);
    const serializedEntries = [];
    let totalByteLength = 0;

    for (const entry of sortNewestFirst(entries)) {
        const json = JSON.stringify(entry, replaceRow);
        const byteLength = estimateByteLength(json) + 1;
        if (totalByteLength + byteLength < MAX_STORED_BYTES) {
            serializedEntries.push(json);
            totalByteLength += byteLength;
        }
    }
    return `[${serializedEntries.join(',')}]`;
}

/** zustand's `persist` serialises on every change, which live rows make too frequent. */
export function createCachePersistence(cacheStore, storage) {
    const scheduleSave = throttle(
        () => storage.setItem(STORAGE_KEY, serializeCache(cacheStore.getState())).catch(logStorageError),
        SAVE_INTERVAL_MS,
    );

    async function rehydrate() {
        try {
            const entries = JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
            entries.forEach(cacheStore.getState().setEntry);
        } catch (error) {
            logStorageError(error);
        }
        cacheStore.subscribe(scheduleSave);
    }

    return { rehydrate, flush: scheduleSave.flush };
}
