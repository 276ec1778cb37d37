/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// The web build swaps the icon font for one that holds only the icons in use.
const iconFont = process.env.ICON_FONT;

config.resolver.resolveRequest = (context, name, platform) =>
  iconFont && name.endsWith('/MaterialCommunityIcons.ttf')
    ? { type: 'assetFiles', filePaths: [iconFont] }
    : context.resolveRequest(context, name, platform);

module.exports = config;
