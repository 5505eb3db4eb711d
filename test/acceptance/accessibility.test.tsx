import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setFontScale } from '../support/screens/fontScale';
import { pressButton, renderApp } from '../support/screens/renderApp';
import { renderTracking } from '../support/screens/tracking';
import { simulateLevelWalk } from '../support/simulator/uniformWalks';

async function openSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

describe('a screen reader', () => {
  test('gets a switch’s name from the prop that the native view reads', async () => {
    await openSettings();

    expect(screen.getByLabelText('Notifications')).toHaveProp('accessibilityLabel', 'Notifications');
  });

  test('announces a field’s error', async () => {
    await openSettings();
    await pressButton('Sign in to claim access');

    await pressButton('Email me a code');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Enter an email address/),
    );
  });

  test('announces that the walk is not being saved', async () => {
    const { platform, receiveFixes } = await renderTracking();
    platform.storage.failures.isWriteFailing = true;

    await receiveFixes(simulateLevelWalk(100));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Your walk isn’t being saved');
  });
});

describe('with text at 200%', () => {
  beforeEach(() => setFontScale(2));

  test('a choice can be changed', async () => {
    await openSettings();

    await pressButton('miles');

    expect(screen.getByRole('radio', { name: 'miles' })).toBeChecked();
  });
});
