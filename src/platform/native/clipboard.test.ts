import { setStringAsync } from 'expo-clipboard';
import { nativeClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  await nativeClipboard.copyText('NY 215 072 · ±8 m');

  expect(setStringAsync).toHaveBeenCalledWith('NY 215 072 · ±8 m');
});
