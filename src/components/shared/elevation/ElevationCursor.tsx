import { StyleSheet, View } from 'react-native';
import type { Point } from '../../../domain/drawing/geometry';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { SymbolAnchor } from '../map/MapSymbols';

/** A ring on the profile, with a line down to the distance axis. */
export function ElevationCursor({ x, y, baselineY }: Point & { baselineY: number }) {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <View style={[styles.line, { left: x, top: y, height: baselineY - y }]} />
      <SymbolAnchor x={x} y={y}>
        <View style={styles.ring} />
      </SymbolAnchor>
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    line: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.textPrimary },
    ring: {
      width: 12,
      height: 12,
      borderRadius: RADII.capsule,
      borderWidth: 2,
      borderColor: colors.textPrimary,
      backgroundColor: colors.card,
    },
  });
