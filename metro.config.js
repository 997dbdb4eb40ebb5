const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// Only the browser tests set this, so no other build can resolve a stand-in.
if (process.env.NOTEBOOK_STAND_INS === '1') config.resolver.sourceExts.unshift('standin.ts');

module.exports = config;
