const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications always adds the push entitlement. Driftline sends local notifications only. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    const { "aps-environment": _pushEnvironment, ...entitlements } = modConfig.modResults;
    return { ...modConfig, modResults: entitlements };
  });
};
