import { expect } from '@playwright/test';
import { type AppDriver, test } from './support/appDriver';
import { chooseFiles } from './support/fileSteps';
import { openSampleWalk } from './support/walkDetailSteps';
import { finishWalk, walkForTwoHours } from './support/walkSteps';

const getImage = (app: AppDriver, name: string) => app.page.getByRole('img', { name, exact: true });

test('a photo taken on Tracking is on the walk after a reload', async ({ app }) => {
  await app.runDevAction('Subscription', 'Subscriber');
  await walkForTwoHours(app);
  await app.pressButton('Photo');
  await app.pressButton('Take a photo');
  await app.waitForText('1 photo added');
  await finishWalk(app);
  await app.waitForText('Photos');

  await app.reload();
  await app.pressButton(/^Morning walk/);
  await app.pressButton('Photo 1 of 1');

  await expect(getImage(app, 'Photo 1')).toHaveJSProperty('naturalWidth', 1200);
});

test('photos chosen from the library can be swiped through', async ({ app }) => {
  await openSampleWalk(app);
  const file = { name: 'view.png', mimeType: 'image/png', buffer: await app.page.screenshot() };
  await app.pressButton(/^Add photos/);
  await chooseFiles(app, 'Choose from library', file, file);
  await app.pressButton('Photo 1 of 2');

  await getImage(app, 'Photo 1').hover();
  await app.page.mouse.wheel(400, 0);

  await app.waitForText('2 of 2');
  await expect(getImage(app, 'Photo 2')).toBeInViewport({ ratio: 0.9 });
});
