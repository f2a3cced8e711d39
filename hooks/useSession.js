import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useSession(selector) {
    return useStore(useRuntime().sessionStore, selector);
}
