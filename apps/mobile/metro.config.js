const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's barcode decoder ships with the app, since a ward may have no way out to a CDN.
config.resolver.assetExts.push('wasm');
// Evaluates a module at its first use, so that start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
