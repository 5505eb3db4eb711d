import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { launchServices } from '../../test/support/launchServices';
import { runStartupTasks } from './startup';

test('restarts location updates once on a return to the foreground, after the activity was recreated', async () => {
  const platform = createFakePlatform();
  const services = await launchServices(platform);
  await services.recording.startWalk();
  await runStartupTasks(services);
  const startBackgroundUpdates = jest.spyOn(platform.location, 'startBackgroundUpdates');

  platform.lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(startBackgroundUpdates).toHaveBeenCalledTimes(1);
});
