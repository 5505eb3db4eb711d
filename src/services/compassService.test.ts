import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { createServices } from './createServices';

/** Long enough for the smoothed heading to converge. */
const SETTLING_TIME_MS = 2000;

/** Points the phone at each of `headingsDeg` in turn, with a target of 90°, and returns the haptics played. */
async function recordHaptics(headingsDeg: number[], fieldUt?: number) {
  const platform = createFakePlatform();
  const compass = createServices(platform).compass;
  compass.setTarget(90);
  const unsubscribe = compass.watchHeading();
  for (const magneticHeadingDeg of headingsDeg) {
    platform.motionSensors.conditions = { magneticHeadingDeg, fieldUt };
    await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  }
  unsubscribe();
  return platform.haptics.playedKinds;
}

test('plays no haptic while the heading is outside the tolerance', async () => {
  expect(await recordHaptics([40, 84])).toEqual([]);
});

test('plays one haptic on reaching the bearing', async () => {
  expect(await recordHaptics([40, 86, 90])).toEqual(['success']);
});

test('does not repeat the haptic for jitter across the tolerance', async () => {
  expect(await recordHaptics([86, 83, 86, 83, 86])).toEqual(['success']);
});

test('plays the haptic again after a deviation above 15°', async () => {
  expect(await recordHaptics([90, 60, 90])).toEqual(['success', 'success']);
});

test('plays no haptic during interference', async () => {
  expect(await recordHaptics([40, 90], 140)).toEqual([]);
});

test('discards the reading when the sensors stop', async () => {
  const compass = createServices(createFakePlatform()).compass;
  const unsubscribe = compass.watchHeading();
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

  unsubscribe();

  expect(compass.store.getState().reading).toBeNull();
});
