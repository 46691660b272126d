const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's barcode decoder ships with the app, since a ward may have no way out to a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
