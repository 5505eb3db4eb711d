import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeRelativeTo } from '../../../domain/format';
import { formatTimeLeft } from '../../../domain/plans/formatPlan';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { isPlanOverdue, type PlanContext } from '../../../domain/plans/planStatus';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePhone } from '../../../hooks/usePhone';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { AppText, Button, Card, Divider } from '../../ui';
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
    <Card style={styles.card}>
      <View style={[rowStyle, styles.contact]}>
        <View style={styles.summary}>
          <AppText variant="bodyBold">
            {hasContact(plan) ? `You told ${plan.contactName}` : 'Nobody told yet'}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {plan.destination}
          </AppText>
          <AppText variant="secondary" color={isOverdue ? 'danger' : 'textSecondary'}>
            Due back{' '}
            <AppText variant="secondaryBold" color={isOverdue ? 'danger' : 'textPrimary'}>
              {formatTimeRelativeTo(plan.dueBackAtMs, context.nowMs, units)}
            </AppText>
            {` · ${formatTimeLeft(plan.dueBackAtMs, context.nowMs).replaceAll(' ', '\u00A0')}`}
          </AppText>
          <AppText variant="caption">Fellmark alerts nobody for you.</AppText>
        </View>
        <ContactButton plan={plan} />
      </View>
      <Divider />
      <View style={rowStyle}>
        <Button
          label="Running late"
          variant="link"
          icon="time-outline"
          isCompact
          style={styles.action}
          onPress={() => setOpenSheet('runningLate')}
        />
        <Button
          label="Safely down"
          variant="link"
          icon="checkmark-circle-outline"
          isCompact
          style={styles.action}
          onPress={() => setOpenSheet('safelyDown')}
        />
      </View>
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
  // Compact, so that the emergency advice below it is visible without scrolling.
  card: { gap: 0, paddingTop: 12, paddingBottom: 0 },
  contact: { paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { gap: 8 },
  summary: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 0 },
});
