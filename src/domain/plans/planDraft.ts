import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { getPhoneNumberError } from '../phone/getPhoneNumberError';
import type { PlannedRoute } from '../routes/plannedRoute';
import { hasContact, type Plan, type PlanDetails } from './plan';

/** Plan times are multiples of this. */
export const TIME_STEP_MIN = 5;

const DEFAULT_START_HOUR = 9;
const DEFAULT_DURATION_H = 6;

/** The editor's form. `route` is absent until the walker attaches one or, as null, removes it. */
export type PlanDraft = PlanDetails & { route?: PlannedRoute | null };

export type PlanErrors = Partial<Record<keyof PlanDetails, string>>;

/** Returns a blank plan that starts now or tomorrow morning, with the contact of the latest plan that has one. */
export function createDraft(nowMs: number, isForToday: boolean, storedPlans: Plan[]): PlanDetails {
  const start = isForToday
    ? roundToNearestMinutes(nowMs, { nearestTo: TIME_STEP_MIN, roundingMethod: 'floor' })
    : setHours(startOfDay(addDays(nowMs, 1)), DEFAULT_START_HOUR);
  const { contactName = '', contactPhone = '' } = storedPlans.findLast(hasContact) ?? {};
  return {
    destination: '',
    destinationCoordinate: null,
    startAtMs: start.getTime(),
    dueBackAtMs: addHours(start, DEFAULT_DURATION_H).getTime(),
    difficulty: 'moderate',
    contactName,
    contactPhone,
  };
}

/** Changes the start. Due back moves by as many calendar days, and keeps its local time. */
export function moveStart(draft: PlanDetails, startAtMs: number): PlanDetails {
  const dayCount = differenceInCalendarDays(startAtMs, draft.startAtMs);
  return { ...draft, startAtMs, dueBackAtMs: addDays(draft.dueBackAtMs, dayCount).getTime() };
}

export function trimDraft(draft: PlanDetails): PlanDetails {
  return {
    ...draft,
    destination: draft.destination.trim(),
    contactName: draft.contactName.trim(),
    contactPhone: draft.contactPhone.trim(),
  };
}

/** Returns user-facing errors for a trimmed draft. A past due-back time passes only if it is `storedDueBackAtMs`. */
export function validateDraft(draft: PlanDetails, nowMs: number, storedDueBackAtMs?: number): PlanErrors {
  const { destination, startAtMs, dueBackAtMs, contactName, contactPhone } = draft;
  const errors: PlanErrors = {};

  if (destination === '') errors.destination = 'Say where you’re going.';

  if (dueBackAtMs <= startAtMs) errors.dueBackAtMs = 'Due back must be after the start.';
  else if (dueBackAtMs <= nowMs && dueBackAtMs !== storedDueBackAtMs) {
    errors.dueBackAtMs = 'That due-back time has already passed.';
  }

  if (hasContact(draft)) {
    const phoneError = getPhoneNumberError(contactPhone);
    if (phoneError !== null) errors.contactPhone = phoneError;
    if (contactName === '') errors.contactName = 'Say whose number this is.';
  } else if (contactName !== '') {
    errors.contactPhone = 'Add their number, so that you can call from the hill.';
  }
  return errors;
}
