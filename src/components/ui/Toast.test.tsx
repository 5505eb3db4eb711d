import { screen } from '@testing-library/react-native';
import { renderApp, runAndFlush } from '../../../test/support/screens/renderApp';
import { showToast } from './Toast';

test('the swipe gesture cannot cancel a press on the action', async () => {
  await renderApp();

  await runAndFlush(() =>
    showToast({ message: 'Gate marked', action: { label: 'Undo', onPress: jest.fn() } }),
  );

  expect(screen.getByRole('button', { name: 'Undo' }).props.onResponderTerminationRequest()).toBe(false);
});
