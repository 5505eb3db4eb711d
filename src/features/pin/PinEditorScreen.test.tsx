import { screen } from '@testing-library/react-native';
import { enterPin, enterWrongPin } from '../../../test/support/screens/pin';
import { pressButton, renderApp } from '../../../test/support/screens/renderApp';
import { storePin, TEST_PIN } from '../../../test/support/services/pin';

async function openEditor(buttonName: string) {
  await pressButton('Settings');
  await pressButton(/^PIN lock/);
  await pressButton(buttonName);
}

async function openEditorWithStoredPin(buttonName: string) {
  const app = await renderApp(await storePin());
  await enterPin(TEST_PIN);
  await openEditor(buttonName);
  return app;
}

describe('setting a PIN', () => {
  beforeEach(async () => {
    await renderApp();
    await openEditor('Set a PIN');
  });

  test('warns that a forgotten PIN cannot be recovered', () => {
    expect(screen.getByText('4 to 6 digits. A forgotten PIN cannot be recovered.')).toBeVisible();
  });

  test('turns the lock on once the PIN is entered twice', async () => {
    await enterPin('004271');
    await enterPin('004271');

    expect(screen.getByRole('button', { name: 'PIN lock, On' })).toBeVisible();
  });

  test('restarts when the two entries differ', async () => {
    await enterPin('1234');
    await enterPin('1243');

    expect(screen.getByText('Those PINs didn’t match. Choose it again.')).toBeVisible();
  });

  test('does not submit three digits', async () => {
    await enterPin('123');

    expect(screen.getByRole('button', { name: 'Submit PIN' })).toBeDisabled();
  });

  test('ignores a seventh digit', async () => {
    await enterPin('1234567');
    await enterPin('123456');

    expect(screen.getByText('Your PIN is set.')).toBeOnTheScreen();
  });
});

test('changes the PIN after the current one is entered', async () => {
  const { services } = await openEditorWithStoredPin('Change PIN');

  await enterPin(TEST_PIN);
  await enterPin('5555');
  await enterPin('5555');

  expect(await services.pin.verifyPin('5555')).toBe(true);
});

test('clears the PIN after the current one is entered', async () => {
  await openEditorWithStoredPin('Turn off PIN');

  await enterPin(TEST_PIN);

  expect(screen.getByRole('button', { name: 'PIN lock, Off' })).toBeVisible();
});

test.each(['Change PIN', 'Turn off PIN'])('applies the attempt limit to "%s"', async (buttonName) => {
  await openEditorWithStoredPin(buttonName);

  await enterWrongPin(5);

  expect(screen.getByText('Too many wrong PINs. Try again in 60 s.')).toBeVisible();
});
