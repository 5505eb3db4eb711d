import { randomUUID } from 'node:crypto';

/** Returns an address that no other test uses, so that tests can share the emulators. */
export const generateEmail = () => `${randomUUID()}@fellmark.test`;
