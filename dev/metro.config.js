const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = require('../metro.config').resolver.blockList;
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite loads WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
