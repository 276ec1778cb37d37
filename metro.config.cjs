const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// The web build swaps the icon font for one that holds only the icons in use.
const { ICON_FONT } = process.env;

config.resolver.resolveRequest = (context, name, platform) =>
  ICON_FONT && name.endsWith('/MaterialCommunityIcons.ttf')
    ? { type: 'assetFiles', filePaths: [ICON_FONT] }
    : context.resolveRequest(context, name, platform);

module.exports = config;
