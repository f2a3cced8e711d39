import { createStore } from 'zustand';

import { selectCanSync } from './connectivityStore';
import { selectIsSignedIn } from './sessionStore';

/** Keeps the server's copy of this device's push token and severity in step with the device. */
export function createPushStore({ pushService, sessionStore, settingsStore, connectivityStore }) {
    let lastSync = Promise.resolve();
    let lastToken = null;

    const pushStore = createStore(() => ({
        /** The result of `PushService.getPermission`, or null until it is known. */
        permission: null,
        hasFailed: false,
        syncRegistration,
        requestPermission,
    }));

    async function updatePermission() {
        const permission = await pushService.getPermission();
        // Android would ask a second time. One refusal is final until the user changes it in the system's settings.
        const isRefused =
            permission === 'undetermined' && settingsStore.getState().hasRequestedPushPermission;
        pushStore.setState({ permission: isRefused ? 'denied' : permission });
    }

    async function updateRegistration() {
        await updatePermission();
        if (pushStore.getState().permission !== 'granted' || !selectCanSync(connectivityStore.getState())) {
            return;
        }
        if (selectIsSignedIn(sessionStore.getState())) {
            lastToken = await pushService.getToken();
            await pushService.register(lastToken, settingsStore.getState().pushMinSeverity);
        } else if (settingsStore.getState().isPushTokenObsolete) {
            await pushService.deleteToken();
        }
        settingsStore.setState({ isPushTokenObsolete: false });
    }

    /**
     * Never rejects. Calls run in order, so that an earlier severity cannot overwrite a later one.
     * @param {string} [changedToken] The platform also reports the token that `getToken` has just returned.
     */
    function syncRegistration(changedToken) {
        lastSync = lastSync.then(async () => {
            if (changedToken === lastToken) {
                return;
            }
            const hasFailed = await updateRegistration().then(
                () => false,
                () => true,
            );
            pushStore.setState({ hasFailed });
        });
        return lastSync;
    }

    async function requestPermission() {
        await pushService.requestPermission();
        settingsStore.setState({ hasRequestedPushPermission: true });
        await syncRegistration();
    }

    return pushStore;
}
