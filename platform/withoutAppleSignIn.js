const { withEntitlementsPlist } = require('expo/config-plugins');

/** Once installed, expo-apple-authentication adds its entitlement whatever `usesAppleSignIn` says. */
module.exports = function withoutAppleSignIn(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['com.apple.developer.applesignin'];
    return mod;
  });
};
