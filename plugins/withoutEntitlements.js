const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes iOS entitlements that other plugins add unconditionally. Mods run in reverse order of
 * registration, so this plugin must be listed first.
 * @param {import('expo/config').ExpoConfig} config
 * @param {{entitlementNames: string[]}} options
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function withoutEntitlements(config, { entitlementNames }) {
  return withEntitlementsPlist(config, (modConfig) => {
    for (const name of entitlementNames) delete modConfig.modResults[name];
    return modConfig;
  });
};
