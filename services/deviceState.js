import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * @param {(hasNetwork: boolean) => void} listener Called with the current state, then on each change.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToNetwork(listener) {
    // NetInfo's default reachability check requests a Google URL. The API client's own requests replace it.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

/**
 * @param {(isForeground: boolean) => void} listener Called with the current state, then on each change.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToForeground(listener) {
    const notifyListener = (appState) => listener(appState !== 'background');
    const subscription = AppState.addEventListener('change', notifyListener);
    notifyListener(AppState.currentState);
    return () => subscription.remove();
}
