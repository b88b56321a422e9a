const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');
// A module then runs when it is first used, so that the map does not wait for the other screens.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
