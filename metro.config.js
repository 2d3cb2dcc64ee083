const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug IDs that match a crash report to its source map, and leaves out session replay.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
