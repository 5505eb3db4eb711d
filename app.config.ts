// Expo compiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { assertBuildEnvironment } from './scripts/buildEnvironment';
import { PALETTES } from './src/theme/palettes';

assertBuildEnvironment(process.env);

const APP_ID = 'uk.fellmark.app';
const NOTIFICATION_ICON = './assets/icons/notification.png';

const PURPOSE_STRINGS = {
  foregroundLocation: 'Fellmark uses your location to show your grid reference and to record your walks.',
  backgroundLocation:
    'Fellmark keeps recording your walk while your phone is locked or in your pocket, and stops when you finish. Your route stays on this phone.',
  camera:
    'Fellmark uses the camera to flash the torch as a distress signal, and to take photos of your walks.',
  photos: 'Fellmark adds the photos you choose to your walks. They stay on this phone.',
  // Never shown. expo-location links Core Motion, and App Store Connect rejects such a binary without this string.
  motion:
    'Fellmark does not read your motion and fitness activity. Its location library includes this feature.',
};

/**
 * Declared by libraries or by Expo's template, and never used. Two others must stay: expo-screen-capture
 * needs DETECT_SCREEN_CAPTURE to start on Android 14, and taking a photo needs WRITE_EXTERNAL_STORAGE
 * before Android 10.
 */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'Fellmark',
  slug: 'fellmark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The compass's sensor axes assume portrait.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PALETTES.light.accentFill,
  icon: './assets/icons/app.png',
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icons/app.png', dark: './assets/icons/app-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'en-GB' },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: PALETTES.light.accentFill,
    },
    allowBackup: false,
    permissions: [
      // Without it, expo-sensors gives the compass 5 samples a second on Android 12 and later.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // Without it, Android 12 and later can deliver a reminder an hour late.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: BLOCKED_PERMISSIONS,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-camera',
      {
        cameraPermission: PURPOSE_STRINGS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PURPOSE_STRINGS.camera,
        photosPermission: PURPOSE_STRINGS.photos,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSE_STRINGS.foregroundLocation,
        locationAlwaysAndWhenInUsePermission: PURPOSE_STRINGS.backgroundLocation,
        locationAlwaysPermission: PURPOSE_STRINGS.backgroundLocation,
        motionUsagePermission: PURPOSE_STRINGS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    // Android is always edge-to-edge; this removes the scrim behind its navigation buttons.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: PALETTES.light.accentFill }],
    // Its extraction rules also keep app data out of device-to-device transfers, which ignore allowBackup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-sensors', { motionPermission: PURPOSE_STRINGS.motion }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { image: './assets/icons/splash.png', backgroundColor: PALETTES.dark.page },
      },
    ],
    ['./plugins/withAsyncStorageLimit', { sizeMb: 1024 }],
    './plugins/withoutBackgroundFetch',
    './plugins/withoutFirebaseAutoInit',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};

export default config;
