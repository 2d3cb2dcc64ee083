const PUSH_ENTITLEMENT = 'aps-environment';
const APPLE_SIGN_IN_ENTITLEMENT = 'com.apple.developer.applesignin';

/** Release builds refuse plain HTTP on both platforms. */
function assertApiUrl(apiUrl = '') {
  if (/^https:\/\/\S+$/.test(apiUrl)) return;
  // Expo adds a stack trace to a thrown error, and mutes the console when it prints JSON.
  process.stderr.write(`EXPO_PUBLIC_API_URL must be the API's https:// URL, got "${apiUrl}".\n`);
  process.exit(1);
}

/**
 * Adds the build's settings (see .env.example) to app.json.
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = ({ config }) => {
  const { env } = process;
  assertApiUrl(env.EXPO_PUBLIC_API_URL);

  const isAppleSignInEnabled = env.APPLE_SIGN_IN_ENABLED === 'true';
  // Reminders are local notifications, which need no push entitlement.
  const entitlementNames = [PUSH_ENTITLEMENT];
  if (!isAppleSignInEnabled) entitlementNames.push(APPLE_SIGN_IN_ENTITLEMENT);

  const plugins = [['./plugins/withoutEntitlements', { entitlementNames }], ...config.plugins];
  // The plugin uploads source maps, and fails a native build that has no Sentry project.
  if (env.EXPO_PUBLIC_SENTRY_DSN) {
    const sentryProject = { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT };
    plugins.push(['@sentry/react-native/expo', sentryProject]);
  }

  return {
    ...config,
    ios: { ...config.ios, usesAppleSignIn: isAppleSignInEnabled },
    plugins,
    extra: { ...config.extra, isAppleSignInEnabled, googleWebClientId: env.GOOGLE_WEB_CLIENT_ID },
  };
};
