import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const MIN_REGULAR_WINDOW_HEIGHT = 820;

/** Returns whether the Paywall must shrink its artwork to keep the prices and the button in view. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return isLargeText || height < MIN_REGULAR_WINDOW_HEIGHT;
}
