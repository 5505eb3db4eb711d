// Without these variables the Admin SDK would contact the real Firebase.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('These tests need the emulators: npm run with-emulators -- "npm run test:emulator"');
}

/** @type {import('jest').Config} */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/emulator'],
  testEnvironment: 'node',
  // The emulator starts a process for each concurrent request to a function.
  maxWorkers: 1,
  testTimeout: 180_000,
};
