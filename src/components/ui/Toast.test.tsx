import { screen } from '@testing-library/react-native';
import { renderApp, runAndFlush } from '../../../test/support/renderApp';
import { showToast } from './Toast';

test('a press on the action is not given up to the swipe gesture', async () => {
  await renderApp();

  await runAndFlush(() =>
    showToast({ message: 'Gate marked', action: { label: 'Undo', onPress: jest.fn() } }),
  );

  expect(screen.getByRole('button', { name: 'Undo' }).props.onResponderTerminationRequest()).toBe(false);
});
