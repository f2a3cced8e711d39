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
];

// Jest's sandbox makes every read of a global slow, and React's development build reads these for each element.
const INJECTED_GLOBALS = ['Array', 'Error', 'JSON', 'Math', 'Object', 'Reflect'];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** The preset's transform, for Hermes as in the release. Without `engine`, Babel also rewrites every class. */
function createBabelTransform(platform) {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    const [transformer, { caller }] = transform[SCRIPT_PATTERN];
    return [transformer, { caller: { ...caller, engine: 'hermes' } }];
}

function createProject(platform) {
    const babelTransform = createBabelTransform(platform);
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
        modulePathIgnorePatterns: ['<rootDir>/server/', '/dist/.*package.json'],
        // expo-font imports expo-asset without declaring it. Metro finds it among expo's own dependencies.
        modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
        resolver: 'react-native-worklets/jest/resolver',
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
        sandboxInjectedGlobals: INJECTED_GLOBALS,
        transform: {
            '\\.yaml$': '<rootDir>/test/support/yamlTransformer.js',
            [SCRIPT_PATTERN]: babelTransform,
            '\\.mjs$': babelTransform,
        },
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
    // The first test of a run transforms the modules that it loads.
    testTimeout: 120_000,
};
