import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;

/** Returns whether system text is large enough that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
