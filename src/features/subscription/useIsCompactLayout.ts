import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 780;

/** Returns whether the Paywall must shrink its artwork to keep the prices and the button in view. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
