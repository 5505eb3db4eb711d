import { screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { PARIS } from '../support/fixtures/coordinates';
import { deliverSummitFix, openWhereAmI } from '../support/screens/whereAmI';

function createFreshInstall(): FakePlatform {
  const platform = createFakePlatform();
  platform.location.access = 'undetermined';
  return platform;
}

describe('acceptance check 1: grid reference in Great Britain', () => {
  const NEAR_SCAFELL_PIKE = { lat: 54.4541, lon: -3.2117 };

  test('a fresh install shows an NY grid reference with latitude and longitude', async () => {
    const { platform } = await openWhereAmI(createFreshInstall());

    await deliverSummitFix(platform, NEAR_SCAFELL_PIKE);

    expect(screen.getByText('NY 215 071')).toBeVisible();
    expect(screen.getByText('54.45410, -3.21170')).toBeVisible();
  });

  test('makes no network call from launch to the grid reference', async () => {
    const platform = createFreshInstall();
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
    const geocoderSpy = jest.spyOn(platform.geocoder, 'findPostcode');

    await openWhereAmI(platform);
    await deliverSummitFix(platform, NEAR_SCAFELL_PIKE);

    expect(screen.getByText('NY 215 071')).toBeVisible();
    expect(fetchSpy).not.toHaveBeenCalled();
    expect(geocoderSpy).not.toHaveBeenCalled();
    expect(platform.backend.requests).toEqual([]);
  });
});

describe('acceptance check 2: degrees outside Great Britain', () => {
  test('Paris shows degrees and no grid reference', async () => {
    const { platform } = await openWhereAmI();

    await deliverSummitFix(platform, PARIS);

    expect(screen.getByText('48.85660, 2.35220')).toBeVisible();
    expect(screen.queryByText(/[A-Z]{2} \d{3} \d{3}/)).toBeNull();
  });
});
