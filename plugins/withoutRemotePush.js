const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local. List this before expo-notifications, since edits run last to first. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
