const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// NativeWind's transformer exports no getCacheKey. Without cacheVersion, Metro's machine-wide
// cache returns modules compiled for another checkout path, Babel config or dependency set.
const cacheVersion = createHash('sha256')
  .update(__dirname)
  .update(readFileSync(require.resolve('./babel.config')))
  .update(readFileSync(require.resolve('./package-lock.json')))
  .digest('hex');

const config = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion,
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
