import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** expo-notifications adds the entitlement, but every notification is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager adds the mode, but the app's only tasks are location tasks. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** ble-plx and RxAndroidBle declare location a second time, capped at Android 11. */
const withoutDuplicateLocationPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    return modConfig;
  });

/** Removes what other plugins add. List it first, because mods run in reverse order. */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withoutDuplicateLocationPermissions,
  ]);

export default withoutUnusedCapabilities;
