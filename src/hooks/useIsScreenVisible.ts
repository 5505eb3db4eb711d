import { useIsFocused } from '@react-navigation/native';
import { useLifecycleState } from './useLifecycleState';

/** Returns whether the screen is focused and the app is not in the background. Sensors run only then. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const lifecycleState = useLifecycleState();
  return isFocused && lifecycleState !== 'background';
}
