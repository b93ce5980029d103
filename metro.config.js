const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./src/theme/global.css'),
  configPath: require.resolve('./tailwind.config'),
  // NativeWind's default of 14 would make every spacing smaller than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
