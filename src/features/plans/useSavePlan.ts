import { useEffect, useState } from 'react';
import { REMINDER_PROBLEM_TEXT } from '../../components/shared/plans/ReminderNotice';
import { showToast } from '../../components/ui';
import type { PlanDetails } from '../../domain/plans/plan';
import { buildPlanMessage } from '../../domain/plans/planMessages';
import { usePhone } from '../../hooks/usePhone';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useUnits } from '../../hooks/useUnits';

/** Saves valid details, asks for the reminder's permission, and leaves the editor. */
export function useSavePlan(planId: string) {
  const navigation = useRootNavigation();
  const { plans, reminders } = useServices();
  const units = useUnits();
  const { draftText } = usePhone();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'saved'>('idle');

  // Leaving waits for a render, in which the editor stops guarding its changes.
  useEffect(() => {
    if (saveStatus === 'saved') navigation.goBack();
  }, [navigation, saveStatus]);

  function showSavedToast(): void {
    const { problem } = reminders.store.getState();
    if (problem === null)
      return showToast({ message: 'Plan saved, with a reminder for when you’re due back.' });

    const { message, actionLabel } = REMINDER_PROBLEM_TEXT[problem];
    const action = { label: actionLabel, onPress: reminders.resolveProblem };
    showToast({ tone: 'info', message: `Plan saved. ${message}`, action });
  }

  async function savePlan(details: PlanDetails, shouldText: boolean): Promise<void> {
    setSaveStatus('saving');
    const result = await plans.savePlan(planId, details).catch(() => 'failed' as const);
    if (result !== 'saved') {
      setSaveStatus('idle');
      if (result === 'limitReached') navigation.navigate('Paywall');
      else
        showToast({ tone: 'error', message: 'The plan couldn’t be saved. Free some space and try again.' });
      return;
    }

    await reminders.requestPermission();
    setSaveStatus('saved');
    showSavedToast();
    if (shouldText) await draftText(details.contactPhone, buildPlanMessage(details, units));
  }

  return { saveStatus, savePlan };
}
