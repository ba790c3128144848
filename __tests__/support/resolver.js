const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const PHONE_PACKAGES = /react-native|@react-navigation|@firebase\/auth($|\/)/;

/** React Native's packages get their phone builds. The rest get their Node builds, which can reach the emulators. */
module.exports = (request, options) => {
  const conditions = PHONE_PACKAGES.test(request)
    ? ['react-native', 'require', 'default']
    : ['node', 'require', 'default'];
  return resolveForReanimated(request, { ...options, conditions });
};
