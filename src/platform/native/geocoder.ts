import { reverseGeocodeAsync } from 'expo-location';
import type { Geocoder } from '../geocoder';
import { hasErrorCode } from './hasErrorCode';

export const nativeGeocoder: Geocoder = {
  async findPostcode({ lat, lon }) {
    try {
      const addresses = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
      const address = addresses.find(({ postalCode }) => postalCode);
      if (!address?.postalCode) return { status: 'notFound' };
      return { status: 'found', postcode: address.postalCode, locality: address.city ?? address.subregion };
    } catch (error) {
      // Only iOS has this code. Its message mentions a rate limit, but it stands for CLError.network.
      if (hasErrorCode(error, 'ERR_GEOCODING_NETWORK')) return { status: 'offline' };
      throw error;
    }
  },
};
