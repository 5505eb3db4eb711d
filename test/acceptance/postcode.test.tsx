import { screen } from '@testing-library/react-native';
import { openCompassOnSummit } from '../support/screens/compass';
import { pressButton } from '../support/screens/renderApp';

describe('acceptance check 11: postcode offline', () => {
  test('shows "Needs a connection." after a tap on Nearest postcode', async () => {
    const { platform } = await openCompassOnSummit();
    platform.network.isConnected = false;

    await pressButton(/^Nearest postcode/);

    expect(screen.getByText('Needs a connection.')).toBeVisible();
  });
});
