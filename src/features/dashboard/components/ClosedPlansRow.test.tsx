import { screen } from '@testing-library/react-native';
import { buildJanuaryPlan } from '../../../../test/support/fixtures/plans';
import { pressButton, renderApp } from '../../../../test/support/screens/renderApp';
import { storePlans } from '../../../../test/support/services/plans';

/** More than a launch loads. */
const CLOSED_PLANS = Array.from({ length: 15 }, (_, index) =>
  buildJanuaryPlan(10 + index, { outcome: 'cancelled' }),
);

test('lists a closed plan that the launch did not load', async () => {
  await renderApp(await storePlans(...CLOSED_PLANS));

  await pressButton('Past and cancelled');

  expect(screen.getByText('Fell 10')).toBeOnTheScreen();
});

test('reports that the older plans cannot be read', async () => {
  const { platform } = await renderApp(await storePlans(...CLOSED_PLANS));
  platform.storage.failures.isReadFailing = true;

  await pressButton('Past and cancelled');

  expect(screen.getByText('Your past plans couldn’t be read. Try again.')).toBeOnTheScreen();
});
