const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// These packages talk to the emulators, so they and their dependencies need their Node builds.
const NODE_PACKAGE_PATTERN =
  /(^|\/node_modules\/)(@?firebase|@google-cloud|google-|@grpc|gaxios|jose|jwks-rsa|sharp|uuid)/;

module.exports = function resolveModule(request, options) {
  const isNodePackage = [request, options.basedir].some((path) => NODE_PACKAGE_PATTERN.test(path));
  // Auth's React Native build runs in Node too, and only it has getReactNativePersistence.
  if (isNodePackage && request !== '@firebase/auth') {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveForReactNative(request, options);
};
