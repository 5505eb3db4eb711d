import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, FieldError, Figure, Touchable } from '../../../components/ui';
import { formatDate, formatTime } from '../../../domain/format';
import type { PlanDetails } from '../../../domain/plans/plan';
import { moveStart } from '../../../domain/plans/planDraft';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import { RADII, SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { DateTimeSheet, type DateTimeSheetProps } from './DateTimeSheet';
import { SunsetNotice } from './SunsetNotice';

type Props = {
  draft: PlanDetails;
  error: string | undefined;
  /** A plan that has been walked cannot move to another day. */
  isStartDisabled: boolean;
  onChange: (changes: Partial<PlanDetails>) => void;
};

export function TimeFields({ draft, error, isStartDisabled, onChange }: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { clock } = useServices().platform;
  const { startAtMs, dueBackAtMs } = draft;

  return (
    <View style={styles.column}>
      <View style={isLargeText ? styles.column : styles.row}>
        <DateTimeField
          title="Start"
          dateText={formatDate(startAtMs, 'short')}
          timestampMs={startAtMs}
          minDateMs={Math.min(clock.getNowMs(), startAtMs)}
          isDisabled={isStartDisabled}
          onSelect={(timestampMs) => onChange(moveStart(draft, timestampMs))}
        />
        <DateTimeField
          title="Due back"
          dateText={isSameDay(startAtMs, dueBackAtMs) ? 'Same day' : formatDate(dueBackAtMs, 'short')}
          timestampMs={dueBackAtMs}
          minDateMs={startAtMs}
          error={error}
          onSelect={(timestampMs) => onChange({ dueBackAtMs: timestampMs })}
        />
      </View>
      {error === undefined && <SunsetNotice plan={draft} />}
    </View>
  );
}

type DateTimeFieldProps = Omit<DateTimeSheetProps, 'onClose'> & {
  dateText: string;
  error?: string;
  isDisabled?: boolean;
};

function DateTimeField({ dateText, error, isDisabled, ...sheetProps }: DateTimeFieldProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const timeText = formatTime(sheetProps.timestampMs, useUnits());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={[styles.field, !isLargeText && styles.halfField]}>
      <AppText variant="label">{sheetProps.title}</AppText>
      <Touchable
        accessibilityLabel={`${sheetProps.title}: ${dateText}, ${timeText}`}
        disabled={isDisabled}
        onPress={openSheet}
        style={[styles.box, error !== undefined && styles.invalidBox]}
      >
        <Figure value={timeText} />
        <AppText variant="secondary">{dateText}</AppText>
      </Touchable>
      <FieldError message={error} />
      {isSheetOpen && <DateTimeSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.cardGap },
    column: { gap: SPACING.cardGap },
    field: { gap: 6 },
    halfField: { flex: 1 },
    box: {
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: RADII.control,
      borderWidth: 1.5,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    invalidBox: { borderColor: colors.danger },
  });
