const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies above this project. Unwatched, edits to it would be silently ignored.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList.push(/[\\/](\.local|test-results|screenshots|\.stryker-tmp)([\\/]|$)/);

module.exports = config;
