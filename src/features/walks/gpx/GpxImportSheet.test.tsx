import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/createFakePlatform';
import { buildPickedFile } from '../../../../test/fakes/fakeFiles';
import {
  buildGpx,
  buildTrackElement,
  GPX_START_MS,
  RECORDING_GPX,
  UNTIMED_GPX,
} from '../../../../test/support/fixtures/gpxDocuments';
import { advanceTime, pressButton, renderApp } from '../../../../test/support/screens/renderApp';
import { grantSubscription } from '../../../../test/support/services/subscription';

const LONG_GPX = buildGpx(buildTrackElement({ stepCount: 3000 }));

/** Runs the timers between the slices of an import. */
const waitForImport = () => advanceTime(100);

async function openHistory(text: string, platform = createFakePlatform()) {
  const app = await renderApp(platform);
  app.platform.files.pickedFile = buildPickedFile('catbells.gpx', text);
  await pressButton('History');
  return app;
}

async function importPickedFile() {
  await pressButton('Import GPX');
  await waitForImport();
}

describe('a recording', () => {
  test('is added to the history', async () => {
    await openHistory(RECORDING_GPX);

    await importPickedFile();
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Catbells, Saturday 6 June/ })).toBeVisible();
  });

  test('opens from the sheet', async () => {
    await openHistory(RECORDING_GPX);
    await importPickedFile();

    await pressButton('Open walk');

    expect(screen.getByLabelText(/^Highest.*: 200\sm$/)).toBeVisible();
  });

  test('shows a subscriber its Naismith comparison', async () => {
    const platform = createFakePlatform();
    await grantSubscription(platform);
    await openHistory(RECORDING_GPX, platform);
    await importPickedFile();

    await pressButton('Open walk');

    // 1.112 km / 5 + 100 m / 600 gives 23 min, against 17 min of walking.
    expect(screen.getByText(/6\smin faster/)).toBeVisible();
  });

  test('shows its progress while it is read', async () => {
    await openHistory(LONG_GPX);

    await pressButton('Import GPX');
    await advanceTime(4);

    expect(screen.getByText(/^[1-9]\d%$/)).toBeVisible();
  });

  test('is not stored after Cancel', async () => {
    const { services } = await openHistory(LONG_GPX);
    await pressButton('Import GPX');

    await pressButton('Cancel');
    await waitForImport();

    expect(await services.walks.listWalks()).toEqual([]);
  });

  test('can be saved again after the storage was full', async () => {
    const { platform } = await openHistory(RECORDING_GPX);
    platform.storage.failures.isWriteFailing = true;
    await importPickedFile();
    platform.storage.failures.isWriteFailing = false;

    await pressButton('Try again');

    expect(screen.getByText('Added to your history')).toBeVisible();
  });
});

describe('a second import', () => {
  test.each([
    ['the same file', 0, 'You already have this walk'],
    ['the same walk from another device', 90_000, 'You already have this walk'],
    ['the same route later that day', 3_600_000, 'Added to your history'],
  ])('of %s, starting %i ms later, shows "%s"', async (_, offsetMs, expectedTitle) => {
    const { platform } = await openHistory(RECORDING_GPX);
    await importPickedFile();
    const xml = buildGpx(buildTrackElement({ startMs: GPX_START_MS + offsetMs }));
    platform.files.pickedFile = buildPickedFile('second.gpx', xml);

    await pressButton('Import another');
    await waitForImport();

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test.each([
    ['Open walk', 1],
    ['Import anyway', 2],
  ])('of a duplicate, answered with "%s", leaves %i in the history', async (buttonName, expectedCount) => {
    const { services } = await openHistory(RECORDING_GPX);
    await importPickedFile();
    await pressButton('Done');
    await importPickedFile();

    await pressButton(buttonName);

    expect(await services.walks.listWalks()).toHaveLength(expectedCount);
  });
});

describe('a file that cannot be imported', () => {
  test.each([
    ['no times', UNTIMED_GPX, /attach this file to the plan/],
    ['only waypoints', buildGpx('<wpt lat="54" lon="-3"/>'), /only 1 waypoint\./],
    ['KML content', '<kml></kml>', /It’s a KML file/],
    ['its end missing', RECORDING_GPX.slice(0, 500), /stops part-way through/],
    [
      'an invalid latitude',
      RECORDING_GPX.replace('54.560000', '95'),
      /line 4 has “95” where it needs a latitude/,
    ],
  ])('is explained when it has %s', async (_, text, expectedMessage) => {
    await openHistory(text);

    await importPickedFile();

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('is rejected without a read when it exceeds 25 MB', async () => {
    const { platform } = await openHistory('');
    const readText = jest.fn();
    platform.files.pickedFile = { ...buildPickedFile('all.gpx', ''), sizeBytes: 25_000_001, readText };

    await importPickedFile();

    expect(screen.getByText('This file is too large')).toBeVisible();
    expect(readText).not.toHaveBeenCalled();
  });

  test('is reported when the read fails', async () => {
    const { platform } = await openHistory('');
    const readText = () => Promise.reject(new Error('The provider is offline'));
    platform.files.pickedFile = { ...buildPickedFile('cloud.gpx', '<gpx/>'), readText };

    await importPickedFile();

    expect(screen.getByText('Couldn’t open this file')).toBeVisible();
  });
});

test('imports after an earlier picker was cancelled', async () => {
  const { platform } = await renderApp();
  await pressButton('History');
  await importPickedFile();
  platform.files.pickedFile = buildPickedFile('catbells.gpx', RECORDING_GPX);

  await importPickedFile();

  expect(screen.getByText('Added to your history')).toBeVisible();
});
