import type { LocationFix } from '../../../src/domain/track';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { buildFinishedWalk } from '../../support/services/walks';
import { removeAltitudes, simulateFixes, simulateLevelWalk } from '../../support/simulator/uniformWalks';
import type { AppDriver } from '../support/appDriver';
import { type Scenes, waitForTransitions } from '../support/scenes';
import { dragOnProfile, openSampleWalk } from '../support/walkDetailSteps';

const CHAMONIX = { lat: 45.9237, lon: 6.8694, altM: 1035 };

/** Simulates four legs of `legLengthM` in an open loop: two at `gradient`, then two at its negation. */
function simulateLoop(legLengthM: number, gradient: number, start?: typeof CHAMONIX): LocationFix[] {
  const legs = [340, 50, 120, 190].map((headingDeg, index) => ({
    lengthM: legLengthM,
    headingDeg,
    gradient: index < 2 ? gradient : -gradient,
    speedMps: 1,
  }));
  return simulateFixes(legs, { start });
}

/** Simulates a walk with no altitudes at first, then a signal gap and a manual pause. */
function simulateInterruptedWalk(): LocationFix[] {
  const fixes = removeAltitudes(simulateLoop(1500, 0.14), 700);
  const resumedFixes = fixes.slice(4200).map((fix) => ({ ...fix, sectionIndex: 1 }));
  return [...fixes.slice(0, 1800), ...fixes.slice(2700, 3500), ...resumedFixes];
}

async function openWalk(app: AppDriver, title: string, fixes: LocationFix[]) {
  const finishedWalk = buildFinishedWalk(createFakePlatform(), { title, fixes });
  await app.runDevAction('Subscription', 'Subscriber');
  await app.page.evaluate(
    ({ walk, content }) => fellmarkDev.services.walks.addWalk(walk, content),
    finishedWalk,
  );
  await app.pressButton(new RegExp(`^${title}`));
  await app.waitForText(/^(Gradient|A very short walk)$/);
}

async function openYearOfHistory(app: AppDriver, tier: 'Free' | 'Subscriber') {
  await app.runDevAction('Subscription', tier);
  await app.runDevAction('Sample history', 'Load a year');
  await app.pressButton('History');
  await app.waitForText('December 2026');
}

export const scenes: Scenes = {
  'walk-detail-top': openSampleWalk,
  'walk-detail-cursor': async (app) => {
    await openSampleWalk(app);
    await dragOnProfile(app, -50, 0);
    await app.getByLabel('Point chosen on the profile').waitFor();
  },
  'walk-detail-band': async (app) => {
    await openSampleWalk(app);
    await app.pressButton(/^Climbing/);
    await app.scrollToText('under 3%');
  },
  'walk-detail-marks': async (app) => {
    await openSampleWalk(app);
    await app.scrollToText('Marks and notes');
  },
  'walk-detail-free': (app) => openSampleWalk(app, 'Free'),
  'walk-detail-menu': async (app) => {
    await openSampleWalk(app);
    await app.pressButton('More');
    await app.waitForText('Delete walk');
  },
  'walk-detail-delete': async (app) => {
    await openSampleWalk(app);
    await app.pressButton('More');
    await app.pressButton('Delete walk');
    await app.waitForText('Delete this walk?');
  },
  'walk-detail-rename-failed': async (app) => {
    await openSampleWalk(app);
    await app.runDevAction('Storage', 'Full');
    await app.pressButton('Rename walk');
    await waitForTransitions(app);
    await app.fillField('Title', 'Fairfield in the snow');
    await app.pressButton('Save');
    await app.waitForText(/^That couldn’t be saved/);
  },
  'walk-detail-short': (app) => openWalk(app, 'To the gate', simulateLevelWalk(60)),
  'walk-detail-flat': (app) => openWalk(app, 'Round the lake', simulateLoop(900, 0)),
  'walk-detail-no-heights': (app) => openWalk(app, 'Loughrigg', removeAltitudes(simulateLoop(900, 0))),
  'walk-detail-interrupted': (app) => openWalk(app, 'Red Screes', simulateInterruptedWalk()),
  'walk-detail-abroad': async (app) => {
    await app.page.evaluate(() =>
      fellmarkDev.services.settings.updateSettings({ distanceUnit: 'mi', heightUnit: 'ft' }),
    );
    const title = 'Mont Blanc from Chamonix by the Grands Mulets and the Bosses ridge';
    await openWalk(app, title, simulateLoop(6000, 0.31, CHAMONIX));
  },
  'walk-detail-loading': async (app) => {
    await app.runDevAction('Sample history', 'Load one walk');
    await app.page.evaluate(() => {
      fellmarkDev.platform.storage.getAllKeys = () => new Promise(() => undefined);
    });
    await app.pressButton(/^Fairfield Horseshoe/);
    await app.waitForText('Loading the route…');
  },
  'walk-detail-unreadable': async (app) => {
    await app.runDevAction('Sample history', 'Load one walk');
    await app.runDevAction('Storage', 'Unreadable');
    await app.pressButton(/^Fairfield Horseshoe/);
    await app.scrollToText(/^Your photos couldn’t be loaded/);
  },
  'walk-detail-missing': async (app) => {
    await openSampleWalk(app);
    await app.runDevAction('Sample history', 'Clear');
    await app.waitForText('This walk isn’t on this phone');
  },
  'history-year': (app) => openYearOfHistory(app, 'Subscriber'),
  'history-free': (app) => openYearOfHistory(app, 'Free'),
  'history-empty': async (app) => {
    await app.pressButton('History');
    await app.waitForText('Your walks will appear here.');
  },
};
