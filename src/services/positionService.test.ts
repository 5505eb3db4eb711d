import { millisecondsInHour } from 'date-fns/constants';
import { launchServices } from '../../test/support/services/lifecycle';
import { deliverFixes, getRecording, launchAndStartWalk } from '../../test/support/services/recording';
import { simulateLevelWalk } from '../../test/support/simulator/uniformWalks';

/** Records 200 m with no screen watching the position. */
async function recordInBackground() {
  const app = await launchAndStartWalk();
  const fixes = simulateLevelWalk(200);
  await deliverFixes(app.platform, fixes);
  return { ...app, lastFix: fixes.at(-1) };
}

test('takes the latest fix that a walk recorded in the background', async () => {
  const { services, lastFix } = await recordInBackground();

  expect(services.position.store.getState().bestFix).toEqual(lastFix);
});

test('starts from the last point of a walk that outlived the process', async () => {
  const { platform } = await recordInBackground();

  const services = await launchServices(platform);

  expect(services.position.store.getState().bestFix).toEqual(getRecording(services).bestFix);
});

test('ignores a recorded point whose age is unknown because the clock was set back', async () => {
  const { platform } = await recordInBackground();
  platform.clock.shiftNowMs(-millisecondsInHour);

  const { position } = await launchServices(platform);

  expect(position.store.getState().bestFix).toBeNull();
});
