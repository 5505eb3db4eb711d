import { screen } from '@testing-library/react-native';
import { openCompass, openCompassOnSummit } from '../../../../test/support/screens/compass';
import { advanceTime, pressButton } from '../../../../test/support/screens/renderApp';
import { deliverSummitFix } from '../../../../test/support/screens/whereAmI';
import { POSTCODE_TIMEOUT_MS } from '../../../services/postcodeService';

async function openPostcodeSheet() {
  const { platform } = await openCompassOnSummit();
  await pressButton(/^Nearest postcode/);
  return platform;
}

test('sends nothing before consent', async () => {
  const { geocoder } = await openPostcodeSheet();

  expect(screen.getByText(/sends your position to your phone’s map provider/)).toBeVisible();
  expect(geocoder.requestedCoordinates).toEqual([]);
});

test('sends only the coordinate after consent', async () => {
  const { geocoder } = await openPostcodeSheet();

  await pressButton('Send my position');

  expect(geocoder.requestedCoordinates).toEqual([{ lat: 54.45412, lon: -3.21167 }]);
});

test.each([
  ['found', 'LA22 9AN'],
  ['notFound', 'No postcode nearby.'],
  ['error', 'The lookup didn’t work.'],
  ['unresponsive', 'Looking up…'],
] as const)('for the geocoder behavior %s shows "%s"', async (behavior, expectedText) => {
  const { geocoder } = await openPostcodeSheet();
  geocoder.behavior = behavior;

  await pressButton('Send my position');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('times out when the geocoder does not respond', async () => {
  const { geocoder } = await openPostcodeSheet();
  geocoder.behavior = 'unresponsive';
  await pressButton('Send my position');

  await advanceTime(POSTCODE_TIMEOUT_MS);

  expect(screen.getByText('That took too long.')).toBeVisible();
});

test('reports a connection that is lost after the sheet opens', async () => {
  const { network } = await openPostcodeSheet();
  network.isConnected = false;

  await pressButton('Send my position');

  expect(screen.getByText('Needs a connection.')).toBeVisible();
});

test('retries after a failure', async () => {
  const { geocoder } = await openPostcodeSheet();
  geocoder.behavior = 'error';
  await pressButton('Send my position');
  geocoder.behavior = 'found';

  await pressButton('Try again');

  expect(screen.getByText('LA22 9AN')).toBeVisible();
});

test('says when there is no position to send', async () => {
  await openCompass();

  await pressButton(/^Nearest postcode/);

  expect(screen.getByText('No position yet.')).toBeVisible();
});

test('warns that a postcode from a poor fix may be wrong', async () => {
  const { platform } = await openCompass();
  await deliverSummitFix(platform, { hAccM: 900 });
  await pressButton(/^Nearest postcode/);

  await pressButton('Send my position');

  expect(screen.getByText('This may not be the nearest to where you are.')).toBeVisible();
});
