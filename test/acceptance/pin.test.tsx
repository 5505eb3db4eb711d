import { screen } from '@testing-library/react-native';
import { enterPin, enterWrongPin } from '../support/screens/pin';
import { advanceTime, renderApp } from '../support/screens/renderApp';
import { storePin, TEST_PIN } from '../support/services/pin';

describe('acceptance check 10: PIN lockout', () => {
  beforeEach(async () => {
    await renderApp(await storePin());
    await enterWrongPin(5);
  });

  test('refuses the right PIN 59 s after five wrong ones', async () => {
    await advanceTime(59_000);

    await enterPin(TEST_PIN);

    expect(screen.getByText('Too many wrong PINs. Try again in 1 s.')).toBeVisible();
  });

  test('accepts the right PIN 60 s after five wrong ones', async () => {
    await advanceTime(60_000);

    await enterPin(TEST_PIN);

    expect(screen.getByRole('heading', { name: 'Fellmark' })).toBeVisible();
  });
});
