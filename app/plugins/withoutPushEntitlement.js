const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds `aps-environment`, which local notifications do not need. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
