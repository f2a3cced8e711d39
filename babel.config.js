// These must load before the first test: they register hooks and mocks, or keep a reference to a real timer function.
const EAGER_MODULE_PATTERN = /testing-library|\/support\/|react-native-gesture-handler/;

// Jest loads every module anew for each test file, so there a module loads when one of its exports is first used.
const TEST_OVERRIDE = {
    exclude: /node_modules.react-native-gesture-handler/,
    presets: [['babel-preset-expo', { lazyImports: (specifier) => !EAGER_MODULE_PATTERN.test(specifier) }]],
};

module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    overrides: api.env('test') ? [TEST_OVERRIDE] : [],
});
