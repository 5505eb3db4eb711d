import { buildGpx } from '../../support/fixtures/gpxDocuments';
import { buildRouteElement, parsePoints } from '../../support/fixtures/routes';
import type { AppDriver } from '../support/appDriver';
import { chooseRouteFile, followSampleRoute } from '../support/routeSteps';
import type { Scenes } from '../support/scenes';

const HORSESHOE = buildRouteElement(
  parsePoints(
    '0,0,90 -900,1400,380 -2600,2100,720 -2900,3900,840 -1200,4800,770 600,3300,520 900,1200,210 0,0,90',
  ),
  'Day 1: Coledale Horseshoe',
);
const LONG_ROUTE_WITHOUT_HEIGHTS = buildRouteElement(
  parsePoints('0,0 9000,-4000 14000,-16000 26000,-19000 31000,-34000 48000,-41000'),
  'Day 2: Braithwaite to Kendal by Helvellyn, High Street and the Kentmere fells',
);

async function openSamplePlan(app: AppDriver) {
  await app.runDevAction('Sample route', 'Plan it for today');
  await app.pressButton(/^Fairfield Horseshoe/);
}

async function openPlanWithUnreadableRoute(app: AppDriver) {
  await openSamplePlan(app);
  await app.page.evaluate(() =>
    fellmarkDev.services.routes.store.setState({
      entries: { 'sample-fairfield': { status: 'failed', route: null } },
    }),
  );
}

export const scenes: Scenes = {
  'routes-import-preview': async (app) => {
    await chooseRouteFile(app, buildGpx(HORSESHOE));
    await app.waitForText('Is this your route?');
  },
  'routes-import-choice': async (app) => {
    await chooseRouteFile(app, buildGpx(HORSESHOE + LONG_ROUTE_WITHOUT_HEIGHTS));
    await app.waitForText('Which is your route?');
  },
  'routes-editor': async (app) => {
    await chooseRouteFile(app, buildGpx(HORSESHOE));
    await app.pressButton('Attach route');
    await app.waitForText('Use it');
  },
  'routes-editor-no-heights': async (app) => {
    await chooseRouteFile(app, buildGpx(LONG_ROUTE_WITHOUT_HEIGHTS));
    await app.pressButton('Attach route');
    await app.scrollToText('Use it');
  },
  'routes-editor-menu': async (app) => {
    await openPlanWithUnreadableRoute(app);
    await app.pressButton('Edit plan');
    await app.pressButton(/^The route couldn’t be loaded/);
    await app.waitForText('Remove route');
  },
  'routes-detail': async (app) => {
    await openSamplePlan(app);
    await app.scrollToText('Highest');
  },
  'routes-detail-free': async (app) => {
    await openSamplePlan(app);
    await app.waitForText('Off-route alert');
    await app.scrollToText('Along the route');
  },
  'routes-detail-own-pace': async (app) => {
    await app.runDevAction('Subscription', 'Subscriber');
    await openSamplePlan(app);
    await app.runDevAction('Sample history', 'Load a year');
    await app.pressButton(/^Use it/);
    await app.waitForText('In use');
    await app.scrollToText('Highest');
  },
  'routes-detail-analysis': async (app) => {
    await app.runDevAction('Subscription', 'Subscriber');
    await openSamplePlan(app);
    await app.scrollToText(/for ascent$/);
  },
  'routes-tracking': async (app) => {
    await app.runDevAction('Subscription', 'Subscriber');
    await followSampleRoute(app);
    await app.waitForText(/^Before due back/);
  },
  'routes-tracking-late': async (app) => {
    await followSampleRoute(app);
    await app.page.evaluate(() => fellmarkDev.platform.clock.shiftNowMs(4 * 3_600_000));
    await app.waitForText(/^After due back/);
  },
  'routes-tracking-long-no-heights': async (app) => {
    await followSampleRoute(app);
    await app.page.evaluate(() =>
      fellmarkDev.services.routes.saveRoute('sample-fairfield', {
        name: 'North to the border',
        points: [
          [54.434, -2.963, null],
          [54.7, -2.85, null],
          [55.1, -2.9, null],
        ],
      }),
    );
    await app.waitForText('Climb not counted');
  },
  'routes-tracking-off-route': async (app) => {
    await followSampleRoute(app);
    // The preview shows a notification as a toast, which would cover the map.
    await app.runDevAction('Reminders', 'Failing');
    await app.runDevAction('Sample route', 'Stray east');
    await app.waitForText('You’re off your route');
  },
  'routes-tracking-finished': async (app) => {
    await followSampleRoute(app);
    await app.runDevAction('Replay sample walk', 'At once');
    await app.waitForText('You’ve reached the end of your route.');
  },
  'routes-tracking-locked': async (app) => {
    await followSampleRoute(app);
    await app.page.evaluate(() => fellmarkDev.services.pin.store.setState({ isLocked: true }));
    await app.waitForText('Unlock to see the route');
  },
};
