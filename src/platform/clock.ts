export interface Clock {
  /** Returns wall-clock time since the epoch. It can jump in either direction. */
  getNowMs(): number;
  /** Returns time since an arbitrary origin. It never decreases, but may halt while the phone sleeps. */
  getMonotonicMs(): number;
}
