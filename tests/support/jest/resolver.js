const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves Firebase Auth to its React Native build, the only one with `getReactNativePersistence`. */
module.exports = function resolveModule(request, options) {
  const conditions =
    request === '@firebase/auth'
      ? options.conditions?.filter((condition) => condition !== 'node')
      : options.conditions;
  return resolveWithReanimated(request, { ...options, conditions });
};
