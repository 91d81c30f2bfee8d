const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The QR decoder of the web build ships as a file beside the bundle.
config.resolver.assetExts.push('wasm');

module.exports = config;
