import { useServices } from './useServices';

/** Returns the name of this phone's app store, as it reads in the middle of a sentence. */
export function useAppStoreName(): string {
  return useServices().platform.device.os === 'ios' ? 'the App Store' : 'Google Play';
}
