import { createStore } from 'zustand/vanilla';

/** Why reminders may not arrive on time. */
export type ReminderProblem = 'noPermission' | 'schedulingFailed' | 'inexactAlarms';

export function createReminderStore() {
  return createStore<{ problem: ReminderProblem | null }>(() => ({ problem: null }));
}
