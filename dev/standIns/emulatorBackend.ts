import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';
import { connectToEmulators } from '../server/connectToEmulators';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../server/devServerSettings';

// A dev client finds the emulators on the host that served its bundle. A browser has no hostUri.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;

const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'unused' });

const persistence = Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);

export const emulatorBackend = connectToEmulators(initializeAuth(app, { persistence }), host);

/** Any response counts, so an error in a function is not mistaken for a stopped emulator. */
export const isEmulatorRunning = (): Promise<boolean> =>
  fetch(`http://${host}:${PORTS.functions}`, { mode: 'no-cors' }).then(
    () => true,
    () => false,
  );
