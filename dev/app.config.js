const { expo } = require('../app.json');

// Asset paths in app.json are relative to the repository root.
const rebasedConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
    ...rebasedConfig,
    platforms: [...expo.platforms, 'web'],
    // The other plugins configure the native projects, which are generated from the repository root.
    plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
};
