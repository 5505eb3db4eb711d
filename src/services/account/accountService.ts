import { Mutex } from 'async-mutex';
import { subscribeToActivation } from '../../platform/appLifecycle';
import { type Account, isSignedOutRefusal } from '../../platform/backend';
import { createAccountEmailStorage } from '../../storage/singleRecordStorage';
import { createAccountStore } from '../../store/accountStore';
import { rejectAfterTimeout } from '../async/rejectAfterTimeout';
import type { BaseDependencies } from '../baseDependencies';
import type { EntitlementService } from '../entitlementService';
import type { SettingsService } from '../settingsService';
import { createPushRegistrationService } from './pushRegistrationService';

type Dependencies = BaseDependencies & { settings: SettingsService; entitlement: EntitlementService };

export class AccountStorageError extends Error {
  constructor(cause: unknown) {
    super('Failed to store the account', { cause });
    this.name = 'AccountStorageError';
  }
}

/** Manages the optional sign-in, and the operator's grant that comes with it. */
export function createAccountService({ platform, records, settings, entitlement }: Dependencies) {
  const { backend, clock, lifecycle } = platform;
  const store = createAccountStore();
  const emailStorage = createAccountEmailStorage(records);
  const isSignedIn = () => store.getState().email !== null;
  const pushRegistration = createPushRegistrationService({ platform, records, settings, isSignedIn });
  const mutex = new Mutex();
  /** A code is single-use, so its token is kept for a retry of the steps after verification. */
  let verification: { email: string; code: string; customToken: string } | null = null;

  async function saveAccount(account: Account | null): Promise<void> {
    const expiresAtMs = account?.grantExpiresAtMs;
    const grant = expiresAtMs ? { active: clock.getNowMs() < expiresAtMs, expiresAtMs } : null;
    try {
      // In this order, no failure leaves a grant without an email record, which a refresh needs to revoke it.
      if (account) await emailStorage.writeRecord(account.email);
      await entitlement.saveGrant(grant);
      if (!account) await emailStorage.removeRecord();
    } catch (cause) {
      throw new AccountStorageError(cause);
    }
    store.setState({ status: 'ready', email: account?.email ?? null, emailDraft: '', codeRequest: null });
  }

  /** Updates the device record, then ends the session if signed out. Removing the record needs the session. */
  async function synchronizeSession(): Promise<void> {
    const status = await pushRegistration.synchronizeRegistration();
    if (status !== 'pending' && !isSignedIn()) await backend.signOut();
  }

  async function startSession(email: string, code: string): Promise<Account> {
    // A new session replaces the old one, which an offline sign-out may still need.
    await retryPendingRequests();
    if (verification?.email !== email || verification.code !== code) {
      verification = { email, code, customToken: await backend.verifyCode(email, code) };
    }
    return backend.signIn(verification.customToken);
  }

  async function retryPendingRequests(): Promise<void> {
    const isSignOutPending = !isSignedIn() && (await pushRegistration.hasRegistration());
    if (isSignOutPending) await synchronizeSession();
    else await pushRegistration.synchronizeRegistration();
  }

  /** Resolves to null if the session has ended. */
  async function fetchAccount(): Promise<Account | null> {
    try {
      return await rejectAfterTimeout(backend.refreshAccount());
    } catch (error) {
      if (isSignedOutRefusal(error)) return null;
      throw error;
    }
  }

  /** Fetches the grant again, and signs out if the session has ended. Rejects when unreachable. */
  async function refreshAccount(): Promise<void> {
    const { email } = store.getState();
    if (email === null) return;
    const account = await fetchAccount();
    await mutex.runExclusive(async () => {
      // The walker can sign out while the request is in flight.
      if (store.getState().email === email) await saveAccount(account);
    });
  }

  /** Signs out at once, even offline. */
  async function signOut(): Promise<void> {
    await mutex.runExclusive(() => saveAccount(null));
    // After a failure, retryPendingRequests repeats this when the app next becomes active.
    synchronizeSession().catch(() => undefined);
  }

  return {
    store,
    pushRegistration,
    refreshAccount,
    signOut,

    async loadAccount(): Promise<void> {
      try {
        store.setState({ status: 'ready', email: await emailStorage.readRecord() });
      } catch {
        store.setState({ status: 'failed' });
      }
    },

    /** Synchronizes now and on each return to the foreground. A signed-out walker causes no request. */
    async startMonitoring(): Promise<void> {
      if (store.getState().status !== 'ready') return;
      // Failures are ignored: the stored account applies until a later synchronization succeeds.
      const synchronizeAccount = () => Promise.allSettled([refreshAccount(), retryPendingRequests()]);
      subscribeToActivation(lifecycle, () => void synchronizeAccount());
      await synchronizeAccount();
    },

    async requestCode(email: string): Promise<void> {
      await rejectAfterTimeout(backend.requestCode(email));
      store.setState({ codeRequest: { email, sentAtMs: clock.getNowMs() } });
    },

    /** Changes the address being entered, and abandons any code sent to the previous one. */
    editEmail: (emailDraft: string) => store.setState({ emailDraft, codeRequest: null }),

    async signIn(email: string, code: string): Promise<void> {
      await mutex.runExclusive(async () => {
        const session = startSession(email, code);
        try {
          await saveAccount(await rejectAfterTimeout(session));
          verification = null;
        } finally {
          // Registers the device or, after a timeout or a failed save, discards the unused session.
          // The caller has already received any rejection of `session`.
          session.then(() => mutex.runExclusive(synchronizeSession)).catch(() => undefined);
        }
      });
    },

    async deleteAccount(): Promise<void> {
      await rejectAfterTimeout(backend.deleteAccount());
      await signOut();
    },
  };
}
