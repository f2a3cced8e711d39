import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { registerPushToken } from './registerPushToken';

// The server names the channel by severity, so that users can give each its own sound.
const ANDROID_CHANNELS = {
    critical: { name: 'Critical alerts', importance: Notifications.AndroidImportance.HIGH },
    warning: { name: 'Warnings', importance: Notifications.AndroidImportance.DEFAULT },
    info: { name: 'Information', importance: Notifications.AndroidImportance.LOW },
};

const FOREGROUND_BEHAVIOUR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
};

async function getPermission() {
    // Expo Go's tokens belong to Expo's own credentials, and on Android asking for one throws.
    if (isRunningInExpoGo()) {
        return 'unsupported';
    }
    // Android shows its permission prompt only once a channel exists, and drops a push's unknown channel.
    if (Platform.OS === 'android') {
        await Promise.all(
            Object.entries(ANDROID_CHANNELS).map(([id, channel]) =>
                Notifications.setNotificationChannelAsync(id, channel),
            ),
        );
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}

function onTokenChange(handler) {
    if (isRunningInExpoGo()) {
        return () => {};
    }
    const subscription = Notifications.addPushTokenListener((token) => handler(token.data));
    return () => subscription.remove();
}

function onNotification(handler) {
    const getData = (notification) => notification.request.content.data ?? {};

    function handleResponse(response) {
        // Otherwise the next subscription would report this tap again.
        Notifications.clearLastNotificationResponse();
        handler({ data: getData(response.notification), isTapped: true });
    }

    const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
            handler({ data: getData(notification), isTapped: false }),
        ),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) {
        handleResponse(earlierResponse);
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Uses the native APNs or FCM token, which the operator's relay addresses directly.
 *
 * @returns {import('./registerPushToken').PushService}
 */
export function createExpoPushService(api) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });

    return {
        getPermission,
        requestPermission: () => Notifications.requestPermissionsAsync(),
        openSettings: () => Linking.openSettings(),
        getToken: async () => (await Notifications.getDevicePushTokenAsync()).data,
        register: (token, minSeverity) => registerPushToken(api, token, minSeverity),
        deleteToken: Notifications.unregisterForNotificationsAsync,
        onTokenChange,
        onNotification,
    };
}
