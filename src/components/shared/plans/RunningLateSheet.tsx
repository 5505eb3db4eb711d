import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatTime } from '../../../domain/format';
import { formatTimeLeft } from '../../../domain/plans/formatPlan';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { buildLateMessage } from '../../../domain/plans/planMessages';
import { usePhone } from '../../../hooks/usePhone';
import { usePosition } from '../../../hooks/usePosition';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import { AppText, Button, Card, Figure, IconButton, Sheet, showToast, useSheet } from '../../ui';

const STEP_MS = 30 * millisecondsInMinute;

/** Returns the first hour or half hour after `timestampMs`. */
const getNextStepMs = (timestampMs: number) => (Math.floor(timestampMs / STEP_MS) + 1) * STEP_MS;

/** Moves the due-back time, and with it the reminder, then drafts a text with the position. */
export function RunningLateSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const sheet = useSheet(onClose);
  const { plans, platform } = useServices();
  const units = useUnits();
  const { draftText } = usePhone();
  const { position } = usePosition();
  const nowMs = platform.clock.getNowMs();
  const earliestMs = getNextStepMs(Math.max(nowMs, plan.dueBackAtMs));
  const [selectedMs, setSelectedMs] = useState(earliestMs + STEP_MS);
  const dueBackAtMs = Math.max(selectedMs, earliestMs);
  const dueBackTime = formatTime(dueBackAtMs, units);

  async function confirmDelay() {
    if (!(await sheet.close())) return;
    const isSaved = await plans.changeDueBack(plan.id, dueBackAtMs).then(
      () => true,
      () => false,
    );
    if (isSaved) showToast({ message: `You’re now due back at ${dueBackTime}.` });
    // The contact needs the new time even if the phone could not store it.
    if (hasContact(plan)) {
      await draftText(plan.contactPhone, buildLateMessage({ ...plan, dueBackAtMs }, position, nowMs, units));
    }
    // The composer covers toasts, so a failure is shown after it has closed.
    if (!isSaved) {
      showToast({ tone: 'error', message: 'The new time couldn’t be saved, so your reminder hasn’t moved.' });
    }
  }

  const positionNote = position ? 'with your position' : 'without a position, as there’s no GPS fix yet';
  const textNote = hasContact(plan) ? ` Fellmark drafts a text to ${plan.contactName}, ${positionNote}.` : '';
  return (
    <Sheet controller={sheet} title="Running late" message={`Your reminder moves too.${textNote}`}>
      <Card style={styles.stepper}>
        <IconButton
          icon="remove"
          accessibilityLabel="30 minutes earlier"
          isInset
          isDisabled={dueBackAtMs === earliestMs}
          onPress={() => setSelectedMs(dueBackAtMs - STEP_MS)}
        />
        <View aria-live="polite" style={styles.time}>
          <AppText variant="label" align="center">
            Now due back
          </AppText>
          <Figure value={dueBackTime} size="large" />
          <AppText variant="secondary" align="center">
            {formatDate(dueBackAtMs, 'weekdayAndDay')} · {formatTimeLeft(dueBackAtMs, nowMs)}
          </AppText>
        </View>
        <IconButton
          icon="add"
          accessibilityLabel="30 minutes later"
          isInset
          onPress={() => setSelectedMs(dueBackAtMs + STEP_MS)}
        />
      </Card>
      {hasContact(plan) ? (
        <Button
          label={`Save and text ${plan.contactName}`}
          icon="chatbubble-outline"
          onPress={confirmDelay}
        />
      ) : (
        <Button label="Save new time" onPress={confirmDelay} />
      )}
      <Button label="Cancel" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, alignItems: 'center' },
});
