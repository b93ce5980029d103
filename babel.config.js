const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  // Omits the check in every constructor that it was called with `new`.
  assumptions: {noClassCalls: true},
  presets: [
    // Without the version, Babel assumes runtime 7.0 and inlines newer helpers into every module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
    // Also adds the worklets plugin that Reanimated needs.
    'nativewind/babel',
  ],
  // zod uses `export * as`, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
