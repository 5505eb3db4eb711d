import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../../src/App';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { startInBackground } from '../services/lifecycle';

/** Advances the fake timers, flushing promises and renders on the way. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs something that happens outside the screens, such as a fix arriving, and flushes its effects. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await advanceTime(0);
}

/** Launches the whole app on `platform` and waits for its first screen. */
export async function renderApp(platform: FakePlatform = createFakePlatform()) {
  const services = startInBackground(platform);
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(0);
  return { platform, services };
}

/** Presses the last control named `name`, which is the one in an open sheet if there are two. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole(/^(button|tab|radio|link)$/, { name }).at(-1)!);
  await advanceTime(0);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(name: string, isOn: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
  await advanceTime(0);
}

export function pressAndroidBack(): Promise<void> {
  return runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
