const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications and expo-widgets both ask for Apple's push service, which local notifications do not need. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
