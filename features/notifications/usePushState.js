import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';

export function usePushState(selector) {
    return useStore(useRuntime().pushStore, selector);
}
