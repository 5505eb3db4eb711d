import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, FieldError, Touchable } from '../../../components/ui';
import { formatTime } from '../../../domain/format';
import { formatDateAndTime } from '../../../domain/plans/formatPlan';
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
  isStartFixed: boolean;
  onChange: (changes: Partial<PlanDetails>) => void;
};

export function TimeFields({ draft, error, isStartFixed, onChange }: Props) {
  const styles = useThemedStyles(createStyles);
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const { clock } = useServices().platform;
  const { startAtMs, dueBackAtMs } = draft;
  const dueBackText = isSameDay(startAtMs, dueBackAtMs)
    ? `Same day, ${formatTime(dueBackAtMs, units)}`
    : formatDateAndTime(dueBackAtMs, units);

  return (
    <View style={styles.column}>
      <View style={isLargeText ? styles.column : styles.row}>
        <DateTimeField
          title="Start"
          text={formatDateAndTime(startAtMs, units)}
          timestampMs={startAtMs}
          minDateMs={Math.min(clock.getNowMs(), startAtMs)}
          isDisabled={isStartFixed}
          onSelect={(timestampMs) => onChange(moveStart(draft, timestampMs))}
        />
        <DateTimeField
          title="Due back"
          text={dueBackText}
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

type FieldProps = Omit<DateTimeSheetProps, 'onClose'> & {
  text: string;
  error?: string;
  isDisabled?: boolean;
};

function DateTimeField({ text, error, isDisabled, ...sheetProps }: FieldProps) {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={[styles.field, !useIsLargeText() && styles.halfField]}>
      <AppText variant="label">{sheetProps.title}</AppText>
      <Touchable
        accessibilityLabel={`${sheetProps.title}: ${text}`}
        disabled={isDisabled}
        onPress={openSheet}
        style={[styles.box, error !== undefined && styles.invalidBox]}
      >
        <AppText>{text}</AppText>
      </Touchable>
      <FieldError message={error} />
      {isOpen && <DateTimeSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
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
      padding: 13,
      borderRadius: RADII.control,
      borderWidth: 1.5,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    invalidBox: { borderColor: colors.danger },
  });
