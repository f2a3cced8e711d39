import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '../services/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { presentBrowserNotification } from './browser/presentBrowserNotification';
import { createFakeApi } from './fakeApi/createFakeApi';
import { createDevPushServices } from './push/createDevPushServices';

const DEFAULT_API_PORT = 4000;
const isBrowser = Platform.OS === 'web';

function getMetroHostname() {
    return isBrowser ? window.location.hostname : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
}

/** A browser test sets `PLENUM_API_URL` before the page loads, so one exported bundle serves any server. */
function getApiUrl() {
    return (
        globalThis.PLENUM_API_URL ||
        process.env.EXPO_PUBLIC_API_URL ||
        `http://${getMetroHostname()}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT}`
    );
}

/** The debugger's console and browser tests control the fake through `globalThis.fakeApi`. */
function createFakeApiServices() {
    globalThis.fakeApi = createFakeApi();
    return globalThis.fakeApi.services;
}

export function createDevServices() {
    // Metro's cache can hold the flag from an earlier export, so a browser test's server takes precedence.
    const usesFakeApi = process.env.EXPO_PUBLIC_FAKE_API === '1' && !globalThis.PLENUM_API_URL;
    return {
        ...createDeviceServices(getApiUrl()),
        ...(isBrowser && createBrowserServices()),
        ...(usesFakeApi && createFakeApiServices()),
        ...createDevPushServices({
            apiUrl: getApiUrl(),
            fakeApi: globalThis.fakeApi,
            presentNotification: isBrowser ? presentBrowserNotification : undefined,
        }),
    };
}
