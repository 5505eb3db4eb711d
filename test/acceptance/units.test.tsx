import { buildPlan } from '../support/fixtures/plans';
import { listRenderedTexts } from '../support/screens/listRenderedTexts';
import { pressButton, renderApp, runAndFlush } from '../support/screens/renderApp';
import { storePlans } from '../support/services/plans';
import { deliverFixes } from '../support/services/recording';
import { grantSubscription } from '../support/services/subscription';
import { storeWalk } from '../support/services/walks';
import { simulateFixes } from '../support/simulator/uniformWalks';

const METRIC_VALUE_PATTERN = /\d\s?(k?m|(kilo)?metres?)\b|\/km/;
const IMPERIAL_VALUE_PATTERN = /\d\s?(mi|ft|yd)\b/;

async function renderInMilesAndFeet() {
  const platform = await storePlans(buildPlan());
  await grantSubscription(platform);
  await storeWalk(platform, { title: 'Catbells', marks: [{ type: 'summit' }] });
  await renderApp(platform);
  for (const name of ['Settings', 'miles', 'feet', 'Back']) await pressButton(name);
  return platform;
}

test.each([
  ['Dashboard', []],
  ['Tracking', ['Start walk']],
  ['the Finish sheet', ['Start walk', 'Finish']],
  ['Walk detail', [/^Catbells/, /^Climbing/]],
  ['History', ['History']],
  ['Where am I', ['Where am I', 'What to say']],
  ['Compass', ['Compass']],
  ['Plan detail', [/^Helvellyn/]],
  ['Settings', ['Settings']],
])('%s has no metric value in miles and feet', async (_screenName, buttonNames) => {
  const platform = await renderInMilesAndFeet();

  for (const name of buttonNames) await pressButton(name);
  await runAndFlush(() => deliverFixes(platform, simulateFixes([{ lengthM: 400, gradient: 0.15 }])));

  expect(listRenderedTexts()).toContainEqual(expect.stringMatching(IMPERIAL_VALUE_PATTERN));
  expect(listRenderedTexts().filter((text) => METRIC_VALUE_PATTERN.test(text))).toEqual([]);
});
