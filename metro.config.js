const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Without `module`, rxjs and react-hook-form are each bundled twice: as ESM and as CommonJS.
  resolver: {resolverMainFields: ['react-native', 'browser', 'module', 'main']},
});

module.exports = withNativeWind(config, {
  input: require.resolve('./src/theme/global.css'),
  configPath: require.resolve('./tailwind.config'),
  // NativeWind's default of 14 would make every spacing smaller than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
