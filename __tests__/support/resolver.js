const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const PHONE_PACKAGES = /react-native|@react-navigation|@firebase\/(auth|firestore)($|\/)/;

/** What the phone runs gets its phone build, so Firestore talks as it does there. The rest get their Node builds. */
module.exports = (request, options) => {
  const conditions = PHONE_PACKAGES.test(request)
    ? ['react-native', 'require', 'default']
    : ['node', 'require', 'default'];
  return resolveForReanimated(request, { ...options, conditions });
};
