import type { ReminderPermission, ReminderScheduler } from '@/services/reminder-scheduler';
import { createFakeReminderScheduler } from '@/test/fakes/fake-reminder-scheduler';

import type { DevCommands } from '../commands';
import { showSystemDialog } from './system-dialog';

const PERMISSIONS: ReminderPermission[] = ['undetermined', 'granted', 'denied', 'channelBlocked'];
const STORAGE_KEY = 'notificationPermission';

/** Returns the fake scheduler with visible prompts, and a permission that survives a reload. */
export function createBrowserReminders(): { scheduler: ReminderScheduler; commands: DevCommands } {
  const scheduler = createFakeReminderScheduler();

  function setPermission(permission: ReminderPermission): void {
    scheduler.permission = permission;
    localStorage.setItem(STORAGE_KEY, permission);
    // On a phone, the app returns to the foreground after the permission changes.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  async function deliverReminder(): Promise<void> {
    const { scheduledTexts: texts, scheduledTimes } = scheduler;
    if (!texts || scheduledTimes.length === 0) throw new Error('No reminder is scheduled');
    const choice = await showSystemDialog(texts.title, texts.body, [
      texts.actionTitle,
      'Open',
      'Dismiss',
    ]);
    if (choice === texts.actionTitle) await scheduler.tapAction({ key: crypto.randomUUID() });
    if (choice === 'Open') scheduler.tapBody();
  }

  function showSchedule(): void {
    void showSystemDialog('Scheduled', scheduler.scheduledTimes.join(', ') || 'Nothing', ['OK']);
  }

  function setSchedulingFailing(isFailing: boolean): void {
    scheduler.isSchedulingFailing = isFailing;
  }

  const storedPermission = localStorage.getItem(STORAGE_KEY);
  scheduler.permission = PERMISSIONS.find((name) => name === storedPermission) ?? 'undetermined';
  scheduler.showMessage = async (title, body) => void showSystemDialog(title, body, ['OK']);
  scheduler.answerPrompt = async () => {
    const message = 'Mogeum would like to send you notifications.';
    const choice = await showSystemDialog('Allow notifications?', message, ['Allow', 'Deny']);
    setPermission(choice === 'Allow' ? 'granted' : 'denied');
    return scheduler.permission;
  };

  const commands = {
    Permission: Object.fromEntries(PERMISSIONS.map((name) => [name, () => setPermission(name)])),
    Reminder: {
      Deliver: deliverReminder,
      'Show schedule': showSchedule,
      'Fail scheduling': () => setSchedulingFailing(true),
      'Allow scheduling': () => setSchedulingFailing(false),
    },
  };
  return { scheduler, commands };
}
