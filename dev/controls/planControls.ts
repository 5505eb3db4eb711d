import { showToast } from '../../src/components/ui';
import type { DevContext, DevControl } from '../menu/devControl';
import { SAMPLE_PLAN_BUILDERS } from '../samples/samplePlans';

export function createPlanControls({ platform, services: { plans } }: DevContext): DevControl[] {
  const { clock, lifecycle, notifications, push } = platform;

  function skipToNextReminder(): void {
    const dueTimesMs = [...notifications.scheduled.values()].map(({ dueAtMs }) => dueAtMs);
    if (dueTimesMs.length === 0) showToast({ tone: 'info', message: 'No reminder is scheduled.' });
    else clock.setNowMs(Math.min(...dueTimesMs));
  }

  function setReminderCondition(access: 'working' | 'undetermined' | 'denied' | 'inexact' | 'failing'): void {
    push.permission = access === 'undetermined' || access === 'denied' ? access : 'granted';
    notifications.areExactAlarmsAllowed = access !== 'inexact';
    notifications.isSchedulingFailing = access === 'failing';
    // As on a phone, the app reads the access again on returning from the system's settings.
    lifecycle.setState('active');
  }

  const sampleActions = Object.entries(SAMPLE_PLAN_BUILDERS).map(
    ([label, buildPlans]) =>
      [label, () => Promise.all(buildPlans(clock.getNowMs()).map(plans.addPlan))] as const,
  );
  const deleteAllPlans = async () =>
    Promise.all((await plans.listPlans()).map(({ id }) => plans.deletePlan(id)));

  return [
    { label: 'Sample plans', actions: { ...Object.fromEntries(sampleActions), Clear: deleteAllPlans } },
    {
      label: 'Reminders',
      actions: {
        'Skip to the next': skipToNextReminder,
        Working: () => setReminderCondition('working'),
        'Not asked': () => setReminderCondition('undetermined'),
        Blocked: () => setReminderCondition('denied'),
        'No exact alarms': () => setReminderCondition('inexact'),
        Failing: () => setReminderCondition('failing'),
      },
    },
  ];
}
