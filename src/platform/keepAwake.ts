export interface KeepAwake {
  /** While `isEnabled`, the screen does not dim or lock by itself. Never throws. */
  setEnabled(isEnabled: boolean): void;
}
