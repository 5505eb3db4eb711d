import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  addFailedAttempt,
  getWallClockWaitMs,
  isValidPin,
  LOCKOUT_DURATION_MS,
  NO_FAILED_ATTEMPTS,
  type PinAttempts,
  startLockout,
} from '../../domain/pin/pinRules';
import { createPinStorage } from '../../storage/pinStorage';
import { InvalidRecordError } from '../../storage/recordStorage';
import { createPinStore } from '../../store/pinStore';
import type { BaseDependencies } from '../baseDependencies';
import { watchBackgroundTime } from './watchBackgroundTime';

const BACKGROUND_LOCK_DELAY_MS = 5 * millisecondsInMinute;

/** Manages the PIN, its attempt limit and the lock state. */
export function createPinService({ platform, records }: BaseDependencies) {
  const { clock, cryptography, secureStorage } = platform;
  const storage = createPinStorage(secureStorage, records);
  const store = createPinStore();
  const mutex = new Mutex();
  let lockoutEndMonotonicMs = 0;

  const hashPin = (pin: string, pinSalt: string) => cryptography.hashText(`${pinSalt}:${pin}`);

  function applyAttempts(attempts: PinAttempts): void {
    lockoutEndMonotonicMs = clock.getMonotonicMs() + getWallClockWaitMs(attempts, clock.getNowMs());
    store.setState({ attempts });
  }

  /** Takes the shorter wait: the wall clock can be set back, and the monotonic clock halts in sleep. */
  function getLockoutWaitMs(): number {
    const wallClockWaitMs = getWallClockWaitMs(store.getState().attempts, clock.getNowMs());
    return Math.max(0, Math.min(wallClockWaitMs, lockoutEndMonotonicMs - clock.getMonotonicMs()));
  }

  /** Reads the attempts. A damaged record, or a clock set back since it was written, starts a lockout. */
  async function restoreAttempts(): Promise<PinAttempts | null> {
    try {
      const attempts = await storage.readAttempts();
      if (!attempts || getWallClockWaitMs(attempts, clock.getNowMs()) <= LOCKOUT_DURATION_MS) return attempts;
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
    }
    const lockout = startLockout(clock.getNowMs());
    await storage.writeAttempts(lockout);
    return lockout;
  }

  /** Returns whether this install set a PIN, removing one that an earlier install left in the iOS keychain. */
  async function restorePin(): Promise<boolean> {
    if ((await storage.readCredential()) === null) return false;
    const attempts = await restoreAttempts();
    const isFirstRun = attempts === null && (await records.listKeys('')).length === 0;
    if (isFirstRun) await storage.removeCredential();
    applyAttempts(attempts ?? NO_FAILED_ATTEMPTS);
    return !isFirstRun;
  }

  async function checkPin(pin: string): Promise<boolean> {
    if (getLockoutWaitMs() > 0) return false;
    const credential = await storage.readCredential();
    // Stored as a failure before the comparison, so that killing the app cannot undo a wrong guess.
    const failedAttempts = addFailedAttempt(store.getState().attempts, clock.getNowMs());
    await storage.writeAttempts(failedAttempts);
    const isCorrect = credential !== null && (await hashPin(pin, credential.pinSalt)) === credential.pinHash;
    if (isCorrect) await storage.writeAttempts(NO_FAILED_ATTEMPTS);
    applyAttempts(isCorrect ? NO_FAILED_ATTEMPTS : failedAttempts);
    return isCorrect;
  }

  return {
    store,
    getLockoutWaitMs,

    /** Loads the lock state. After a failure the app stays locked, and this can be called again. */
    async loadPin(): Promise<void> {
      try {
        const hasPin = await restorePin();
        store.setState({ status: 'ready', hasPin, isLocked: hasPin });
      } catch {
        store.setState({ status: 'failed' });
      }
    },

    /** Resolves to whether `pin` was accepted, unlocking the app if so. Rejects when storage fails. */
    async verifyPin(pin: string): Promise<boolean> {
      const isAccepted = await mutex.runExclusive(() => checkPin(pin));
      if (isAccepted) store.setState({ isLocked: false });
      return isAccepted;
    },

    async setPin(pin: string): Promise<void> {
      if (!isValidPin(pin)) {
        throw new RangeError(`pin must be 4 to 6 digits; received ${pin.length} characters`);
      }
      // Written first: a credential with no record beside it is treated as an earlier install's.
      await storage.writeAttempts(NO_FAILED_ATTEMPTS);
      const pinSalt = cryptography.createUuid();
      await storage.writeCredential({ pinSalt, pinHash: await hashPin(pin, pinSalt) });
      store.setState({ hasPin: true });
    },

    async clearPin(): Promise<void> {
      await storage.removeCredential();
      store.setState({ hasPin: false });
    },

    /** Locks the app whenever it returns from five minutes or more in the background. */
    startMonitoring(): void {
      watchBackgroundTime(platform, (elapsedMs) => {
        if (store.getState().hasPin && elapsedMs >= BACKGROUND_LOCK_DELAY_MS) {
          store.setState({ isLocked: true });
        }
      });
    },
  };
}

export type PinService = ReturnType<typeof createPinService>;
