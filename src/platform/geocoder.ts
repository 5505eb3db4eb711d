import type { Coordinate } from '../domain/geo/coordinate';

export type PostcodeResult =
  { status: 'found'; postcode: string; locality: string | null } | { status: 'notFound' | 'offline' };

export interface Geocoder {
  /** Sends `coordinate` to the phone's map provider. It can reject, and on Android it has no timeout. */
  findPostcode(coordinate: Coordinate): Promise<PostcodeResult>;
}
