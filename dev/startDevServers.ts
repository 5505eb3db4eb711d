// Usage: npm run dev -- [--port <Metro port>] [--lan]
import { parseArgs } from 'node:util';
import execa, { type ExecaChildProcess } from 'execa';
import { LOOPBACK_HOST, TEST_LOGIN_EMAIL } from './server/devServerSettings';
import {
  assertPrerequisites,
  buildEmulatorProject,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENV,
} from './server/emulatorProject';
import { grantTestAccess } from './server/grantTestAccess';
import { startMailServer } from './server/mailServer';

const { port, lan: isLan } = parseArgs({
  options: { port: { type: 'string', default: '8081' }, lan: { type: 'boolean', default: false } },
}).values;

function startMetro(): ExecaChildProcess {
  return execa('expo', ['start', __dirname, '--web', '--port', port, isLan ? '--lan' : '--localhost'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
    reject: false,
  });
}

async function startEmulators(): Promise<void> {
  await buildEmulatorProject(isLan ? '0.0.0.0' : LOOPBACK_HOST);
  // Detached, so that it receives exactly one signal: a second makes it exit with Firestore still running.
  const emulators = execa('firebase', ['emulators:start', ...EMULATOR_ARGUMENTS], {
    env: EMULATOR_ENV,
    detached: true,
  });
  childProcesses.push(emulators);
  await new Promise<void>((resolve, reject) => {
    emulators.stdout?.on('data', (chunk) => String(chunk).includes('All emulators ready') && resolve());
    emulators.catch(reject);
  });
}

async function startBackend(): Promise<void> {
  assertPrerequisites();
  await startMailServer((email, code) => console.log(`\n  Sign-in code for ${email}: ${code}\n`));
  await startEmulators();
  await grantTestAccess(TEST_LOGIN_EMAIL, `${new Date().getFullYear() + 1}-12-31`);
  console.log(`
  The emulators are ready. To unlock Fellmark Plus, open Settings > Sign in to claim access
  and enter ${TEST_LOGIN_EMAIL}. The code appears here.
`);
}

async function stopChildProcesses(): Promise<void> {
  for (const child of childProcesses) if (!child.killed) child.kill('SIGINT');
  await Promise.allSettled(childProcesses);
  process.exit();
}

const metro = startMetro();
const childProcesses = [metro];

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildProcesses);
void metro.then(({ exitCode }) => {
  process.exitCode = exitCode;
  return stopChildProcesses();
});

console.log(`
  Fellmark is starting at http://localhost:${port}. Press Ctrl-C to stop.
  Open the dev menu to set a position, replay a walk or load a sample history.
  To use a dev client on a phone, see "Running locally" in docs/server.md.
`);

startBackend().catch((error: Error) =>
  console.warn(`
  ${error.message}
  The app still runs. To sign in, set Server to "In memory" in the dev menu and use "Show code".
`),
);
