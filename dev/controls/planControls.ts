import { showToast } from '../../src/components/ui';
import type { DevContext, DevControl } from '../menu/devControl';
import { SAMPLE_PLAN_BUILDERS } from '../samples/samplePlans';

const DELIVERY_POLL_INTERVAL_MS = 500;

/** Shows each local notification as a toast when it fires, and returns the rows for plans and reminders. */
export function createPlanControls({ platform, services: { plans } }: DevContext): DevControl[] {
  const { clock, lifecycle, notifications, push } = platform;

  function showDueNotifications(): void {
    notifications.deliverDueNotifications();
    for (const { id, title, body } of notifications.delivered.splice(0)) {
      const action = { label: 'Open', onPress: () => notifications.tapNotification(id) };
      showToast({ tone: 'info', message: `${title}\n${body}`, action });
    }
  }

  function skipToNextReminder(): void {
    const dueTimesMs = [...notifications.scheduled.values()].map(({ dueAtMs }) => dueAtMs);
    if (dueTimesMs.length === 0) showToast({ tone: 'info', message: 'No reminder is scheduled.' });
    else clock.setNowMs(Math.min(...dueTimesMs));
  }

  function setAccess(access: 'working' | 'undetermined' | 'denied' | 'inexact' | 'failing'): void {
    push.permission = access === 'undetermined' || access === 'denied' ? access : 'granted';
    notifications.areExactAlarmsAllowed = access !== 'inexact';
    notifications.isSchedulingFailing = access === 'failing';
    // As on a phone, the app notices when it returns from the system's settings.
    lifecycle.setState('active');
  }

  const sampleActions = Object.entries(SAMPLE_PLAN_BUILDERS).map(
    ([label, buildPlans]) =>
      [label, () => Promise.all(buildPlans(clock.getNowMs()).map(plans.addPlan))] as const,
  );
  const deleteAllPlans = async () =>
    Promise.all((await plans.listPlans()).map(({ id }) => plans.deletePlan(id)));

  push.permission = 'granted';
  setInterval(showDueNotifications, DELIVERY_POLL_INTERVAL_MS);

  return [
    { label: 'Sample plans', actions: { ...Object.fromEntries(sampleActions), Clear: deleteAllPlans } },
    {
      label: 'Reminders',
      actions: {
        'Skip to the next': skipToNextReminder,
        Working: () => setAccess('working'),
        'Not asked': () => setAccess('undetermined'),
        Blocked: () => setAccess('denied'),
        'No exact alarms': () => setAccess('inexact'),
        Failing: () => setAccess('failing'),
      },
    },
  ];
}
