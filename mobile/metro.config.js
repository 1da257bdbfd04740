const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro sees nothing else in the repository, so nothing else can reach the app.
  watchFolders: ['../core', '../node_modules'].map(folder => path.resolve(__dirname, folder)),
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
