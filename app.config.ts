import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0D1527';
const ACCENT_COLOR = '#F59E0B';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const USAGE_DESCRIPTIONS = {
  bluetooth: 'Tagfinch uses Bluetooth to find your trackers, stay connected to them and ring them.',
  locationWhenInUse:
    'Tagfinch saves where your phone is when a tracker is near, to show where it was last seen.',
  locationAlways:
    'With “Always”, Tagfinch saves where your trackers were last seen and alerts you while your phone is in your pocket.',
  camera: 'Tagfinch uses the camera to take a picture for a tracker.',
  photos: 'Tagfinch uses the photo you choose as a tracker’s picture.',
};

const config: ExpoConfig = {
  name: 'Tagfinch',
  slug: 'tagfinch',
  version: '1.0.0',
  scheme: 'tagfinch',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.tagfinch',
    // react-native-permissions checks for this key, although iOS no longer shows it.
    infoPlist: { NSBluetoothPeripheralUsageDescription: USAGE_DESCRIPTIONS.bluetooth },
  },
  android: {
    package: 'app.tagfinch',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android may delay the scheduled out-of-range notification.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    './plugins/withBackupExclusion',
    '@rnmapbox/maps',
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        bluetoothAlwaysPermission: USAGE_DESCRIPTIONS.bluetooth,
        // Despite its name, this only marks Bluetooth LE hardware as required on Android.
        isBackgroundEnabled: true,
        // Positions never come from scan results, so scanning works with location refused.
        neverForLocation: true,
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Bluetooth'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.locationWhenInUse,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.locationAlways,
        locationAlwaysPermission: USAGE_DESCRIPTIONS.locationAlways,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: ACCENT_COLOR, sounds: ['./assets/ring_phone.wav'] },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        photosPermission: USAGE_DESCRIPTIONS.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 220, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
