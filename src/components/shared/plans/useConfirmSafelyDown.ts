import type { Plan } from '../../../domain/plans/plan';
import { buildSafelyDownMessage } from '../../../domain/plans/planMessages';
import { usePhone } from '../../../hooks/usePhone';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../ui';

/** Returns a function that closes `plan` and, if `shouldDraftText`, drafts the text even when closing fails. */
export function useConfirmSafelyDown(plan: Plan): (shouldDraftText: boolean) => Promise<void> {
  const { setOutcome } = useServices().plans;
  const { draftText } = usePhone();
  const showFailure = () =>
    showToast({ tone: 'error', message: 'The plan couldn’t be changed. Free some space and try again.' });
  const undoAction = { label: 'Undo', onPress: () => setOutcome(plan.id, null).catch(showFailure) };

  return async (shouldDraftText) => {
    const isSaved = await setOutcome(plan.id, 'safelyDown').then(
      () => true,
      () => false,
    );
    if (isSaved) showToast({ message: 'Welcome back. Plan closed.', action: undoAction });
    if (shouldDraftText) await draftText(plan.contactPhone, buildSafelyDownMessage(plan));
    // The composer covers toasts, so a failure is shown after it has closed.
    if (!isSaved) showFailure();
  };
}
