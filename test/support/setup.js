import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// A console warning or error fails the test. A test that expects one mocks the method with jest.spyOn.
let consoleMessages;

beforeEach(() => {
    consoleMessages = [];
    console.warn = console.error = (...values) => consoleMessages.push(format(...values));
});

afterEach(() => {
    if (consoleMessages.length > 0) {
        throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
    }
});
