import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../../../test/support/fixtures/plans';
import { advanceTime, pressButton } from '../../../../test/support/screens/renderApp';
import { openWhereAmI } from '../../../../test/support/screens/whereAmI';
import { storePlans } from '../../../../test/support/services/plans';

const COMPOSER_DURATION_MS = 20_000;

test.each([
  ['Running late', 'Save and text Sam', /reminder hasn’t moved/],
  ['Safely down', 'I’m down, text Sam', /plan couldn’t be changed/],
])('%s shows a failed save once the composer has closed', async (actionLabel, confirmLabel, expectedText) => {
  const { platform } = await openWhereAmI(await storePlans(buildPlan()));
  platform.storage.failures.isWriteFailing = true;
  platform.sms.openDraft = () => new Promise((resolve) => setTimeout(resolve, COMPOSER_DURATION_MS));

  await pressButton(actionLabel);
  await pressButton(confirmLabel);
  await advanceTime(COMPOSER_DURATION_MS);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
