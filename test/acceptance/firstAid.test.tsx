import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { fillField, pressButton, renderApp } from '../support/screens/renderApp';

describe('acceptance check 8: first-aid search in airplane mode', () => {
  beforeEach(async () => {
    const platform = createFakePlatform();
    platform.network.isConnected = false;
    await renderApp(platform);
    await pressButton('First aid');
    await fillField('Search first aid', 'cold');
  });

  test('lists Hypothermia first for "cold"', () => {
    // A row's name is its title and its summary, joined by a comma.
    const [firstRow] = screen.getAllByRole('button', { name: /, / });

    expect(firstRow).toHaveAccessibleName(/^Hypothermia/);
    expect(screen.queryByText('Choking')).toBeNull();
  });

  test('shows the three sections', async () => {
    await pressButton(/^Hypothermia/);

    expect(screen.getAllByRole('heading', { name: /^(Signs|Do|Don’t)$/ })).toHaveLength(3);
  });

  test('shows the disclaimer', async () => {
    await pressButton(/^Hypothermia/);

    expect(screen.getByText('Guidance only. It does not replace the emergency services.')).toBeVisible();
  });
});
