// Packages that are published only as ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGE_PREFIXES = [
    '@expo',
    '@react-native',
    '@shopify/flash-list',
    'd3-',
    'expo',
    'internmap',
    'lucide-react-native',
    'react-native',
    'standard-navigation',
    'yaml',
];

function createProject(platform) {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
        modulePathIgnorePatterns: ['<rootDir>/server/', '/dist/.*package.json'],
        // expo-font imports expo-asset without declaring it. Metro finds it among expo's own dependencies.
        modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
        resolver: 'react-native-worklets/jest/resolver',
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
        transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
            '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
        ],
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    // Jest leaves one core idle by default, which is half of a two-core machine.
    maxWorkers: '100%',
    workerIdleMemoryLimit: '2GB',
    // The first test of a run transforms every route.
    testTimeout: 120_000,
};
