import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fellmark',
  slug: 'fellmark',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'uk.fellmark.app' },
  android: { package: 'uk.fellmark.app' },
};

export default config;
