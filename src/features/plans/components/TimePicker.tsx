import { Picker } from '@react-native-picker/picker';
import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components/ui';
import { TIME_STEP_MIN } from '../../../domain/plans/planDraft';
import { useUnits } from '../../../hooks/useUnits';
import { SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useTheme, useThemedStyles } from '../../../theme/ThemeContext';
import { FONTS } from '../../../theme/typography';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 60 / TIME_STEP_MIN }, (_, index) => index * TIME_STEP_MIN);

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');
const formatTwelveHour = (hour: number) => `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;

type Props = { timestampMs: number; onSelect: (timestampMs: number) => void };

/** Changes the local time of `timestampMs`. The hour that the spring clock change skips becomes the next. */
export function TimePicker({ timestampMs, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const { uses24HourClock } = useUnits();
  return (
    <View style={styles.row}>
      <NumberPicker
        label="Hour"
        values={HOURS}
        selectedValue={getHours(timestampMs)}
        formatValue={uses24HourClock ? formatTwoDigits : formatTwelveHour}
        onSelect={(hour) => onSelect(setHours(timestampMs, hour).getTime())}
      />
      <NumberPicker
        label="Minute"
        values={MINUTES}
        selectedValue={getMinutes(timestampMs)}
        formatValue={formatTwoDigits}
        onSelect={(minute) => onSelect(setMinutes(timestampMs, minute).getTime())}
      />
    </View>
  );
}

type NumberPickerProps = {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
};

/** A wheel on iOS and a drop-down list on Android. */
function NumberPicker({ label, values, selectedValue, formatValue, onSelect }: NumberPickerProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Card style={styles.card}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={String(selectedValue)}
          dropdownIconColor={colors.textSecondary}
          onValueChange={(value) => onSelect(Number(value))}
          style={[styles.text, styles.picker]}
          itemStyle={[styles.text, styles.wheel]}
        >
          {values.map((value) => (
            <Picker.Item key={value} value={String(value)} label={formatValue(value)} style={styles.text} />
          ))}
        </Picker>
      </Card>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.cardGap },
    field: { flex: 1, gap: 6 },
    card: { overflow: 'hidden', paddingHorizontal: 12, paddingVertical: 0 },
    text: { fontFamily: FONTS.mono, fontSize: 20, color: colors.textPrimary, backgroundColor: colors.card },
    picker: { minHeight: 52, borderWidth: 0 },
    wheel: { height: 120 },
  });
