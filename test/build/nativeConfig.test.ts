import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { runExpo } from '../../scripts/runExpo';

type ModResults = {
  ios: { infoPlist: InfoPlist };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
};

// Introspection runs the config plugins as prebuild does. Gradle merges library manifests later.
const config: ExpoConfig = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { ios, android }: ModResults = config._internal!.modResults;

describe('Info.plist', () => {
  const { infoPlist } = ios;

  test('has location as its only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', /^Fellmark .*grid reference/],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', /^Fellmark .*locked/],
    ['NSCameraUsageDescription', /^Fellmark .*torch.*photos/],
    ['NSPhotoLibraryUsageDescription', /^Fellmark .*photos you choose/],
    ['NSMotionUsageDescription', /^Fellmark does not read your motion/],
  ])('gives the purpose in %s', (key, expectedPattern) => {
    expect(infoPlist[key]).toMatch(expectedPattern);
  });

  test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('omits %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  test('allows no landscape orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android project', () => {
  const { manifest } = android.manifest;
  const application = manifest.application![0]!;

  function listPermissions(mergeRule: 'remove' | undefined): string[] {
    return manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('declares only the permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
  ])('removes %s from library manifests', (permission) => {
    expect(listPermissions('remove')).toContain(permission);
  });

  test('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('locks the activity to portrait', () => {
    expect(application.activity![0]!.$['android:screenOrientation']).toBe('portrait');
  });

  test.each(['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])(
    'sets %s to false',
    (name) => {
      expect(application['meta-data']).toContainEqual({
        $: { 'android:name': name, 'android:value': 'false' },
      });
    },
  );

  test.each([
    'expo.modules.notifications.default_notification_icon',
    'expo.modules.location.foreground_service_icon',
  ])('points %s at a drawable', (name) => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:resource': expect.stringMatching(/^@drawable\//) },
    });
  });

  test.each([
    ['AsyncStorage_db_size_in_MB', '1024'],
    ['expo.camera.barcode-scanner-enabled', 'false'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  test.each([
    ['colors', 'notification_icon_color', '#306E6F'],
    ['colors', 'splashscreen_background', '#F4F3F2'],
    ['colorsNight', 'splashscreen_background', '#161618'],
  ] as const)('sets %s/%s to %s', (resourceFile, name, expectedColor) => {
    expect(android[resourceFile].resources.color).toContainEqual({ $: { name }, _: expectedColor });
  });
});
