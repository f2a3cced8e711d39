import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useSettings(selector) {
    return useStore(useRuntime().settingsStore, selector);
}
