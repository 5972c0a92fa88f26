import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-widgets always adds the push entitlement. List this plugin before it, since mods run from last to first. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
