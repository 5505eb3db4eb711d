export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  /** Plays feedback if the phone can; never throws. */
  playFeedback(kind: HapticKind): void;
}
