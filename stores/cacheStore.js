import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import { createStore } from 'zustand';

import { extractRowIds, extractRows, mergeRows } from './cacheRows';

export const MAX_ENTRY_COUNT = 200;

/**
 * @typedef {object} CacheEntry
 * @property {string} key From `createCacheKey`.
 * @property {string} membershipId Identifies the user and the organisation.
 * @property {string} path The route, as in openapi.yaml.
 * @property {*} data The response body.
 * @property {number} updatedAt Epoch milliseconds.
 */

export function createCacheKey(membershipId, path, params) {
    return JSON.stringify([membershipId, path, params]);
}

export function sortNewestFirst(entries) {
    return orderBy(entries, 'updatedAt', 'desc');
}

/** Returns the state that holds only `entries` and the rows that they contain. */
function retainEntries(entries, rows) {
    return { entries: keyBy(entries, 'key'), rows: pick(rows, entries.flatMap(extractRowIds)) };
}

export function createCacheStore() {
    return createStore((set) => ({
        /** @type {Record<string, CacheEntry>} */
        entries: {},
        /** The latest copy of each unit, gateway and command, by id. */
        rows: {},

        setEntry: (entry) =>
            set((cache) => {
                const entries = { ...cache.entries, [entry.key]: entry };
                const rows = mergeRows(cache.rows, extractRows(entry));
                return Object.keys(entries).length > MAX_ENTRY_COUNT
                    ? retainEntries(sortNewestFirst(entries).slice(0, MAX_ENTRY_COUNT), rows)
                    : { entries, rows };
            }),

        removeEntries: (shouldRemove) =>
            set((cache) => {
                const entries = Object.values(cache.entries);
                const remainingEntries = entries.filter((entry) => !shouldRemove(entry));
                return remainingEntries.length < entries.length
                    ? retainEntries(remainingEntries, cache.rows)
                    : cache;
            }),

        setRows: (rowsByType) => set((cache) => ({ rows: mergeRows(cache.rows, rowsByType) })),

        clear: () => set({ entries: {}, rows: {} }),
    }));
}
