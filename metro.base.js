const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Only the router's native tabs, which the app does not use, need its 1 MB Material Symbols font.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** The Metro setup of both Expo projects: the phone app in the root and the preview in dev/. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  // Paper bundles this 1.3 MB icon font if it can find it. It is given Ionicons instead.
  config.resolver.blockList = [config.resolver.blockList, /vector-icons[\\/]MaterialCommunityIcons\.js$/].flat();
  // A module is evaluated when first used, so editors, export and their libraries cost nothing at start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
