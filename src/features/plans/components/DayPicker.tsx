import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText, Card, IconButton, Touchable } from '../../../components/ui';
import { formatDate } from '../../../domain/format';
import { useServices } from '../../../hooks/useServices';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY_INDEX = 1;
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

type Props = { selectedMs: number; minDateMs: number; onSelect: (dayMs: number) => void };

export function DayPicker({ selectedMs, minDateMs, onSelect }: Props) {
  const selectedDate = formatDate(selectedMs, 'iso');
  const minDate = formatDate(minDateMs, 'iso');
  const todayDate = formatDate(useServices().platform.clock.getNowMs(), 'iso');
  const [visibleMonthMs, setVisibleMonthMs] = useState(selectedMs);
  return (
    <Card style={styles.card}>
      <Calendar
        current={selectedDate}
        minDate={minDate}
        // The library never gives today the 'disabled' state, even before `minDate`.
        markedDates={{ [todayDate]: { disabled: todayDate < minDate }, [selectedDate]: { selected: true } }}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        disableArrowLeft={differenceInCalendarMonths(visibleMonthMs, minDateMs) <= 0}
        customHeader={MonthHeader}
        dayComponent={DayButton}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
        onMonthChange={(day) => setVisibleMonthMs(getLocalMidnightMs(day))}
        onDayPress={(day) => onSelect(getLocalMidnightMs(day))}
      />
    </Card>
  );
}

// The library's own `timestamp` is midnight UTC, which is the previous day west of Greenwich.
const getLocalMidnightMs = (day: DateData) => parseISO(day.dateString).getTime();

type HeaderProps = {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  disableArrowLeft: boolean;
  addMonth: (count: number) => void;
};

function MonthHeader({ month, disableArrowLeft, addMonth }: HeaderProps) {
  return (
    <>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          isInset
          isDisabled={disableArrowLeft}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="bodyBold" align="center" style={styles.cell}>
          {formatDate(new Date(month.getFullYear(), month.getMonth()).getTime(), 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          isInset
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdayRow}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="label" align="center" style={styles.cell}>
            {initial}
          </AppText>
        ))}
      </View>
    </>
  );
}

type DayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; disabled?: boolean };
  onPress?: (date: DateData) => void;
};

function DayButton({ date, state, marking, onPress }: DayProps) {
  const { colors } = useTheme();
  if (!date) return null;

  const label = formatDate(getLocalMidnightMs(date), 'long');
  return (
    <Touchable
      accessibilityLabel={marking?.selected ? `${label}, selected` : label}
      disabled={state === 'disabled' || marking?.disabled}
      hitSlop={2}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && { backgroundColor: colors.accentTint },
        marking?.selected && { backgroundColor: colors.accentFill },
      ]}
    >
      <AppText
        variant="bodyMedium"
        color={marking?.selected ? 'onFill' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date.day}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4, paddingVertical: 8 },
  monthRow: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  weekdayRow: { flexDirection: 'row', paddingTop: 10, paddingBottom: 4 },
  cell: { flex: 1 },
  day: { alignItems: 'center', justifyContent: 'center', width: 44, height: 44, borderRadius: RADII.capsule },
});
