import { registerPushToken } from '../../services/push/registerPushToken';

/**
 * A phone's push platform, in memory. Its `state` outlives a restart of the app.
 *
 * @param {object} options
 * @param {string} options.token
 * @param {(notification: object, tap: () => void) => void} [options.presentNotification] Shows the banner.
 */
export function createFakePush({ token, permission = 'undetermined', presentNotification }) {
    const state = {
        token,
        permission,
        promptAnswer: 'granted',
        isTokenDeleted: false,
        areSettingsOpen: false,
    };
    const notificationHandlers = new Set();
    const tokenHandlers = new Set();
    let unhandledTap = null;

    /** A tap with no subscriber waits for one, as it does on a cold start. */
    function tapNotification({ data }) {
        unhandledTap = notificationHandlers.size === 0 ? { data, isTapped: true } : null;
        notificationHandlers.forEach((handler) => handler({ data, isTapped: true }));
    }

    /** @param {{ title: string, body: string, data: object }} notification */
    function emitNotification(notification) {
        presentNotification?.(notification, () => tapNotification(notification));
        notificationHandlers.forEach((handler) => handler({ data: notification.data, isTapped: false }));
    }

    function changeToken(newToken) {
        state.token = newToken;
        tokenHandlers.forEach((handler) => handler(newToken));
    }

    /** @returns {import('../../services/push/registerPushToken').PushService} */
    function createPushService(api) {
        return {
            getPermission: async () => state.permission,
            requestPermission: async () => void (state.permission = state.promptAnswer),
            openSettings: () => void (state.areSettingsOpen = true),
            // Like expo-notifications, this also reports the token to the listeners.
            async getToken() {
                changeToken(state.token);
                return state.token;
            },
            register: (deviceToken, minSeverity) => registerPushToken(api, deviceToken, minSeverity),
            deleteToken: async () => void (state.isTokenDeleted = true),
            onTokenChange(handler) {
                tokenHandlers.add(handler);
                return () => tokenHandlers.delete(handler);
            },
            onNotification(handler) {
                notificationHandlers.add(handler);
                if (unhandledTap) {
                    tapNotification(unhandledTap);
                }
                return () => notificationHandlers.delete(handler);
            },
        };
    }

    return { state, createPushService, emitNotification, tapNotification, changeToken };
}
