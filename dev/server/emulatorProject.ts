import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import execa from 'execa';
import productionConfig from '../../firebase.json';
import { PORTS, PROJECT_ID } from './devServerSettings';

const ROOT_DIRECTORY = join(__dirname, '../..');
const PROJECT_DIRECTORY = join(__dirname, 'dist');

export const EMULATOR_ENV = {
  ...process.env,
  // Google's client libraries otherwise probe for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export const EMULATOR_ARGUMENTS = [
  `--config=${join(PROJECT_DIRECTORY, 'firebase.json')}`,
  `--project=${PROJECT_ID}`,
  '--only=auth,firestore,functions',
  '--log-verbosity=SILENT',
];

const PREREQUISITES = [
  { name: 'the Firebase CLI', command: 'firebase' },
  { name: 'Java', command: 'java' },
];

/** @throws Error that names each program that the emulators need and PATH lacks. */
export function assertPrerequisites(): void {
  const missingNames = PREREQUISITES.filter(
    ({ command }) => execa.sync(command, ['--version'], { env: EMULATOR_ENV, reject: false }).failed,
  ).map(({ name }) => name);
  if (missingNames.length > 0) throw new Error(`The emulators need ${missingNames.join(' and ')} on PATH.`);
}

/** Builds a Firebase project, apart from the deployable one, from the dev entry and the real rules. */
export async function buildEmulatorProject(host: string): Promise<void> {
  await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
  await build({
    entryPoints: [join(__dirname, 'functionsEntry.ts')],
    outfile: join(PROJECT_DIRECTORY, 'functions/dist/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  // The Firebase CLI refuses paths outside the project directory.
  for (const path of ['functions/package.json', 'firestore.rules']) {
    await cp(join(ROOT_DIRECTORY, path), join(PROJECT_DIRECTORY, path));
  }
  const config = {
    functions: { source: 'functions', runtime: productionConfig.functions.runtime },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host, port: PORTS.auth },
      functions: { host, port: PORTS.functions },
      firestore: { port: PORTS.firestore },
      ui: { enabled: false },
    },
  };
  await writeFile(join(PROJECT_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));
}
