import { Dimensions } from 'react-native';

/** Sets the system's text scale. Call it before rendering. */
export function setFontScale(fontScale: number): void {
  const metrics = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
