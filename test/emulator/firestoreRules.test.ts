import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  type DocumentReference,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/server/devServerSettings';

const DEVICE_PATH = 'users/owner/devices/phone';
const DEVICE = { token: 'token', model: 'Pixel 9', appVersion: '1.0.0' };
const SERVER_ONLY_PATHS = [
  'codes/owner',
  'grants/owner',
  'roles/owner',
  'entitlements/owner',
  'users/owner',
  'users/owner/walks/first',
];
const DENIAL = { code: 'permission-denied' };

const OPERATIONS = Object.entries<(document: DocumentReference) => Promise<unknown>>({
  get: (document) => getDoc(document),
  list: (document) => getDocs(document.parent),
  create: (document) => setDoc(doc(document.parent), DEVICE),
  update: (document) => updateDoc(document, { appVersion: '1.1.0' }),
  delete: (document) => deleteDoc(document),
});

let environment: RulesTestEnvironment;

/** Returns the document at `path` as the user `uid` sees it; null is signed out. */
function getDocumentAs(uid: string | null, path: string): DocumentReference {
  const context = uid === null ? environment.unauthenticatedContext() : environment.authenticatedContext(uid);
  return doc(context.firestore(), path);
}

function storeDocument(path: string): Promise<void> {
  return environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), DEVICE));
}

beforeAll(async () => {
  // The SDK logs each denied write as a warning.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => environment.cleanup());

describe('a device record', () => {
  beforeEach(() => storeDocument(DEVICE_PATH));

  test.each(OPERATIONS)('allows its owner to %s', async (_name, runOperation) => {
    const [result] = await Promise.allSettled([runOperation(getDocumentAs('owner', DEVICE_PATH))]);

    expect(result).toMatchObject({ status: 'fulfilled' });
  });

  describe.each(['other', null])('for uid %s', (uid) => {
    test.each(OPERATIONS)('denies %s', async (_name, runOperation) => {
      await expect(runOperation(getDocumentAs(uid, DEVICE_PATH))).rejects.toMatchObject(DENIAL);
    });
  });

  test.each([
    ['a fourth field', { ...DEVICE, role: 'admin' }],
    ['a missing field', { token: 'token', model: 'Pixel 9' }],
    ['a model that is not a string', { ...DEVICE, model: ['Pixel 9'] }],
    ['an empty token', { ...DEVICE, token: '' }],
    ['a token of 4,097 characters', { ...DEVICE, token: 'x'.repeat(4097) }],
    ['a model of 101 characters', { ...DEVICE, model: 'x'.repeat(101) }],
    ['an appVersion of 33 characters', { ...DEVICE, appVersion: 'x'.repeat(33) }],
  ])('denies its owner a write with %s', async (_description, data) => {
    await expect(setDoc(getDocumentAs('owner', DEVICE_PATH), data)).rejects.toMatchObject(DENIAL);
  });
});

describe.each(SERVER_ONLY_PATHS)('%s', (path) => {
  beforeAll(() => storeDocument(path));

  describe.each(['owner', 'other', null])('for uid %s', (uid) => {
    test.each(OPERATIONS)('denies %s', async (_name, runOperation) => {
      await expect(runOperation(getDocumentAs(uid, path))).rejects.toMatchObject(DENIAL);
    });
  });
});
