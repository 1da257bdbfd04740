const { resolver } = require('@react-native/jest-preset/jest-preset');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const resolveForReactNative = require(resolver);

// Each of the two has a resolver, and Jest takes only one.
module.exports = (request, { defaultResolver, ...options }) =>
  resolveForReactNative(request, {
    ...options,
    defaultResolver: (name, inner) => resolveForReanimated(name, { ...inner, defaultResolver }),
  });
