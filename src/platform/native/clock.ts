import type { Clock } from '../clock';

export const nativeClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
