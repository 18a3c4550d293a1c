const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for Apple's push entitlement. Local alerts do not need it, and a free account cannot sign it.
// List this before that plugin: the first listed runs last.
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
