import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { buildJanuaryPlan, buildPlan } from '../support/fixtures/plans';
import { waitForSample } from '../support/screens/compass';
import { runSignal } from '../support/screens/distress';
import { advanceTime, fillField, pressButton, renderApp } from '../support/screens/renderApp';
import { deliverSummitFix } from '../support/screens/whereAmI';
import { storePhotos } from '../support/services/photos';
import { storePlans } from '../support/services/plans';
import { grantSubscription } from '../support/services/subscription';
import { storeWalk } from '../support/services/walks';
import { simulateFixes } from '../support/simulator/uniformWalks';
import { TEST_START_MS } from '../support/testTime';

/** Tries a feature from Home, and resolves to whether it worked. */
type Probe = (platform: FakePlatform) => Promise<boolean>;
type Step = string | RegExp | ((platform: FakePlatform) => Promise<void>);

/** Builds a probe that presses or runs each step, then looks for `expectedText` as text or as a label. */
function buildProbe(steps: Step[], expectedText: string | RegExp): Probe {
  return async (platform) => {
    for (const step of steps) await (typeof step === 'function' ? step(platform) : pressButton(step));
    return [...screen.queryAllByText(expectedText), ...screen.queryAllByLabelText(expectedText)].length > 0;
  };
}

async function probeDistressSignal({ torch }: FakePlatform): Promise<boolean> {
  await pressButton('Where am I');
  await pressButton('Distress signal');
  await runSignal(2000);
  return torch.flashes.length > 0;
}

async function fillAndSavePlan(): Promise<void> {
  await fillField('Where', 'Tryfan');
  await fillField('Who you’ll tell', 'Sam');
  await fillField('Their phone', '07700 900123');
  await pressButton('Save plan');
}

const PAST_WALK = /^Cat Bells/;
const SELECT_TODAY = [/^Start:/, 'Saturday 9 January', 'Done'];

const FEATURES: [name: string, isFree: boolean, probe: Probe][] = [
  ['tracking with marks', true, buildProbe(['Start walk', deliverSummitFix, 'Gate'], 'Gate marked')],
  ['the grid reference', true, buildProbe(['Where am I', deliverSummitFix], 'NY 215 072')],
  ['the safety panel', true, buildProbe(['Where am I'], 'Running late')],
  ['the distress signal', true, probeDistressSignal],
  ['the compass', true, buildProbe(['Compass', waitForSample], /^Heading: 24\d°/)],
  ['first aid', true, buildProbe(['First aid', /^Hypothermia/], 'Signs')],
  ['a walk’s ascent', true, buildProbe([PAST_WALK], /^Ascent: \d+/)],
  ['photos already on a walk', true, buildProbe([PAST_WALK, 'Photo 1 of 1'], '1 of 1')],
  ['plans already made', true, buildProbe([/^Fell 13/], 'Delete plan')],
  [
    'another plan for today',
    true,
    buildProbe(['Plan a walk', ...SELECT_TODAY, fillAndSavePlan], /^Tryfan, /),
  ],
  [
    'backup',
    true,
    buildProbe(['Settings', /^Back up/, 'Make a backup', () => advanceTime(100)], 'Save or send'),
  ],
  ['the band table', false, buildProbe([PAST_WALK], /^Climbing, /)],
  ['the elevation profile', false, buildProbe([PAST_WALK], /^Elevation profile/)],
  ['the Naismith comparison', false, buildProbe([PAST_WALK], 'Against Naismith’s rule')],
  ['adding photos to a past walk', false, buildProbe([PAST_WALK, 'Add photos'], 'Take a photo')],
  ['adding photos on Tracking', false, buildProbe(['Start walk', 'Photo'], 'Take a photo')],
  ['more than three upcoming plans', false, buildProbe(['Plan a walk', fillAndSavePlan], /^Tryfan, /)],
  ['the drink reminder', false, buildProbe(['Settings'], 'While a walk is recording')],
];

const TIERS = [
  { tier: 'a free walker', isSubscriber: false, expiresAtMs: null },
  { tier: 'a lapsed subscriber', isSubscriber: false, expiresAtMs: TEST_START_MS - 4 * millisecondsInDay },
  { tier: 'a subscriber', isSubscriber: true, expiresAtMs: TEST_START_MS + millisecondsInDay },
];

/** Launches with a walk that has a photo, a plan for today and four upcoming plans. */
async function renderWithStoredData(expiresAtMs: number | null): Promise<FakePlatform> {
  const platform = await storePlans(buildPlan(), ...[10, 11, 12, 13].map((day) => buildJanuaryPlan(day)));
  const fixes = simulateFixes([{ lengthM: 400, gradient: 0.15 }], {
    start: { timestampMs: TEST_START_MS - millisecondsInDay },
  });
  const walk = await storeWalk(platform, { title: 'Cat Bells', fixes });
  await storePhotos(platform, walk.id, 1);
  if (expiresAtMs !== null) await grantSubscription(platform, { expiresAtMs });
  await renderApp(platform);
  return platform;
}

describe.each(TIERS)('$tier', ({ isSubscriber, expiresAtMs }) => {
  const cases = FEATURES.map(([name, isFree, probe]) => ({
    name,
    probe,
    isAvailable: isFree || isSubscriber,
  }));

  test.each(cases)('can use $name: $isAvailable', async ({ probe, isAvailable }) => {
    const platform = await renderWithStoredData(expiresAtMs);

    expect(await probe(platform)).toBe(isAvailable);
  });
});
