import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_TARGETS } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { labels: string[]; selectedIndex: number; onSelect: (index: number) => void };

/** Radio buttons that wrap onto as many rows as their labels need. */
export function ChipGroup({ labels, selectedIndex, onSelect }: Props) {
  const { colors } = useTheme();

  function renderChip(label: string, index: number) {
    const isSelected = index === selectedIndex;
    const labelColor = isSelected ? 'onPrimaryButton' : 'textPrimary';
    return (
      <Touchable
        key={label}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={label}
        onPress={() => onSelect(index)}
        style={[styles.chip, { backgroundColor: isSelected ? colors.primaryButton : colors.inset }]}
      >
        <AppText variant="secondaryBold" color={labelColor} align="center">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return <View style={styles.group}>{labels.map(renderChip)}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGETS.standard,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
});
