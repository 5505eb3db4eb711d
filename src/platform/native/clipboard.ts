import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../clipboard';

export const nativeClipboard: Clipboard = {
  copyText: (text) => setStringAsync(text),
};
