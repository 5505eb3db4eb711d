import { hasContact, type Plan } from '../../../domain/plans/plan';
import { Button, Sheet, useSheet } from '../../ui';
import { SafelyDownButtons } from './SafelyDownButtons';
import { useConfirmSafelyDown } from './useConfirmSafelyDown';

export function SafelyDownSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const sheet = useSheet(onClose);
  const confirmSafelyDown = useConfirmSafelyDown(plan);
  const contactNote = hasContact(plan)
    ? ` Tell ${plan.contactName}, so that they don’t raise the alarm.`
    : '';

  async function closeSheetAndConfirm(shouldDraftText: boolean) {
    if (await sheet.close()) await confirmSafelyDown(shouldDraftText);
  }

  return (
    <Sheet
      controller={sheet}
      title="Safely down?"
      message={`This closes the plan and its reminder.${contactNote}`}
    >
      <SafelyDownButtons plan={plan} onConfirm={closeSheetAndConfirm} />
      <Button label="Not yet" variant="link" onPress={sheet.close} />
    </Sheet>
  );
}
