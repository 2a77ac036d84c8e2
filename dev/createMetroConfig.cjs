const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const releaseConfig = require('../metro.config.cjs');

/** Configures an Expo project root inside dev/ to read the app and node_modules at the repository root. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.blockList = [...config.resolver.blockList, /\/(\.output|firebase-export-\w+)\//];
  return config;
};
