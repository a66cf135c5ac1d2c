const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** expo-notifications always adds the push entitlement. Driftline sends local notifications only. */
function removePushEntitlement(config) {
  const { "aps-environment": _pushEnvironment, ...entitlements } = config.modResults;
  return { ...config, modResults: entitlements };
}

/** expo-task-manager always adds the "fetch" background mode. Driftline's only task is location. */
function removeBackgroundFetch(config) {
  const modes = config.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
  return { ...config, modResults: { ...config.modResults, UIBackgroundModes: modes } };
}

module.exports = function withoutUnusedCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeBackgroundFetch);
};
