import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tagfinch',
  slug: 'tagfinch',
  version: '1.0.0',
  scheme: 'tagfinch',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tagfinch' },
  android: { package: 'app.tagfinch', allowBackup: false },
};

export default config;
