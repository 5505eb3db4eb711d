import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openDistress, runSignal } from '../../../test/support/screens/distress';
import { returnFromBackground } from '../../../test/support/screens/pin';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  runAndFlush,
} from '../../../test/support/screens/renderApp';
import { deliverSummitFix } from '../../../test/support/screens/whereAmI';
import { TEST_PIN } from '../../../test/support/services/pin';
import { deliverFixes } from '../../../test/support/services/recording';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import type { CameraAccess } from '../../platform/torch';

const UNANSWERED_PROMPT = {
  access: 'undetermined',
  promptAnswer: new Promise<CameraAccess>(() => undefined),
} as const;

const isScreenWhite = () => screen.queryByTestId('screen-flash') !== null;

/** Returns each whole second of the next `durationS` at which the screen is white. */
async function recordWhiteSeconds(durationS: number): Promise<number[]> {
  const whiteSeconds: number[] = [];
  for (let second = 0; second < durationS; second += 1) {
    if (isScreenWhite()) whiteSeconds.push(second);
    await advanceTime(1000);
  }
  return whiteSeconds;
}

describe('the torch', () => {
  test('gives six full flashes timed from a camera that is ready after 800 ms', async () => {
    const { platform } = await openDistress({ startDelayMs: 800 });
    const readyMs = platform.clock.getMonotonicMs() + 800;

    await runSignal(60_000);

    expect(platform.torch.flashes).toEqual(
      [0, 10, 20, 30, 40, 50].map((second) => ({ startMs: readyMs + second * 1000, durationMs: 1000 })),
    );
  });

  test('leaves the screen red', async () => {
    await openDistress();

    expect(await recordWhiteSeconds(11)).toEqual([]);
  });

  test('replaces the screen flash when a slow camera becomes ready', async () => {
    const { platform } = await openDistress({ startDelayMs: 7000 });

    await runSignal(7000);

    expect(platform.torch.isLit).toBe(true);
  });

  test('starts once the prompt is accepted', async () => {
    const { platform } = await openDistress({ access: 'undetermined', promptAnswer: 'granted' });

    await pressButton('Use torch');
    await runSignal(200);

    expect(platform.torch.isLit).toBe(true);
  });

  test('starts after the camera is allowed in the system settings', async () => {
    const { platform } = await openDistress({ access: 'denied' });
    await pressButton('Open Settings');

    platform.torch.access = 'granted';
    await returnFromBackground(platform, 5000);

    expect(platform.torch.isLit).toBe(true);
  });

  test('can be retried after a camera error', async () => {
    const { platform } = await openDistress({ startResult: 'error' });
    platform.torch.startResult = 'ready';

    await pressButton('Use torch');
    await runSignal(200);

    expect(platform.torch.isLit).toBe(true);
  });
});

describe.each([
  ['the camera denied', { access: 'denied' }, 0, /needs camera access/],
  ['the camera not yet allowed', { access: 'undetermined' }, 0, /allow the camera/],
  ['no torch', { isPresent: false }, 0, /has no torch/],
  ['a failed torch check', { hasTorch: () => Promise.reject(new Error('No context')) }, 0, /couldn’t start/],
  ['a mount error', { startResult: 'error' }, 0, /couldn’t start/],
  ['a camera that is never ready', { startResult: 'unresponsive' }, 4000, /isn’t responding/],
] as const)('with %s', (_, torchOverrides, delayMs, expectedReason) => {
  beforeEach(async () => {
    await openDistress(torchOverrides);
    await advanceTime(delayMs);
  });

  test('says why the torch is not used', () => {
    expect(screen.getByText(expectedReason)).toBeVisible();
  });

  test('flashes the screen on the same pattern', async () => {
    expect(await recordWhiteSeconds(22)).toEqual([0, 10, 20]);
  });
});

test.each(['background', 'inactive'] as const)(
  'keeps flashing while the prompt makes the app %s',
  async (state) => {
    const { platform } = await openDistress(UNANSWERED_PROMPT);
    await pressButton('Use torch');

    await runAndFlush(() => platform.lifecycle.setState(state));

    expect(await recordWhiteSeconds(12)).toEqual([0, 10]);
  },
);

test('offers the system settings after the prompt is refused', async () => {
  const { platform } = await openDistress({ access: 'undetermined', promptAnswer: 'denied' });
  await pressButton('Use torch');

  await pressButton('Open Settings');

  expect(platform.links.appSettingsOpenCount).toBe(1);
});

test('flashes the screen in place of the torch when the walker chooses', async () => {
  const { platform } = await openDistress();

  await pressButton('Use screen');

  expect(isScreenWhite()).toBe(true);
  expect(platform.torch.isLit).toBe(false);
});

describe('while signalling', () => {
  test('counts down to the next flash', async () => {
    await openDistress();

    await advanceTime(24_000);

    expect(screen.getByRole('timer')).toHaveTextContent('6');
    expect(screen.getByText('Flash 3 of 6')).toBeVisible();
  });

  test('shows the grid reference', async () => {
    const { platform } = await openDistress();

    await deliverSummitFix(platform);

    expect(screen.getByText('NY 215 072')).toBeVisible();
  });

  test('can call 999', async () => {
    const { platform } = await openDistress();

    await pressButton('Call 999');

    expect(platform.links.openedUrls).toEqual(['tel:999']);
  });

  test('keeps the screen awake', async () => {
    const { platform } = await openDistress();

    expect(platform.keepAwake.isEnabled).toBe(true);
  });

  test('a walk keeps recording', async () => {
    const { platform, services } = await openDistress();
    await runAndFlush(() => services.recording.startWalk());

    await runAndFlush(() => deliverFixes(platform, simulateLevelWalk(200)));
    await runAndFlush(() => services.recording.pauseWalk());

    expect(services.recording.store.getState().recording?.track.stats.distanceM).toBeCloseTo(200, -1);
  });
});

describe('in the background', () => {
  test('the torch is switched off', async () => {
    const { platform } = await openDistress();

    await runAndFlush(() => platform.lifecycle.setState('background'));

    expect(platform.torch.isLit).toBe(false);
  });

  test('the signal resumes on return', async () => {
    const { platform } = await openDistress();

    await returnFromBackground(platform, 5000);

    expect(platform.torch.isLit).toBe(true);
  });

  test('the interruption is reported on return', async () => {
    const { platform } = await openDistress();

    await returnFromBackground(platform, 5000);

    expect(screen.getByText(/stopped in the background/)).toBeVisible();
  });

  test('the choice of the screen is kept', async () => {
    const { platform } = await openDistress();
    await pressButton('Use screen');

    await returnFromBackground(platform, 5000);

    expect(isScreenWhite()).toBe(true);
  });

  test('the PIN lock does not end the signal', async () => {
    const { platform, services } = await openDistress();
    await runAndFlush(() => services.pin.setPin(TEST_PIN));

    await returnFromBackground(platform, 600_000);

    expect(services.pin.store.getState().isLocked).toBe(true);
    expect(platform.torch.isLit).toBe(true);
  });
});

describe('leaving', () => {
  test('Android’s Back does not end the signal', async () => {
    const { platform } = await openDistress();

    await pressAndroidBack();

    expect(platform.torch.isLit).toBe(true);
  });

  test('Android’s Back explains how to end the signal', async () => {
    await openDistress();

    await pressAndroidBack();

    expect(screen.getByText('Press Stop to end the signal.')).toBeOnTheScreen();
  });

  test('Stop returns to Where am I', async () => {
    await openDistress();

    await pressButton('Stop');

    expect(screen.getByRole('heading', { name: 'Where am I' })).toBeVisible();
  });

  test.each([
    ['Stop', () => pressButton('Stop')],
    ['unmounting the app', () => runAndFlush(() => screen.unmount())],
  ])('%s switches the torch off and releases keep-awake', async (_, leaveScreen) => {
    const { platform } = await openDistress();

    await leaveScreen();

    expect(platform.torch.isLit).toBe(false);
    expect(platform.keepAwake.isEnabled).toBe(false);
  });

  test('a screen reader hears the start and the stop', async () => {
    await openDistress();

    await pressButton('Stop');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Distress signal started. Six flashes a minute.'],
      ['Distress signal stopped.'],
    ]);
  });
});
