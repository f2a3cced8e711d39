import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from './useRuntime';

/** The latest copy of a unit, gateway or command. A change to any other row causes no render. */
export function useRow(id) {
    return useStore(useRuntime().cacheStore, (cache) => cache.rows[id]);
}

/** The latest copies of those `ids` that are cached. A change to any of them causes a render. */
export function useRows(ids) {
    return useDerivedRows(ids, (rows) => rows);
}

/** `derive(rows)` of the same rows. Only a shallowly different result causes a render. */
export function useDerivedRows(ids, derive) {
    return useStore(
        useRuntime().cacheStore,
        useShallow((cache) => derive(ids.map((id) => cache.rows[id]).filter(Boolean))),
    );
}
