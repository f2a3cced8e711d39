import { createStore } from 'zustand';

export function selectIsOffline({ hasNetwork, serverStatus }) {
    return !hasNetwork || serverStatus === 'unreachable';
}

/** Loads and the live connection run only while this is true. */
export function selectCanSync(connectivity) {
    return connectivity.isForeground && !selectIsOffline(connectivity);
}

export function createConnectivityStore() {
    return createStore((set) => ({
        hasNetwork: true,
        isForeground: true,
        /** True while /live is subscribed. */
        isLive: false,
        /** 'reachable', 'unreachable', or 'unconfirmed' between a failed request and the next health check. */
        serverStatus: 'reachable',

        reportConnectionFailure: () =>
            set((state) => (state.serverStatus === 'reachable' ? { serverStatus: 'unconfirmed' } : state)),
    }));
}
