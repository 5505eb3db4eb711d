import type { AppDriver } from './appDriver';

export async function openSampleWalk(app: AppDriver, tier: 'Free' | 'Subscriber' = 'Subscriber') {
  await app.runDevAction('Subscription', tier);
  await app.runDevAction('Sample history', 'Load one walk');
  await app.pressButton(/^Fairfield Horseshoe/);
  await app.waitForText('Marks and notes');
}

/** Drags from the center of the elevation profile by the given offsets. */
export async function dragOnProfile(app: AppDriver, offsetX: number, offsetY: number) {
  const profile = app.getByLabel(/^Elevation profile/);
  await profile.hover();
  const { x, y, width, height } = (await profile.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
  await app.page.mouse.up();
}
