import { Mutex } from 'async-mutex';
import { isPlanOpen } from '../../domain/plans/planStatus';
import { subscribeToActivation } from '../../platform/appLifecycle';
import type { LocalNotification } from '../../platform/notifications';
import type { Platform } from '../../platform/platform';
import { createReminderStore, type ReminderProblem } from '../../store/reminderStore';
import type { EntitlementService } from '../entitlementService';
import type { PlanService } from '../plans/planService';
import type { RecordingService } from '../recording/recordingService';
import type { SettingsService } from '../settingsService';
import {
  buildDrinkReminder,
  buildDueBackReminder,
  DRINK_REMINDER_ID,
  DUE_BACK_ID_PREFIX,
} from './buildReminders';

type Dependencies = {
  platform: Platform;
  entitlement: EntitlementService;
  plans: PlanService;
  recording: RecordingService;
  settings: SettingsService;
};

/** iOS keeps 64 pending notifications. Later plans get theirs as earlier ones close. */
const MAX_DUE_BACK_REMINDER_COUNT = 60;

/** Derives the reminders from the plans, the walk and the settings, and makes the system's schedule match. */
export function createReminderService({ platform, entitlement, plans, recording, settings }: Dependencies) {
  const { clock, lifecycle, links, notifications, push } = platform;
  const store = createReminderStore();
  const mutex = new Mutex();
  /** The serialized triggers that this process has scheduled, by ID. Scheduling again restarts an interval. */
  const scheduledTriggers = new Map<string, string>();

  function listExpectedReminders(): LocalNotification[] {
    const context = plans.getContext();
    const openPlans = plans.store.getState().plans.filter((plan) => isPlanOpen(plan, context));
    const dueBackReminders = openPlans.slice(0, MAX_DUE_BACK_REMINDER_COUNT).map(buildDueBackReminder);

    const { drinkOn, drinkMin } = settings.store.getState().settings;
    const isRecording = recording.getCurrentWalk()?.status === 'recording';
    const hasDrinkReminder = drinkOn && isRecording && entitlement.store.getState().isSubscriber;
    return hasDrinkReminder ? [...dueBackReminders, buildDrinkReminder(drinkMin)] : dueBackReminders;
  }

  /** A failed read is not an empty state, so it cancels nothing. */
  function isSourceLoaded(id: string): boolean {
    if (id.startsWith(DUE_BACK_ID_PREFIX)) return plans.store.getState().status === 'ready';
    return id === DRINK_REMINDER_ID && recording.store.getState().status === 'ready';
  }

  async function cancelObsoleteReminders(expectedReminders: LocalNotification[]): Promise<void> {
    const knownIds = new Set([...(await notifications.listScheduledIds()), ...scheduledTriggers.keys()]);
    for (const id of knownIds) {
      if (!isSourceLoaded(id) || expectedReminders.some((reminder) => reminder.id === id)) continue;
      scheduledTriggers.delete(id);
      await notifications.cancelNotification(id);
    }
  }

  async function scheduleIfChanged(reminder: LocalNotification): Promise<void> {
    const { id, trigger } = reminder;
    const isPast = trigger.type === 'date' && trigger.timestampMs <= clock.getNowMs();
    if (isPast || scheduledTriggers.get(id) === JSON.stringify(trigger)) return;
    await notifications.scheduleNotification(reminder);
    scheduledTriggers.set(id, JSON.stringify(trigger));
  }

  async function readAccessProblem(): Promise<ReminderProblem | null> {
    if (!(await push.hasPermission())) return 'noPermission';
    return (await notifications.canScheduleExactAlarms()) ? null : 'inexactAlarms';
  }

  async function updateSchedule(): Promise<ReminderProblem | null> {
    const problem = await readAccessProblem();
    // A reminder keeps the kind of alarm that it was scheduled with, so a change of access replaces them all.
    if (problem !== store.getState().problem) scheduledTriggers.clear();

    const expectedReminders = problem === 'noPermission' ? [] : listExpectedReminders();
    await cancelObsoleteReminders(expectedReminders);
    for (const reminder of expectedReminders) await scheduleIfChanged(reminder);
    return problem;
  }

  function synchronizeReminders(): Promise<void> {
    return mutex.runExclusive(async () => {
      store.setState({ problem: await updateSchedule().catch(() => 'schedulingFailed' as const) });
    });
  }

  /** Shows the system prompt if it is still allowed, and resolves to whether permission is granted. */
  async function requestPermission(): Promise<boolean> {
    // A prompt that fails counts as a refusal, which leads the walker to the system settings.
    const isGranted = await push.requestPermission().catch(() => false);
    await synchronizeReminders();
    return isGranted;
  }

  return {
    store,
    requestPermission,

    /** Synchronizes now, and after every change that a reminder depends on. */
    startMonitoring(): Promise<void> {
      const requestSynchronization = () => void synchronizeReminders();
      plans.store.subscribe((state, previous) => {
        if (state.plans !== previous.plans) requestSynchronization();
      });
      recording.store.subscribe((state, previous) => {
        if (state.recording?.walk.status !== previous.recording?.walk.status) requestSynchronization();
      });
      entitlement.store.subscribe((state, previous) => {
        if (state.isSubscriber !== previous.isSubscriber) requestSynchronization();
      });
      settings.store.subscribe(requestSynchronization);
      subscribeToActivation(lifecycle, requestSynchronization);
      return synchronizeReminders();
    },

    /** Takes the next step for the current problem. Returning from the system's settings synchronizes again. */
    async resolveProblem(): Promise<void> {
      const { problem } = store.getState();
      if (problem === 'inexactAlarms') await notifications.openExactAlarmSettings();
      if (problem === 'noPermission' && !(await requestPermission())) await links.openAppSettings();
      await synchronizeReminders();
    },
  };
}
