// Usage: npm run with-emulators -- "<shell command>"
import execa from 'execa';
import { LOOPBACK_HOST } from './devServerSettings';
import {
  assertPrerequisites,
  buildEmulatorProject,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENV,
} from './emulatorProject';
import { startMailServer } from './mailServer';

async function runWithEmulators(command: string): Promise<void> {
  assertPrerequisites();
  await startMailServer();
  await buildEmulatorProject(LOOPBACK_HOST);
  await execa('firebase', ['emulators:exec', ...EMULATOR_ARGUMENTS, command], {
    env: EMULATOR_ENV,
    stdio: 'inherit',
  });
}

runWithEmulators(process.argv.slice(2).join(' ')).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
