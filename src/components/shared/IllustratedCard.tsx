import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { Card } from '../ui';

/** A card headed by a drawing of a path up a fell, for empty states. */
export function IllustratedCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="0 0 360 170" preserveAspectRatio="xMidYMid slice">
          <Rect width={360} height={170} fill={colors.accentTint} />
          <Circle cx={288} cy={48} r={20} fill={colors.sun} />
          <Path
            d="M0 126 L52 84 L87 108 L153 36 L205 96 L240 74 L301 122 L360 90 V170 H0 Z"
            fill={colors.distantHill}
          />
          <Path d="M153 36 L172 58 L160 54 L153 65 L145 54 L134 57 Z" fill={colors.snow} />
          <Path
            d="M0 140 C60 116 110 118 165 131 C215 142 240 110 290 109 C320 108 345 118 360 130 V170 H0 Z"
            fill={colors.accentFill}
          />
          <Path
            d="M186 170 C140 156 200 146 192 132 C184 118 136 112 140 94 C142 84 156 80 154 70"
            fill="none"
            stroke={colors.snow}
            strokeWidth={2.2}
            strokeDasharray="2.5 5.5"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  illustration: { aspectRatio: 360 / 170 },
  content: { padding: SPACING.cardPadding },
});
