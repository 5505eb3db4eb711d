import { hasContact, type Plan } from '../../../domain/plans/plan';
import { buildSafelyDownMessage } from '../../../domain/plans/planMessages';
import { usePhone } from '../../../hooks/usePhone';
import { useServices } from '../../../hooks/useServices';
import { Button, showToast } from '../../ui';

type Props = { plan: Plan; onConfirm: (shouldText: boolean) => void };

export function SafelyDownButtons({ plan, onConfirm }: Props) {
  if (!hasContact(plan)) return <Button label="I’m down" icon="checkmark" onPress={() => onConfirm(false)} />;
  return (
    <>
      <Button
        label={`I’m down, text ${plan.contactName}`}
        icon="chatbubble-outline"
        onPress={() => onConfirm(true)}
      />
      <Button label="I’m down, no text needed" variant="outline" onPress={() => onConfirm(false)} />
    </>
  );
}

/** Returns a function that closes `plan` and, if `shouldText`, drafts the text even when closing fails. */
export function useConfirmSafelyDown(plan: Plan): (shouldText: boolean) => Promise<void> {
  const { setOutcome } = useServices().plans;
  const { draftText } = usePhone();
  const showFailure = () =>
    showToast({ tone: 'error', message: 'The plan couldn’t be changed. Free some space and try again.' });
  const undoAction = { label: 'Undo', onPress: () => setOutcome(plan.id, null).catch(showFailure) };

  return async (shouldText) => {
    const isSaved = await setOutcome(plan.id, 'safelyDown').then(
      () => true,
      () => false,
    );
    if (isSaved) showToast({ message: 'Welcome back. Plan closed.', action: undoAction });
    if (shouldText) await draftText(plan.contactPhone, buildSafelyDownMessage(plan));
    // The composer covers toasts, so a failure is shown after it has closed.
    if (!isSaved) showFailure();
  };
}
