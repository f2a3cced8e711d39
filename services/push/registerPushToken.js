import { Platform } from 'react-native';

/**
 * What the app needs of push notifications. An entry point hands in `createPushService(api)`, which returns one.
 *
 * @typedef {object} PushService
 * @property {() => Promise<'granted' | 'denied' | 'undetermined' | 'unsupported'>} getPermission
 * @property {() => Promise<void>} requestPermission
 * @property {() => void} openSettings Opens the app's page in the system's settings.
 * @property {() => Promise<string>} getToken
 * @property {(token: string, minSeverity: ?string) => Promise<void>} register A null `minSeverity` switches pushes off.
 * @property {() => Promise<void>} deleteToken Makes the platform stop delivering to the current token.
 * @property {(handler: (token: string) => void) => () => void} onTokenChange
 * @property {(handler: (notification: { data: object, isTapped: boolean }) => void) => () => void} onNotification
 *     Reports each push that arrives in the foreground and each tap, also a tap made before the subscription.
 */

/** The `register` of every PushService. */
export function registerPushToken(api, token, minSeverity) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    return api.PUT('/me/push-token', { body: { token, platform, min_severity: minSeverity } });
}
