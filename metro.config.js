const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite on web is WebAssembly.
config.resolver.assetExts.push('wasm');

// Expo caches a DOM component with its absolute path, and all checkouts on a machine share the cache.
config.cacheVersion = __dirname;

module.exports = config;
