import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/createFakePlatform';
import { pressButton, renderApp } from '../../../../test/support/screens/renderApp';
import { storeWalk } from '../../../../test/support/services/walks';
import { parseGpx } from '../../../domain/gpx/parseGpx';

async function openWalkMenu() {
  const platform = createFakePlatform();
  await storeWalk(platform, {
    title: 'Pike / Tarn',
    marks: [{ id: 'stile', type: 'note', text: 'Broken stile' }],
  });
  await renderApp(platform);
  await pressButton('History');
  await pressButton(/^Pike/);
  await pressButton('More');
  return platform;
}

test('shares a GPX file named after the walk', async () => {
  const { files } = await openWalkMenu();

  await pressButton(/^Export GPX/);

  expect(files.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/ Pike Tarn\.gpx$/), mimeType: 'application/gpx+xml' },
  ]);
});

test('writes the title and the notes to the file', async () => {
  const { files } = await openWalkMenu();

  await pressButton(/^Export GPX/);

  expect(parseGpx(files.sharedFiles[0]!.text)).toMatchObject({
    name: 'Pike / Tarn',
    waypoints: [{ description: 'Broken stile' }],
  });
});

test('reports a failed share', async () => {
  const { files } = await openWalkMenu();
  files.isShareFailing = true;

  await pressButton(/^Export GPX/);

  expect(screen.getByText(/^Couldn’t export this walk/)).toBeOnTheScreen();
});

test('reports a corrupt record that the file omits', async () => {
  const { storage } = await openWalkMenu();
  const markKey = (await storage.getAllKeys()).find((key) => key.endsWith('stile'));
  await storage.setItem(markKey!, '{');

  await pressButton(/^Export GPX/);

  expect(screen.getByText(/the file leaves it out/)).toBeOnTheScreen();
});
