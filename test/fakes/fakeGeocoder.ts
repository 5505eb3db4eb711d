import type { Coordinate } from '../../src/domain/geo/coordinate';
import type { PostcodeResult } from '../../src/platform/geocoder';

const RESPONSES = {
  found: async () => ({ status: 'found', postcode: 'LA22 9AN', locality: 'Ambleside' }),
  notFound: async () => ({ status: 'notFound' }),
  error: () => Promise.reject(new Error('The fake geocoder is set to fail')),
  unresponsive: () => new Promise(() => undefined),
} satisfies Record<string, () => Promise<PostcodeResult>>;

export function createFakeGeocoder() {
  const geocoder = {
    behavior: 'found' as keyof typeof RESPONSES,
    requestedCoordinates: [] as Coordinate[],

    findPostcode(coordinate: Coordinate): Promise<PostcodeResult> {
      geocoder.requestedCoordinates.push(coordinate);
      return RESPONSES[geocoder.behavior]();
    },
  };
  return geocoder;
}
