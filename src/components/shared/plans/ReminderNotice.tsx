import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import type { ReminderProblem } from '../../../store/reminderStore';
import { Notice } from '../../ui';

export const REMINDER_PROBLEM_TEXT: Record<ReminderProblem, { message: string; actionLabel: string }> = {
  noPermission: { message: 'Notifications are blocked, so Fellmark can’t remind you.', actionLabel: 'Allow' },
  inexactAlarms: {
    message: 'Reminders may be an hour late until you allow “Alarms & reminders”.',
    actionLabel: 'Allow',
  },
  schedulingFailed: { message: 'Your reminder couldn’t be set.', actionLabel: 'Try again' },
};

/** Explains why a reminder may not be delivered. Render it wherever a screen mentions a reminder. */
export function ReminderNotice() {
  const { store, resolveProblem } = useServices().reminders;
  const problem = useStore(store, (state) => state.problem);
  if (problem === null) return null;

  const { message, actionLabel } = REMINDER_PROBLEM_TEXT[problem];
  return (
    <Notice
      icon="notifications-off"
      message={message}
      action={{ label: actionLabel, onPress: resolveProblem }}
    />
  );
}
