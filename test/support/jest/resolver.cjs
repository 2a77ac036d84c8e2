const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// These packages talk to the emulators, so they and their dependencies need their Node builds.
const NODE_PACKAGE_PATTERN =
  /(^|\/node_modules\/)(@?firebase|@google-cloud|google-|@grpc|gaxios|jose|jwks-rsa|sharp|uuid)/;

module.exports = function resolveModule(request, options) {
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveForReactNative(request, options);
};
