import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Size } from '../../../domain/drawing/geometry';

const MAX_SCALE = 5;

/** Magnifies `children` about the midpoint of a pinch, for as long as it lasts. */
export function PinchZoom({ size, children }: { size: Size; children: ReactNode }) {
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
      focalOffset.set({ x: event.focalX - size.width / 2, y: event.focalY - size.height / 2 });
    })
    .onFinalize(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'center' },
});
