import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';
import { buildPlan } from '../../test/support/fixtures/plans';
import { openDistress } from '../../test/support/screens/distress';
import { enterPin } from '../../test/support/screens/pin';
import { pressButton, renderApp, runAndFlush } from '../../test/support/screens/renderApp';
import { renderTracking } from '../../test/support/screens/tracking';
import { storePin, TEST_PIN } from '../../test/support/services/pin';
import { storePlans } from '../../test/support/services/plans';

const tapReminder = ({ notifications }: FakePlatform) => notifications.tapNotification('dueBack/plan-1');

test('a tap during a walk opens the safety panel', async () => {
  const { platform } = await renderTracking(await storePlans(buildPlan()));

  await runAndFlush(() => tapReminder(platform));

  expect(screen.getByText('You told Sam')).toBeOnTheScreen();
});

test('the tap that launches the app opens the safety panel', async () => {
  const platform = await storePlans(buildPlan());
  tapReminder(platform);

  await renderApp(platform);

  expect(screen.getByText('You told Sam')).toBeOnTheScreen();
});

describe('a tap that launches a locked app', () => {
  beforeEach(async () => {
    const platform = await storePin(await storePlans(buildPlan()));
    tapReminder(platform);
    await renderApp(platform);
  });

  test('does not open the safety panel before the unlock', () => {
    expect(screen.queryByText('You told Sam')).toBeNull();
  });

  test('opens the safety panel after the unlock', async () => {
    await enterPin(TEST_PIN);

    expect(screen.getByText('You told Sam')).toBeOnTheScreen();
  });
});

test('a tap on the off-route alert opens Tracking', async () => {
  const { platform } = await renderTracking();
  await pressButton('Minimise');

  await runAndFlush(() => platform.notifications.tapNotification('offRoute'));

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('a tap leaves a distress signal running', async () => {
  const { platform } = await openDistress();

  await runAndFlush(() => tapReminder(platform));

  expect(screen.getByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
});
