import type { LocationFix } from '../domain/track/locationFix';
import type { Unsubscribe } from './unsubscribe';

/** What the system allows. 'servicesOff' means that location is switched off for the whole phone. */
export type LocationAccess = 'undetermined' | 'denied' | 'servicesOff' | 'approximate' | PreciseAccess;

type PreciseAccess = 'whileUsing' | 'always';

export type FixBatchHandler = (fixes: LocationFix[]) => Promise<void>;

/** Fixes from every source have heights above sea level, and null for each unknown value. */
export interface LocationProvider {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's "While using" prompt if it still may, and resolves once it is answered. */
  requestForegroundAccess(): Promise<void>;
  /** Shows the system's "Always" prompt if it still may. Needs foreground access. */
  requestBackgroundAccess(): Promise<void>;
  /** Opens the system settings as near as possible to the phone's location switch. */
  openLocationSettings(): Promise<void>;
  /** Reports the last known fix, of any age, and then fixes in the foreground. Call it again when access changes. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Sets the receiver of background updates. An entry point calls it at module scope. Calls can overlap. */
  defineBackgroundTask(handleFixes: FixBatchHandler): void;
  /** Starts or restarts updates that continue while the phone is locked. The app must be active. */
  startBackgroundUpdates(): Promise<void>;
  /** Does nothing when updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
}

/** Returns whether `access` gives fixes that are accurate enough to record a walk. */
export function hasPreciseAccess(access: LocationAccess): access is PreciseAccess {
  return access === 'whileUsing' || access === 'always';
}

/** Returns whether `access` gives any fixes, however imprecise. */
export function canWatchPosition(access: LocationAccess): boolean {
  return access === 'approximate' || hasPreciseAccess(access);
}
