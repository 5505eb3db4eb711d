import { reverseGeocodeAsync } from 'expo-location';
import type { Geocoder } from '../geocoder';

/** Only iOS has this code. Its message mentions a rate limit, but it stands for CLError.network. */
function isNetworkError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_GEOCODING_NETWORK';
}

export const nativeGeocoder: Geocoder = {
  async findPostcode({ lat, lon }) {
    try {
      const addresses = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
      const address = addresses.find(({ postalCode }) => postalCode);
      if (!address?.postalCode) return { status: 'notFound' };
      return { status: 'found', postcode: address.postalCode, locality: address.city ?? address.subregion };
    } catch (error) {
      if (isNetworkError(error)) return { status: 'offline' };
      throw error;
    }
  },
};
