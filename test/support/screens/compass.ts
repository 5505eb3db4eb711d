import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { advanceTime, fillField, pressButton, renderApp } from './renderApp';
import { deliverSummitFix } from './whereAmI';

/** Long enough for a sample from the fake sensors. */
export const waitForSample = () => advanceTime(100);

export async function openCompass(platform: FakePlatform = createFakePlatform()) {
  const app = await renderApp(platform);
  await pressButton('Compass');
  await waitForSample();
  return app;
}

/** On Scafell Pike the fake sensors' magnetic heading of 246° is a grid heading of 247°. */
export async function openCompassOnSummit(platform: FakePlatform = createFakePlatform()) {
  const app = await openCompass(platform);
  await deliverSummitFix(platform);
  await waitForSample();
  return app;
}

export async function submitTarget(text: string): Promise<void> {
  await pressButton(/^Target:/);
  await fillField('Bearing in degrees', text);
  await pressButton('Set target');
}
