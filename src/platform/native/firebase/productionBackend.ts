import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../../domain/server/callableContract';
import type { Backend } from '../../backend';
import { createFirebaseClient } from './firebaseClient';

let backend: Backend | undefined;

function connectToFirebase(): Backend {
  const options = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  if (!Object.values(options).every(Boolean)) {
    throw new Error('EXPO_PUBLIC_FIREBASE_API_KEY, _PROJECT_ID and _APP_ID must all be set at build time');
  }
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return createFirebaseClient(auth, getFunctions(app, FUNCTIONS_REGION));
}

/** @throws Error in a build without Firebase configuration, which callers treat as unreachable. */
export function getProductionBackend(): Backend {
  backend ??= connectToFirebase();
  return backend;
}
