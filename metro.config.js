const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { getTransformOptions } = require('./metro.transform');

const { readReleaseSettings } = tsx.require(
  './src/config/releaseSettings.ts',
  module.filename,
);

// Gradle, Xcode and `npm run bundle` all build the release bundle through this
// file, so an invalid setting fails the build. The dev entries use dev/metro.config.js.
const releaseSettings = readReleaseSettings();

const config = getDefaultConfig(__dirname);

// Cached modules have the settings inlined, and Expo keeps its cache when CI is set.
config.cacheVersion = JSON.stringify(releaseSettings);
// The city table is TSV.
config.resolver.assetExts.push('tsv');

config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
