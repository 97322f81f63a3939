import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { TimeOfDay } from '@/types/model';

import type { ReminderPermission, ReminderScheduler, ReminderTexts } from '../reminder-scheduler';
import { LOG_ACTION_ID, subscribeToLogAction } from './notification-responses';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const MESSAGE_ID = 'message';

async function configureChannel(texts: ReminderTexts): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: texts.channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`, because on Android `granted` can be true while notifications are disabled. */
async function resolvePermission({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<ReminderPermission> {
  return status === 'granted' && (await isChannelBlocked()) ? 'channelBlocked' : status;
}

async function scheduleDaily(times: TimeOfDay[], texts: ReminderTexts): Promise<void> {
  await configureChannel(texts);
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: LOG_ACTION_ID,
      buttonTitle: texts.actionTitle,
      options: { opensAppToForeground: false },
    },
  ]);
  for (const time of times) {
    await Notifications.scheduleNotificationAsync({
      identifier: `reminder${time.replace(':', '')}`,
      content: {
        title: texts.title,
        body: texts.body,
        categoryIdentifier: CATEGORY_ID,
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNotificationScheduler(): ReminderScheduler {
  // Without a handler, notifications that arrive in the foreground are dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),

    requestPermission: async (texts) => {
      // Android 13 shows the prompt only after a channel exists.
      await configureChannel(texts);
      const request = { ios: { allowAlert: true, allowSound: true } };
      return resolvePermission(await Notifications.requestPermissionsAsync(request));
    },

    scheduleDaily,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    dismissDisplayed: Notifications.dismissAllNotificationsAsync,
    onAction: subscribeToLogAction,

    onOpen: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) listener();
      });
      return () => subscription.remove();
    },

    showMessage: async (title, body) => {
      await Notifications.scheduleNotificationAsync({
        identifier: MESSAGE_ID,
        content: { title, body },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
