const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines this variable, and Metro's cache key does not cover the environment.
  cacheVersion: `apiUrl=${process.env.MOONWREN_API_URL}`,
});
