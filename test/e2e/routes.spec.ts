import { test } from './support/appDriver';
import { followSampleRoute } from './support/routeSteps';

test('leaving a planned route shows the off-route alert', async ({ app }) => {
  await followSampleRoute(app);

  await app.runDevAction('Sample route', 'Stray east');

  await app.waitForText(/to the west\. A straight line back may cross crags\.$/);
});
