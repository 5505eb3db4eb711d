import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { flushPromises } from '../../../test/support/flushPromises';
import { SIGNAL_MODES } from '../../domain/distress/signalMode';
import type { CameraAccess } from '../../platform/torch';
import { createDistressService } from './distressService';

const PROMPT_DURATION_MS = 5000;

async function startSignal(torchOverrides?: Partial<FakePlatform['torch']>, platform = createFakePlatform()) {
  Object.assign(platform.torch, torchOverrides);
  const distress = createDistressService({ platform });
  const stopSignal = distress.startSignal();
  await flushPromises();
  return { platform, distress, stopSignal };
}

async function startWithPrompt(answer: CameraAccess) {
  const promptAnswer = new Promise<CameraAccess>((resolve) =>
    setTimeout(() => resolve(answer), PROMPT_DURATION_MS),
  );
  const signal = await startSignal({ access: 'undetermined', promptAnswer });
  signal.distress.selectLightSource('torch');
  await flushPromises();
  return signal;
}

test('plays a light haptic for each of an hour’s 360 flashes', async () => {
  const { platform, distress } = await startSignal();
  distress.handleCameraReady();

  jest.advanceTimersByTime(3_599_999);

  expect(platform.haptics.playedKinds).toEqual(Array(360).fill('impact'));
});

test('keeps its timing when the wall clock changes', async () => {
  const { platform, distress } = await startSignal();
  distress.handleCameraReady();

  platform.clock.shiftNowMs(-3_600_000);
  jest.advanceTimersByTime(20_000);

  expect(distress.store.getState().frame).toMatchObject({ isLit: true, flashCount: 3 });
});

test('does not restart the pattern when the camera reports readiness again', async () => {
  const { distress } = await startSignal();
  distress.handleCameraReady();
  jest.advanceTimersByTime(3000);

  distress.handleCameraReady();

  expect(distress.store.getState().frame).toEqual({ isLit: false, flashCount: 1, remainingS: 7 });
});

test('ignores readiness after a mount error, as iOS reports both', async () => {
  const { distress } = await startSignal();
  distress.handleCameraError();

  distress.handleCameraReady();

  expect(distress.store.getState().mode).toBe('cameraError');
});

test('falls back to the screen when the torch check never settles', async () => {
  const { distress } = await startSignal({ hasTorch: () => new Promise(() => undefined) });

  jest.advanceTimersByTime(4000);

  expect(SIGNAL_MODES[distress.store.getState().mode].lightSource).toBe('screen');
});

test('keeps flashing the screen when a slow check finds no torch', async () => {
  const { distress } = await startSignal({
    hasTorch: () => new Promise((resolve) => setTimeout(() => resolve(false), 5000)),
  });
  await jest.advanceTimersByTimeAsync(5000);

  distress.handleCameraReady();

  expect(SIGNAL_MODES[distress.store.getState().mode].lightSource).toBe('screen');
});

test.each([
  ['ios', 'awaitingAccess'],
  ['android', 'accessNotRequested'],
] as const)('on %s, undetermined camera access leads to the mode %s', async (os, expectedMode) => {
  const platform = createFakePlatform();
  platform.device.os = os;

  const { distress } = await startSignal(
    { access: 'undetermined', promptAnswer: new Promise(() => undefined) },
    platform,
  );

  expect(distress.store.getState()).toMatchObject({ mode: expectedMode, frame: { isLit: true } });
});

test('starts nothing when the prompt is answered after the signal has stopped', async () => {
  const { distress, stopSignal } = await startWithPrompt('denied');
  stopSignal();

  await jest.advanceTimersByTimeAsync(PROMPT_DURATION_MS);

  expect(distress.store.getState()).toMatchObject({ mode: 'stopped', frame: null });
});

test('does not count Android’s prompt as an interruption', async () => {
  const { platform, distress } = await startWithPrompt('granted');
  platform.lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(PROMPT_DURATION_MS);

  platform.lifecycle.setState('active');
  await flushPromises();

  expect(distress.store.getState()).toMatchObject({ mode: 'startingCamera', wasInterrupted: false });
});
