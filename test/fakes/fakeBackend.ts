import { CODE_LENGTH, type DeviceRecord } from '../../src/domain/server/accountContract';
import type { RefusalReason } from '../../src/domain/server/callableContract';
import type { Receipt, VerifiedPurchase } from '../../src/domain/server/purchaseContract';
import { type Account, type Backend, BackendRefusalError } from '../../src/platform/backend';
import type { Clock } from '../../src/platform/clock';
import { verifyStandInToken } from './standInReceipt';

type RequestName = Exclude<keyof Backend, 'signOut'>;

type FakeServerState = {
  /** Every attempted request, in order. */
  requests: { name: RequestName; data: object }[];
  /** 'unresponsive' leaves every request pending. */
  availability: 'available' | 'unavailable' | 'unresponsive';
  /** When set, every request is refused with this reason. */
  refusalReason: RefusalReason | null;
  codesByEmail: Map<string, string>;
  grantExpiryMsByEmail: Map<string, number>;
  devicesByToken: Map<string, DeviceRecord>;
  sessionEmail: string | null;
  /** Replace to decide how a receipt verifies: null is a refusal, and an exception is a store outage. */
  verifyReceipt: (receipt: Receipt) => VerifiedPurchase | null;
};

const generateCode = () => String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export function createFakeBackend(network: { isConnected: boolean }, clock: Clock) {
  async function handleRequest<Result>(name: RequestName, data: object, respond: () => Result) {
    backend.requests.push({ name, data });
    if (!network.isConnected || backend.availability === 'unavailable') {
      throw new Error(`Simulated network failure in ${name}`);
    }
    if (backend.availability === 'unresponsive') await new Promise(() => undefined);
    if (backend.refusalReason) throw new BackendRefusalError(backend.refusalReason);
    return respond();
  }

  function requireAccount(): Account {
    const email = backend.sessionEmail;
    if (email === null) throw new BackendRefusalError('signed-out');
    return { email, grantExpiresAtMs: backend.grantExpiryMsByEmail.get(email) ?? null };
  }

  const backend: Backend & FakeServerState = {
    requests: [],
    availability: 'available',
    refusalReason: null,
    codesByEmail: new Map(),
    grantExpiryMsByEmail: new Map(),
    devicesByToken: new Map(),
    sessionEmail: null,
    verifyReceipt: ({ token }) => verifyStandInToken(token, clock.getNowMs()),

    requestCode: (email) =>
      handleRequest('requestCode', { email }, () => {
        backend.codesByEmail.set(email, generateCode());
      }),

    // The fake's custom token is the address itself.
    verifyCode: (email, code) =>
      handleRequest('verifyCode', { email, code }, () => {
        if (!backend.codesByEmail.has(email)) throw new BackendRefusalError('expired-code');
        if (backend.codesByEmail.get(email) !== code) throw new BackendRefusalError('wrong-code');
        backend.codesByEmail.delete(email);
        return email;
      }),

    signIn: (customToken) =>
      handleRequest('signIn', {}, () => {
        backend.sessionEmail = customToken;
        return requireAccount();
      }),

    refreshAccount: () => handleRequest('refreshAccount', {}, requireAccount),

    async signOut() {
      backend.sessionEmail = null;
    },

    deleteAccount: () =>
      handleRequest('deleteAccount', {}, () => {
        backend.grantExpiryMsByEmail.delete(requireAccount().email);
        backend.devicesByToken.clear();
        backend.sessionEmail = null;
      }),

    registerDevice: (device) =>
      handleRequest('registerDevice', device, () => {
        requireAccount();
        backend.devicesByToken.set(device.token, device);
      }),

    unregisterDevice: (token) =>
      handleRequest('unregisterDevice', { token }, () => {
        requireAccount();
        backend.devicesByToken.delete(token);
      }),

    verifyPurchase: (installId, receipt) =>
      handleRequest('verifyPurchase', { installId, receipt }, () => {
        const purchase = backend.verifyReceipt(receipt);
        if (!purchase) throw new BackendRefusalError('invalid-receipt');
        return purchase;
      }),
  };
  return backend;
}
