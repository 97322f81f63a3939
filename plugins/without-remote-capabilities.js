const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement of expo-notifications and the background mode of
 * expo-task-manager. Reminders are local, and the task runs only on Android.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutRemoteCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
  return withInfoPlist(withoutPush, (plistConfig) => {
    delete plistConfig.modResults.UIBackgroundModes;
    return plistConfig;
  });
};
