import { AppState } from 'react-native';
import { nativeAppLifecycle } from './appLifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'background'],
] as const)('reports the status %s as %s', (status, expectedState) => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitChange(status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
