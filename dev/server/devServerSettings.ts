/** Firebase treats a project whose ID starts with "demo-" as existing only in the emulators. */
export const PROJECT_ID = 'demo-fellmark';

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525 } as const;

/** The address that `npm run dev` grants access to. It signs in with a mailed code, like any other. */
export const TEST_LOGIN_EMAIL = 'walker@fellmark.test';
