const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Cargo's output holds hundreds of thousands of files that Metro must not watch.
config.resolver.blockList.push(/server[\\/]target(?:[\\/]|$)/);

// Babel inlines this variable, so a cached transform must not outlive its value.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
