import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { Stat } from '../../ui';

export function BandDetails({ details }: { details: { label: string; value: string }[] }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.inset }]}>
      {details.map((detail) => (
        <View key={detail.label} style={styles.cell}>
          <Stat {...detail} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    marginBottom: 12,
    padding: 12,
    borderRadius: RADII.control,
  },
  cell: { width: '50%' },
});
