const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's own import transform adds a getter for each export, which is about 230 KB of bytecode here.
// Tree shaking stays off: it crashes Reanimated in release builds.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
