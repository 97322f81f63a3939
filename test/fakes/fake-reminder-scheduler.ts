import type {
  ReminderAction,
  ReminderActionHandler,
  ReminderPermission,
  ReminderScheduler,
  ReminderTexts,
} from '@/services/reminder-scheduler';
import type { TimeOfDay } from '@/types/model';
import { createEmitter } from '@/utils/observable';

export type FakeReminderScheduler = ReminderScheduler & {
  /** Setting `denied` after `granted` simulates a revoked permission. */
  permission: ReminderPermission;
  answerPrompt: () => Promise<ReminderPermission>;
  promptCount: number;
  isSchedulingFailing: boolean;
  scheduledTimes: TimeOfDay[];
  scheduledTexts: ReminderTexts | null;
  isReminderDisplayed: boolean;
  messages: string[];
  /** Like the system, ignores a rejection from the handler. */
  tapAction: (action: ReminderAction) => Promise<void>;
  tapBody: () => void;
};

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const bodyTaps = createEmitter();
  let actionHandler: ReminderActionHandler | undefined;

  const fake: FakeReminderScheduler = {
    permission: 'undetermined',
    answerPrompt: async () => 'granted',
    promptCount: 0,
    isSchedulingFailing: false,
    scheduledTimes: [],
    scheduledTexts: null,
    isReminderDisplayed: false,
    messages: [],
    tapAction: async (action) => actionHandler?.(action).catch(() => undefined),
    tapBody: () => bodyTaps.emit(),

    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'undetermined') {
        fake.promptCount += 1;
        fake.permission = await fake.answerPrompt();
      }
      return fake.permission;
    },
    scheduleDaily: async (times, texts) => {
      if (fake.isSchedulingFailing) throw new Error('scheduleDaily failed: isSchedulingFailing');
      fake.scheduledTimes = [...fake.scheduledTimes, ...times];
      fake.scheduledTexts = texts;
    },
    cancelAll: async () => {
      fake.scheduledTimes = [];
    },
    onAction: (handler) => {
      actionHandler = handler;
    },
    onOpen: bodyTaps.subscribe,
    dismissDisplayed: async () => {
      fake.isReminderDisplayed = false;
    },
    showMessage: async (_title, body) => {
      fake.messages.push(body);
    },
  };
  return fake;
}
