import { buildPlan } from '../support/buildPlan';
import { listRenderedTexts } from '../support/listRenderedTexts';
import { storePlans } from '../support/plans';
import { pressButton, renderApp, runAndFlush } from '../support/renderApp';
import { grantSubscription } from '../support/subscription';
import { feedFixes, simulateLegs, storeWalk } from '../support/walks';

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
  await runAndFlush(() => feedFixes(platform, simulateLegs([{ lengthM: 400, gradient: 0.15 }])));

  expect(listRenderedTexts()).toContainEqual(expect.stringMatching(IMPERIAL_VALUE_PATTERN));
  expect(listRenderedTexts().filter((text) => METRIC_VALUE_PATTERN.test(text))).toEqual([]);
});
