import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    // Without a size, FlashList renders no row.
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// react-native-toast-notifications imports SafeAreaView, and react-native-modal InteractionManager.
const LIBRARY_WARNING_PATTERN = /^(SafeAreaView|InteractionManager) has been deprecated/;

// A console warning or error fails the test. A test that expects one mocks the method with jest.spyOn.
let consoleMessages;

beforeEach(() => {
    consoleMessages = [];
    console.warn = console.error = (...values) => consoleMessages.push(format(...values));
});

afterEach(() => {
    const unexpectedMessages = consoleMessages.filter((message) => !LIBRARY_WARNING_PATTERN.test(message));
    if (unexpectedMessages.length > 0) {
        throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
    }
});
