// Registers the unmount after each test.
import '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

// Jest raises this to 100, and React's development build captures a stack for each element.
// jest-expo needs several frames to find the mock of a native module.
Error.stackTraceLimit = 10;

// The preset wraps this function in a mock, which would record each of React's calls: several for each component.
performance.now = Date.now;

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
