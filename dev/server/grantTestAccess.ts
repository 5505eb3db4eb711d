import execa from 'execa';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './devServerSettings';
import { EMULATOR_ENV } from './emulatorProject';

/** Runs the operator's own script against the emulators. */
export async function grantTestAccess(email: string, endDate: string): Promise<void> {
  await execa('npm', ['run', 'grant-access', '--', email, '--project', PROJECT_ID, '--until', endDate], {
    env: {
      ...EMULATOR_ENV,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    },
  });
}
