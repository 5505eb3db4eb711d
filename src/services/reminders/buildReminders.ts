import type { Plan } from '../../domain/plans/plan';
import type { LocalNotification } from '../../platform/notifications';

export const DUE_BACK_ID_PREFIX = 'dueBack/';
export const DRINK_REMINDER_ID = 'drink';

/** The text names no person or place, because it shows on the lock screen and in front of the PIN gate. */
export function buildDueBackReminder(plan: Plan): LocalNotification {
  return {
    id: DUE_BACK_ID_PREFIX + plan.id,
    channel: 'dueBack',
    title: 'You’re due back now',
    body: 'Tell your contact that you’re safely down, or that you’re running late.',
    trigger: { type: 'date', timestampMs: plan.dueBackAtMs },
  };
}

export function buildDrinkReminder(intervalMin: number): LocalNotification {
  return {
    id: DRINK_REMINDER_ID,
    channel: 'drink',
    title: 'Time for a drink',
    body: 'A few mouthfuls now, before you feel thirsty.',
    trigger: { type: 'interval', intervalS: intervalMin * 60 },
  };
}
