import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Alert } from 'react-native';

import { createFakePush } from './createFakePush';

const POLL_INTERVAL_MS = 2_000;
const PERMISSION_STORAGE_KEY = 'dev.pushPermission';

function presentAlertDialog({ title, body }, tap) {
    Alert.alert(title, body, [
        { text: 'Dismiss', style: 'cancel' },
        { text: 'Open', onPress: tap },
    ]);
}

/** Collects the pushes that the development server's fake relay holds for this device. */
async function pollRelay(apiUrl, fakePush) {
    const notifications = await fetch(`${apiUrl}/dev/pushes`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ token: fakePush.state.token }),
    }).then(
        (response) => (response.ok ? response.json() : []),
        // The app's own banner reports an unreachable server.
        () => [],
    );
    for (const { title, message, data } of notifications) {
        fakePush.emitNotification({ title, body: message, data: data.body });
    }
}

function emitCriticalAlert(fakeApi, fakePush) {
    const alert = fakeApi.raiseAlert();
    fakePush.emitNotification({
        title: alert.title,
        body: `${alert.source_name} · ${alert.site_name}`,
        data: { org_id: alert.org_id, site_id: alert.site_id, alert_id: alert.id },
    });
}

/** A phone remembers the permission across restarts. The app asks only once, so the fake must too. */
function createPersistentPushService(fakePush, api) {
    const pushService = fakePush.createPushService(api);
    const restoration = AsyncStorage.getItem(PERMISSION_STORAGE_KEY).then((permission) => {
        fakePush.state.permission = permission ?? fakePush.state.permission;
    });
    return {
        ...pushService,
        getPermission: () => restoration.then(pushService.getPermission),
        async requestPermission() {
            await pushService.requestPermission();
            await AsyncStorage.setItem(PERMISSION_STORAGE_KEY, fakePush.state.permission);
        },
    };
}

/**
 * The debugger's console and browser tests control the fake through `globalThis.fakePush`. With `fakeApi`, its
 * `emitCriticalAlert()` raises and pushes a fault; with the development server, `npm run dev:control` does that.
 */
export function createDevPushServices({ apiUrl, fakeApi, presentNotification = presentAlertDialog }) {
    const fakePush = createFakePush({ token: randomUUID(), presentNotification });
    globalThis.fakePush = fakePush;
    if (fakeApi) {
        fakePush.emitCriticalAlert = () => emitCriticalAlert(fakeApi, fakePush);
    } else {
        setInterval(
            () => fakePush.state.permission === 'granted' && pollRelay(apiUrl, fakePush),
            POLL_INTERVAL_MS,
        );
    }
    return { createPushService: (api) => createPersistentPushService(fakePush, api) };
}
