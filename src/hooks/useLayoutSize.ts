import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/drawing/geometry';

/** Returns the size of the view that is given `onLayout`, or `estimatedSize` until it has been measured. */
export function useLayoutSize(estimatedSize: Size) {
  const [size, setSize] = useState(estimatedSize);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A screen that is hidden behind another can report an empty layout.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return { size, onLayout };
}
