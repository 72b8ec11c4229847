const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: require.resolve('./global.css'),
    // The default of 14 would draw phones at 87.5% of the web's size.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
