import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Point } from '../../../domain/drawing/geometry';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { Icon, type IconName } from '../../ui';

/** Larger than any symbol, so that centering one in it needs no measurement. */
const ANCHOR_SIZE = 48;

/** Centers a symbol on a point of its parent. */
export function SymbolAnchor({ x, y, children }: Point & { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.circle, styles.anchor, { left: x, top: y }]}>{children}</View>;
}

type CircleSymbolProps = { label: string; size: number; style?: StyleProp<ViewStyle>; children?: ReactNode };

function CircleSymbol({ label, size, style, children }: CircleSymbolProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.circle, { width: size, height: size }, style]}
    >
      {children}
    </View>
  );
}

export function PinSymbol({ name, icon, size = 26 }: { name: string; icon: IconName; size?: number }) {
  const styles = useThemedStyles(createStyles);
  return (
    <CircleSymbol label={`${name} pin`} size={size} style={styles.pin}>
      <Icon name={icon} size={Math.round(size * 0.55)} color="onPrimaryButton" />
    </CircleSymbol>
  );
}

export function StartSymbol() {
  const styles = useThemedStyles(createStyles);
  return <CircleSymbol label="Start of the route" size={15} style={styles.start} />;
}

export function FinishSymbol() {
  const styles = useThemedStyles(createStyles);
  return (
    <CircleSymbol label="End of the route" size={22} style={styles.finish}>
      <Icon name={{ material: 'flag-checkered' }} size={13} />
    </CircleSymbol>
  );
}

/** A dot in a halo: the walker, or the profile's cursor. */
export function PositionSymbol({ label }: { label: string }) {
  const styles = useThemedStyles(createStyles);
  return (
    <CircleSymbol label={label} size={44}>
      <View style={[StyleSheet.absoluteFill, styles.circle, styles.halo]} />
      <View style={[styles.circle, styles.dot]} />
    </CircleSymbol>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
    anchor: { position: 'absolute', width: ANCHOR_SIZE, height: ANCHOR_SIZE, margin: -ANCHOR_SIZE / 2 },
    pin: { borderWidth: 2, borderColor: colors.card, backgroundColor: colors.primaryButton },
    start: { borderWidth: 3, borderColor: colors.textPrimary, backgroundColor: colors.card },
    finish: { borderWidth: 2, borderColor: colors.textPrimary, backgroundColor: colors.card },
    halo: { backgroundColor: colors.accent, opacity: 0.2 },
    dot: {
      width: 20,
      height: 20,
      borderWidth: 3,
      borderColor: colors.onFill,
      backgroundColor: colors.accent,
    },
  });
