import { useEffect, useState } from 'react';
import { REMINDER_PROBLEM_TEXT } from '../../components/shared/plans/ReminderNotice';
import { showToast } from '../../components/ui';
import type { PlanDetails } from '../../domain/plans/plan';
import type { PlanDraft } from '../../domain/plans/planDraft';
import { buildPlanMessage } from '../../domain/plans/planMessages';
import { usePhone } from '../../hooks/usePhone';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useUnits } from '../../hooks/useUnits';

const FAILURE_MESSAGES = {
  planFailed: 'The plan couldn’t be saved. Free some space and try again.',
  routeFailed: 'The plan was saved, but not its route. Free some space and save again.',
};

/** Saves validated details and `editedRoute`, requests notification permission, and closes the editor. */
export function useSavePlan(planId: string, editedRoute: PlanDraft['route']) {
  const navigation = useRootNavigation();
  const { plans, reminders, routes } = useServices();
  const units = useUnits();
  const { draftText } = usePhone();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'saved'>('idle');

  // Navigates in an effect, after the render that disables UnsavedChangesGuard.
  useEffect(() => {
    if (saveStatus === 'saved') navigation.goBack();
  }, [navigation, saveStatus]);

  function showSavedToast(): void {
    const { problem } = reminders.store.getState();
    if (problem === null) return showToast({ message: 'Plan saved, with a due-back reminder.' });

    const { message, actionLabel } = REMINDER_PROBLEM_TEXT[problem];
    const action = { label: actionLabel, onPress: reminders.resolveProblem };
    showToast({ tone: 'info', message: `Plan saved. ${message}`, action });
  }

  async function storePlanAndRoute(details: PlanDetails) {
    const result = await plans.savePlan(planId, details).catch(() => 'planFailed' as const);
    if (result !== 'saved' || editedRoute === undefined) return result;
    return routes.saveRoute(planId, editedRoute).then(
      () => result,
      () => 'routeFailed' as const,
    );
  }

  async function savePlan(details: PlanDetails, shouldDraftText: boolean): Promise<void> {
    setSaveStatus('saving');
    const result = await storePlanAndRoute(details);
    if (result !== 'saved') {
      setSaveStatus('idle');
      if (result === 'limitReached') navigation.navigate('Paywall');
      else showToast({ tone: 'error', message: FAILURE_MESSAGES[result] });
      return;
    }

    await reminders.requestPermission();
    setSaveStatus('saved');
    showSavedToast();
    if (shouldDraftText) await draftText(details.contactPhone, buildPlanMessage(details, units));
  }

  return { saveStatus, savePlan };
}
