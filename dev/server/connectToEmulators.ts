import { type Auth, connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../src/domain/server/callableContract';
import { createFirebaseClient } from '../../src/platform/native/firebase/firebaseClient';
import { PORTS } from './devServerSettings';

/** Returns the app's Firebase adapter, connected to the emulators on `host`. */
export function connectToEmulators(auth: Auth, host: string) {
  const functions = getFunctions(auth.app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, PORTS.functions);
  return createFirebaseClient(auth, functions);
}
