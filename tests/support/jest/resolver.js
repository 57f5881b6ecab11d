const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const CONDITIONS_BY_PACKAGE = new Map([
  // Only the React Native build has `getReactNativePersistence`.
  ['@firebase/auth', ['react-native', 'require', 'default']],
  // A phone uses WebChannel, like this build. The Node build uses gRPC, whose frames the emulator can corrupt.
  ['@firebase/firestore', ['browser', 'require', 'default']],
]);

module.exports = function resolveModule(request, options) {
  const conditions = CONDITIONS_BY_PACKAGE.get(request) ?? options.conditions;

  return resolveWithReanimated(request, { ...options, conditions });
};
