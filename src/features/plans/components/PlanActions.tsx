import { useState } from 'react';
import { ConfirmSheet, IconBadge, ListGroup, ListRow, Section, showToast } from '../../../components/ui';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';

type Props = { plan: Plan; isOpen: boolean; onEdit: () => void };

export function PlanActions({ plan, isOpen, onEdit }: Props) {
  const navigation = useRootNavigation();
  const { plans } = useServices();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasWalk = plan.walkId !== null;
  const contactNote =
    isOpen && hasContact(plan) ? ` If ${plan.contactName} has the plan, let them know.` : '';

  /** Navigates back before `update` resolves, so that the screen never renders its deleted state. */
  function closeScreenAndReport(update: Promise<void>, outcome: 'cancelled' | 'deleted') {
    navigation.goBack();
    update.then(
      () => showToast({ message: `Plan ${outcome}` }),
      () => showToast({ tone: 'error', message: `That plan couldn’t be ${outcome}. Try again.` }),
    );
  }

  return (
    <Section title="Change of plan">
      <ListGroup>
        {!hasWalk && isOpen && (
          <ListRow
            title="Cancel plan"
            leading={<IconBadge icon="close" tone="warning" />}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        {!hasWalk && !isOpen && (
          <ListRow title="Reschedule" leading={<IconBadge icon="calendar-outline" />} onPress={onEdit} />
        )}
        <ListRow
          title="Delete plan"
          leading={<IconBadge icon="trash-outline" tone="danger" />}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'cancel' && (
        <ConfirmSheet
          title="Cancel this plan?"
          message={`Its reminder stops, and you can reschedule it later.${contactNote}`}
          confirmLabel="Cancel plan"
          cancelLabel="Keep plan"
          onConfirm={() => closeScreenAndReport(plans.setOutcome(plan.id, 'cancelled'), 'cancelled')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this plan?"
          message={`It will be removed from this phone. This can’t be undone.${contactNote}`}
          confirmLabel="Delete plan"
          cancelLabel="Keep plan"
          isDestructive
          onConfirm={() => closeScreenAndReport(plans.deletePlan(plan.id), 'deleted')}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
