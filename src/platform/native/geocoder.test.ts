import { type LocationGeocodedAddress, reverseGeocodeAsync } from 'expo-location';
import { nativeGeocoder } from './geocoder';

jest.mock('expo-location', () => ({ reverseGeocodeAsync: jest.fn() }));

const WASDALE_HEAD = { lat: 54.467, lon: -3.256 };

function stubAddresses(addresses: Partial<LocationGeocodedAddress>[]) {
  jest.mocked(reverseGeocodeAsync).mockResolvedValue(addresses as LocationGeocodedAddress[]);
}

function stubError(code: string) {
  jest.mocked(reverseGeocodeAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('sends only the latitude and longitude', async () => {
  stubAddresses([]);

  await nativeGeocoder.findPostcode(WASDALE_HEAD);

  expect(reverseGeocodeAsync).toHaveBeenLastCalledWith({ latitude: 54.467, longitude: -3.256 });
});

test('returns the first address that has a postcode', async () => {
  stubAddresses([{ postalCode: null }, { postalCode: 'CA20 1EX', city: 'Seascale' }]);

  expect(await nativeGeocoder.findPostcode(WASDALE_HEAD)).toEqual({
    status: 'found',
    postcode: 'CA20 1EX',
    locality: 'Seascale',
  });
});

test('uses the county as the locality when there is no town', async () => {
  stubAddresses([{ postalCode: 'CA20 1EX', city: null, subregion: 'Cumbria' }]);

  expect(await nativeGeocoder.findPostcode(WASDALE_HEAD)).toMatchObject({ locality: 'Cumbria' });
});

test.each([[[]], [[{ postalCode: null }]], [[{ postalCode: '' }]]])(
  'reports notFound for %j',
  async (addresses) => {
    stubAddresses(addresses);

    expect(await nativeGeocoder.findPostcode(WASDALE_HEAD)).toEqual({ status: 'notFound' });
  },
);

test('reports offline for the iOS network error', async () => {
  stubError('ERR_GEOCODING_NETWORK');

  expect(await nativeGeocoder.findPostcode(WASDALE_HEAD)).toEqual({ status: 'offline' });
});

test('rejects with any other error', async () => {
  stubError('ERR_NO_GEOCODE');

  await expect(nativeGeocoder.findPostcode(WASDALE_HEAD)).rejects.toThrow('ERR_NO_GEOCODE');
});
