import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { launchServices, returnToForeground } from '../../test/support/services/lifecycle';
import { runStartupTasks } from './startup';

test('restarts location updates once on a return to the foreground, after the activity was recreated', async () => {
  const platform = createFakePlatform();
  const services = await launchServices(platform);
  await services.recording.startWalk();
  await runStartupTasks(services);
  const startBackgroundUpdates = jest.spyOn(platform.location, 'startBackgroundUpdates');

  await returnToForeground(platform);

  expect(startBackgroundUpdates).toHaveBeenCalledTimes(1);
});
