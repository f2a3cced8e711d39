import { SECOND_MS } from '../time.js';

const DEFAULT_PUSH_PATH = '/api/push';
const TIMEOUT_MS = 20 * SECOND_MS;
const PLATFORM_NUMBERS = { ios: 1, android: 2 };
// gorush passes on APNs's reason and FCM's message as text.
const DEAD_TOKEN_PATTERN =
    /^(Unregistered|BadDeviceToken|ExpiredToken)$|NotRegistered|entity was not found|not a valid FCM registration token/i;

/** Sends pushes through a gorush relay, one token a request, because gorush masks the tokens in its replies. */
export function createPushRelay({ url, accessToken, iosBundleId }) {
    const pushUrl = new URL(url).pathname === '/' ? new URL(DEFAULT_PUSH_PATH, url) : url;

    /**
     * Rejects when a retry may help.
     * @returns {Promise<{ isTokenDead: boolean }>}
     */
    async function sendPush(recipient, message) {
        const response = await fetch(pushUrl, {
            method: 'POST',
            headers: {
                'Content-Type': 'application/json',
                ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            },
            body: JSON.stringify({ notifications: [createNotification(recipient, message, iosBundleId)] }),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        if (!response.ok) {
            await response.body?.cancel();
            throw new Error(`push relay answered with status ${response.status}`);
        }

        // gorush answers 200 also when it sent nothing, or when the platform refused the push.
        const { counts, logs } = await response.json();
        if (counts === 0) {
            throw new Error(`push relay has platform ${recipient.platform} disabled`);
        }
        const failure = logs?.find((log) => log.type === 'failed-push');
        if (failure && !DEAD_TOKEN_PATTERN.test(failure.error)) {
            throw new Error(`push failed: ${failure.error.replaceAll(recipient.token, '[token]')}`);
        }
        return { isTokenDead: Boolean(failure) };
    }

    return { sendPush };
}

function createNotification({ token, platform }, { title, body, severity, data }, iosBundleId) {
    // For FCM, `topic` would name a broadcast topic. The app creates one Android channel per severity.
    const platformFields =
        platform === 'ios'
            ? { topic: iosBundleId, push_type: 'alert' }
            : { android: { notification: { channel_id: severity } } };
    return {
        tokens: [token],
        platform: PLATFORM_NUMBERS[platform],
        title,
        message: body,
        priority: severity === 'info' ? 'normal' : 'high',
        sound: 'default',
        // expo-notifications hands the app only the custom key `body` on iOS, and unwraps it on Android too.
        data: { body: data },
        ...platformFields,
    };
}
