import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushService } from '../services/push/createExpoPushService';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => {
    jest.clearAllMocks();
    isRunningInExpoGo.mockReturnValue(false);
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %o as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createExpoPushService().getPermission()).toBe(expectedPermission);
});

test('reports pushes as unsupported in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValue(true);

    expect(await createExpoPushService().getPermission()).toBe('unsupported');
});

test('creates one channel per severity, on Android only', async () => {
    await createExpoPushService().getPermission();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['critical', 'warning', 'info'] : []);
});

test("registers a token with the phone's platform", async () => {
    const api = { PUT: jest.fn() };

    await createExpoPushService(api).register('abc', 'warning');

    expect(api.PUT).toHaveBeenCalledWith('/me/push-token', {
        body: { token: 'abc', platform: Platform.OS, min_severity: 'warning' },
    });
});

test('reports the tap that launched the app', () => {
    const data = { alert_id: '1' };
    Notifications.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content: { data } } },
    });
    const handler = jest.fn();

    createExpoPushService().onNotification(handler);

    expect(handler).toHaveBeenCalledWith({ data, isTapped: true });
});

test('clears the tap that launched the app after reporting it', () => {
    const data = { alert_id: '1' };
    Notifications.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content: { data } } },
    });

    createExpoPushService().onNotification(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
