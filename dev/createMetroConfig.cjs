const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config.cjs');

/** A dev entry is an Expo project of its own that shares the repository's source and packages. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(projectRoot, '../..')];
  config.resolver.assetExts = appConfig.resolver.assetExts;
  return config;
};
