const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from the layers after it.
const APP_LAYERS = [
    ['app'],
    ['features'],
    ['components', 'hooks', 'stores'],
    ['services'],
    ['utils', 'constants'],
];

const layerZones = APP_LAYERS.slice(1).map((directories, index) => ({
    target: directories,
    from: APP_LAYERS.slice(0, index + 1).flat(),
}));

const boundaryZones = [
    { target: [...APP_LAYERS.flat(), 'index.js', 'registerApp.jsx'], from: ['dev', 'test', 'e2e', 'server'] },
    { target: ['server/src', 'server/bridge/src'], from: ['server/dev', 'server/test'] },
    { target: 'server/bridge/src', from: 'server/src' },
    { target: 'server', from: [...APP_LAYERS.flat(), 'dev', 'test', 'e2e'] },
];

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'services/api/schema.d.ts']),
    expoConfig,
    {
        // Expo's defaults try 35 extensions for every import, and cache each result for only 30 s.
        settings: {
            'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
            'import/cache': { lifetime: Infinity },
        },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-empty': 'error',
            'no-shadow': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            // The rule's search for strongly connected components is repeated for every file, and costs more than it saves.
            'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
            'import/no-restricted-paths': [
                'error',
                { basePath: __dirname, zones: [...layerZones, ...boundaryZones] },
            ],
            // These rules parse every imported package, which takes minutes.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['server/**', 'e2e/**', 'scripts/**', 'plugins/**', '**/*.config.js'],
        languageOptions: { globals: globals.node },
        rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
    },
    // No file imports these entry points, so none is part of a cycle, and each reaches most of the other files.
    { files: ['**/*.{test,spec}.{js,jsx}', 'app/**'], rules: { 'import/no-cycle': 'off' } },
    { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
