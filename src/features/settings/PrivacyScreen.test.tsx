import { pressButton, renderApp } from '../../../test/support/screens/renderApp';

test('opens the privacy policy', async () => {
  const { platform } = await renderApp();
  await pressButton('Settings');
  await pressButton('What leaves this phone');

  await pressButton('Read the privacy policy');

  expect(platform.links.openedUrls).toEqual([platform.legalUrls.privacy]);
});
