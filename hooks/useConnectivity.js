import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useConnectivity(selector) {
    return useStore(useRuntime().connectivityStore, selector);
}
