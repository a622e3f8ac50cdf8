const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { assertBundleIsShippable } = tsx.require('./plugins/assertBundleIsShippable.ts', __filename);
const { readBuildSettings } = tsx.require('./plugins/readBuildSettings.ts', __filename);

// Every phone build runs Metro, even one started from Xcode or Gradle after the bundle has changed.
assertBundleIsShippable(__dirname, readBuildSettings(process.env).variant);

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('bin');

module.exports = config;
