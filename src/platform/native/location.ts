import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationProvider } from '../location';
import { convertLocation } from './convertLocation';

/** The system stores this name with the running task, so it must not change between releases. */
const TASK_NAME = 'fellmark-walk-recording';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android otherwise derives a 25 m filter from the accuracy, and reports nothing at a rest stop.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android otherwise asks for network location, and rejects if that is declined.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, and iOS never resumes by itself.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Each background delivery is an Android job, and jobs have a daily quota.
  deferredUpdatesInterval: 30_000,
  foregroundService: {
    notificationTitle: 'Fellmark has a walk in progress',
    notificationBody: 'Your route stays on this phone.',
  },
};

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" grant as denied, although it would prompt again.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
}

export const nativeLocation: LocationProvider = {
  getAccess,

  async requestForegroundAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundAccess() {
    await Location.requestBackgroundPermissionsAsync();
  },

  // iOS has no public link to its Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  watchPosition(listener) {
    // iOS reports height above sea level here, but ellipsoid height to the background task.
    const datum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';

    function reportLocation(location: Location.LocationObject | null): void {
      if (location) listener(convertLocation(location, datum));
    }

    // Both calls reject when access was withdrawn, which getAccess reports.
    Location.getLastKnownPositionAsync().then(reportLocation, () => null);
    const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, reportLocation).catch(() => null);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },

  defineBackgroundTask(handleFixes) {
    // iOS also calls the task with an error and no locations, whenever it has no position yet.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
      if (!data?.locations) return;
      await handleFixes(data.locations.map((location) => convertLocation(location, 'ellipsoid')));
    });
  },

  startBackgroundUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
