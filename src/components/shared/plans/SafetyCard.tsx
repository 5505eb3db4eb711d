import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeLeft, formatTimeRelativeTo } from '../../../domain/plans/formatPlan';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { isPlanOverdue, type PlanContext } from '../../../domain/plans/planStatus';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePhone } from '../../../hooks/usePhone';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { AppText, Button, Card } from '../../ui';
import { RunningLateSheet } from './RunningLateSheet';
import { SafelyDownSheet } from './SafelyDownSheet';

/** A current plan's contact, destination and due-back time, with the ways to reach the contact. */
export function SafetyCard({ plan, context }: { plan: Plan; context: PlanContext }) {
  const units = useUnits();
  const rowStyle = useIsLargeText() ? styles.column : styles.row;
  const [openSheet, setOpenSheet] = useState<'runningLate' | 'safelyDown' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isOverdue = isPlanOverdue(plan, context);

  return (
    <Card>
      <View style={rowStyle}>
        <View style={styles.summary}>
          <AppText variant="bodyBold">
            {hasContact(plan) ? `You told ${plan.contactName}` : 'Nobody told yet'}
          </AppText>
          <AppText variant="secondary">{plan.destination}</AppText>
          <AppText variant="secondary" color={isOverdue ? 'danger' : 'textSecondary'}>
            Due back{' '}
            <AppText variant="secondaryBold" color={isOverdue ? 'danger' : 'textPrimary'}>
              {formatTimeRelativeTo(plan.dueBackAtMs, context.nowMs, units)}
            </AppText>
            {` · ${formatTimeLeft(plan.dueBackAtMs, context.nowMs).replaceAll(' ', '\u00A0')}`}
          </AppText>
        </View>
        <ContactButton plan={plan} />
      </View>
      <View style={rowStyle}>
        <Button
          label="Running late"
          variant="outline"
          isCompact
          style={styles.action}
          onPress={() => setOpenSheet('runningLate')}
        />
        <Button
          label="Safely down"
          variant="outline"
          isCompact
          style={styles.action}
          onPress={() => setOpenSheet('safelyDown')}
        />
      </View>
      <AppText variant="secondary">Fellmark alerts nobody if you’re late.</AppText>
      {openSheet === 'runningLate' && <RunningLateSheet plan={plan} onClose={closeSheet} />}
      {openSheet === 'safelyDown' && <SafelyDownSheet plan={plan} onClose={closeSheet} />}
    </Card>
  );
}

function ContactButton({ plan }: { plan: Plan }) {
  const navigation = useRootNavigation();
  const { callNumber } = usePhone();
  return hasContact(plan) ? (
    <Button
      label="Call"
      accessibilityLabel={`Call ${plan.contactName}`}
      variant="accent"
      icon="call"
      isCompact
      onPress={() => callNumber(plan.contactPhone)}
    />
  ) : (
    <Button
      label="Add"
      accessibilityLabel="Add a contact"
      variant="accent"
      icon="person-add"
      isCompact
      onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { gap: 8 },
  summary: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1 },
});
