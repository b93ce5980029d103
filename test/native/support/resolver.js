const {resolver: reactNativeResolver} = require('@react-native/jest-preset');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and React Native and Reanimated each ship their own.
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (path, adjusted) =>
      require(reactNativeResolver)(path, {...adjusted, defaultResolver: options.defaultResolver}),
  });
