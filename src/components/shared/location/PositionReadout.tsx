import { StyleSheet, View } from 'react-native';
import { formatAccuracy } from '../../../domain/format';
import type { Position } from '../../../domain/position/position';
import { formatDegrees, formatFixAge, formatFixWarning } from '../../../domain/position/positionText';
import { usePosition } from '../../../hooks/usePosition';
import { useUnits } from '../../../hooks/useUnits';
import { canWatchPosition } from '../../../platform/location';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { AppText, Figure, Icon } from '../../ui';

/** For each size of grid reference, the smaller font size that fits degrees or a message in the same width. */
const FALLBACK_SIZES = {
  hero: { degrees: 'medium', message: 'headline' },
  large: { degrees: 'medium', message: 'headline' },
  medium: { degrees: 'small', message: 'heading' },
  body: { degrees: 'secondary', message: 'bodyMedium' },
} as const;

type Props = {
  size: keyof typeof FALLBACK_SIZES;
  /** Shown above a reliable position. An unreliable one shows its warning and age instead. */
  label?: string;
  align?: 'center';
  isAccuracyShown?: boolean;
};

/** The live position: the grid reference, or degrees outside Great Britain, marked when old or poor. */
export function PositionReadout({ size, label, align, isAccuracyShown }: Props) {
  const styles = useThemedStyles(createStyles);
  const units = useUnits();
  const { access, position } = usePosition();

  if (position === null) {
    return (
      <AppText variant={FALLBACK_SIZES[size].message} align={align}>
        {canWatchPosition(access) ? 'Waiting for GPS…' : 'No position'}
      </AppText>
    );
  }

  const { fix, gridReference } = position;
  return (
    <View style={[styles.readout, align && styles.centered]}>
      <FixStatus position={position} label={label} />
      <View style={styles.row}>
        <Figure
          value={gridReference ?? formatDegrees(fix)}
          size={gridReference === null ? FALLBACK_SIZES[size].degrees : size}
          style={styles.shrinkable}
        />
        {isAccuracyShown && <AppText variant="secondary">{formatAccuracy(fix.hAccM, units)}</AppText>}
      </View>
    </View>
  );
}

function FixStatus({ position, label }: { position: Position; label?: string }) {
  const styles = useThemedStyles(createStyles);
  const warning = formatFixWarning(position);

  if (warning !== null) {
    return (
      <View style={styles.row}>
        <View style={[styles.row, styles.warning]}>
          <Icon name="warning" size={14} color="page" />
          <AppText variant="secondaryBold" color="page" style={styles.shrinkable}>
            {warning}
          </AppText>
        </View>
        {label !== undefined && !position.isStale && (
          <AppText variant="label">{formatFixAge(position.ageS)}</AppText>
        )}
      </View>
    );
  }
  if (label === undefined) return null;
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <AppText variant="label" style={styles.shrinkable}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    readout: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
    centered: { alignItems: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: 7, maxWidth: '100%' },
    shrinkable: { flexShrink: 1 },
    dot: { width: 8, height: 8, borderRadius: RADII.capsule, backgroundColor: colors.accent },
    warning: {
      paddingHorizontal: 10,
      paddingVertical: 2,
      borderRadius: RADII.control,
      backgroundColor: colors.warning,
    },
  });
