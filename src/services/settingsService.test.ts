import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { launchServices } from '../../test/support/services/lifecycle';

test.each([
  ['metric', 'km', 'm'],
  ['uk', 'mi', 'm'],
  ['us', 'mi', 'ft'],
] as const)('defaults the %s measurement system to %s and %s', async (system, distanceUnit, heightUnit) => {
  const platform = createFakePlatform();
  platform.device.measurementSystem = system;

  const { settings } = await launchServices(platform);

  expect(settings.getUnits()).toMatchObject({ distanceUnit, heightUnit });
});

test('keeps concurrent changes across a restart', async () => {
  const platform = createFakePlatform();
  const { settings } = await launchServices(platform);
  await Promise.all([
    settings.updateSettings({ theme: 'dark' }),
    settings.updateSettings({ heightUnit: 'ft' }),
  ]);

  const restarted = await launchServices(platform);

  expect(restarted.settings.store.getState().settings).toMatchObject({ theme: 'dark', heightUnit: 'ft' });
});

test('does not write defaults over settings that failed to load', async () => {
  const platform = createFakePlatform();
  await (await launchServices(platform)).settings.updateSettings({ theme: 'dark' });
  platform.storage.failures.isReadFailing = true;
  const { settings } = await launchServices(platform);
  platform.storage.failures.isReadFailing = false;

  await settings.updateSettings({ heightUnit: 'ft' });

  expect(settings.store.getState().settings).toMatchObject({ theme: 'dark', heightUnit: 'ft' });
});

test('leaves the settings unchanged when the write fails', async () => {
  const platform = createFakePlatform();
  const { settings } = await launchServices(platform);
  platform.storage.failures.isWriteFailing = true;

  await expect(settings.updateSettings({ theme: 'dark' })).rejects.toThrow('write failure');
  expect(settings.store.getState().settings.theme).toBe('system');
});
