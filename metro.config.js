const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('./metro.transform');

// Gradle, Xcode and `npm run bundle` all build the release bundle through this
// file. The dev entries use dev/metro.config.js.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
if (!URL.canParse(serverUrl) || !serverUrl.startsWith('https://')) {
  throw new Error(
    `A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL, but it is "${serverUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);

// Cached modules have the address inlined, and Expo keeps its cache when CI is set.
config.cacheVersion = serverUrl;
// The city table is TSV.
config.resolver.assetExts.push('tsv');

config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
