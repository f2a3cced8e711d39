import NetInfo from '@react-native-community/netinfo';

import { createProductionServices } from '../services/createProductionServices';

// Importing expo-notifications registers listeners with its native module.
jest.mock('expo-notifications', () => ({ AndroidImportance: {} }));

test('accepts an https server address', () => {
    expect(createProductionServices('https://plenum.example.com/').apiUrl).toBe('https://plenum.example.com');
});

test.each(['http://plenum.example.com', 'plenum.example.com', 'https://', '', undefined])(
    'rejects the server address %p',
    (apiUrl) => {
        expect(() => createProductionServices(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
    },
);

test("disables NetInfo's third-party reachability request", () => {
    createProductionServices('https://plenum.example.com').subscribeToNetwork(jest.fn());

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
    [false, false],
    [true, true],
    [null, true],
])("reports NetInfo's isConnected of %p as hasNetwork %p", (isConnected, expected) => {
    const listener = jest.fn();
    createProductionServices('https://plenum.example.com').subscribeToNetwork(listener);
    const [notifyChange] = NetInfo.addEventListener.mock.lastCall;

    notifyChange({ isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
});
