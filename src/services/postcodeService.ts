import type { Coordinate } from '../domain/geo/coordinate';
import type { PostcodeResult } from '../platform/geocoder';
import type { Platform } from '../platform/platform';
import { rejectAfterTimeout, TimeoutError } from './async/rejectAfterTimeout';

export type PostcodeOutcome = PostcodeResult | { status: 'noPosition' | 'timedOut' | 'failed' };

export const POSTCODE_TIMEOUT_MS = 10_000;

export function createPostcodeService({ platform }: { platform: Platform }) {
  const { geocoder, network } = platform;

  /** Resolves to the reason that a lookup cannot run, or to null if it can. It sends nothing. */
  async function checkPreconditions(coordinate: Coordinate | null): Promise<PostcodeOutcome | null> {
    // Offline, Android's geocoder can return an empty list, which would read as "no postcode nearby".
    if (!(await network.isOnline())) return { status: 'offline' };
    return coordinate ? null : { status: 'noPosition' };
  }

  async function requestPostcode({ lat, lon }: Coordinate): Promise<PostcodeOutcome> {
    try {
      return await rejectAfterTimeout(geocoder.findPostcode({ lat, lon }), POSTCODE_TIMEOUT_MS);
    } catch (error) {
      return { status: error instanceof TimeoutError ? 'timedOut' : 'failed' };
    }
  }

  return {
    checkPreconditions,

    /** Sends `coordinate` to the phone's map provider, so it needs the walker's consent. Never rejects. */
    async findNearestPostcode(coordinate: Coordinate | null): Promise<PostcodeOutcome> {
      if (!coordinate) return { status: 'noPosition' };
      return (await checkPreconditions(coordinate)) ?? requestPostcode(coordinate);
    },
  };
}
