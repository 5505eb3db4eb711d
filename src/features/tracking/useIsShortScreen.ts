import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 760;

/** Returns whether the controls must be compact to leave room for the map. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
