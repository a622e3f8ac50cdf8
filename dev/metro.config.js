const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// `wasm` is expo-sqlite's browser build; `bin` is the data bundle.
config.resolver.assetExts.push('wasm', 'bin');

module.exports = config;
