import type { LocalTimestamp, TimeOfDay } from '@/types/model';
import type { Unsubscribe } from '@/utils/observable';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'channelBlocked';

/** The system stores these texts, so they must be set again after a language change. */
export type ReminderTexts = {
  channelName: string;
  title: string;
  body: string;
  actionTitle: string;
};

/** One tap on "Log 250 ml". The same tap can be reported more than once. */
export type ReminderAction = {
  /** Identifies the delivered notification. */
  key: string;
  /** Set for a tap stored on disk, which is reported until its handler resolves. */
  persistedTapTime?: LocalTimestamp;
};

/** Rejects if the entry was not committed. */
export type ReminderActionHandler = (action: ReminderAction) => Promise<void>;

export type ReminderScheduler = {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: (texts: ReminderTexts) => Promise<ReminderPermission>;
  scheduleDaily: (times: TimeOfDay[], texts: ReminderTexts) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Call once, while the entry module loads: Android drops events for an undefined task. */
  onAction: (handler: ReminderActionHandler) => void;
  /** Reports taps on the body of a notification. */
  onOpen: (listener: () => void) => Unsubscribe;
  dismissDisplayed: () => Promise<void>;
  showMessage: (title: string, body: string) => Promise<void>;
};
