// The texts that the walker sends. One may be read days later, so none says "today" or "tomorrow".
import { millisecondsInHour } from 'date-fns/constants';
import { formatDate, formatTime, formatTimeRelativeTo, type Units } from '../format';
import { getEmergencyNumber } from '../position/emergencyNumber';
import { formatPositionForSms } from '../position/emergencyText';
import type { Position } from '../position/position';
import { formatCoordinate } from '../position/positionText';
import type { PlanDetails } from './plan';

/** How long after the due-back time the contact is asked to wait before raising the alarm. */
const ALARM_DELAY_MS = millisecondsInHour;

function buildAlarmAdvice(plan: PlanDetails, referenceMs: number, units: Units): string {
  const alarmTime = formatTimeRelativeTo(plan.dueBackAtMs + ALARM_DELAY_MS, referenceMs, units);
  const emergencyNumber = getEmergencyNumber(plan.destinationCoordinate);
  const service = emergencyNumber === '999' ? 'Police, then Mountain Rescue' : 'mountain rescue';
  return `If you haven't heard from me by ${alarmTime} and can't reach me, call ${emergencyNumber}, ask for ${service}, and read them this text.`;
}

export function buildPlanMessage(plan: PlanDetails, units: Units): string {
  const { destination, destinationCoordinate, startAtMs, dueBackAtMs, difficulty } = plan;
  const position = destinationCoordinate ? ` (${formatCoordinate(destinationCoordinate)})` : '';
  return [
    `My walk plan: ${destination}${position}. Difficulty: ${difficulty}.`,
    `Starting ${formatDate(startAtMs, 'short')} at ${formatTime(startAtMs, units)}, due back ${formatTimeRelativeTo(dueBackAtMs, startAtMs, units)}.`,
    buildAlarmAdvice(plan, startAtMs, units),
  ].join('\n');
}

/** `plan` carries the new due-back time. */
export function buildLateMessage(
  plan: PlanDetails,
  position: Position | null,
  nowMs: number,
  units: Units,
): string {
  return [
    `I'm running late on ${plan.destination}. Now due back ${formatTimeRelativeTo(plan.dueBackAtMs, nowMs, units)}.`,
    position
      ? `My position at ${formatTimeRelativeTo(position.fix.timestampMs, nowMs, units)}: ${formatPositionForSms(position, units)}.`
      : 'I have no GPS position.',
    buildAlarmAdvice(plan, nowMs, units),
  ].join('\n');
}

export function buildSafelyDownMessage(plan: PlanDetails): string {
  return `I'm safely down from ${plan.destination}. No need to raise the alarm.`;
}
