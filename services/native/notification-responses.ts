// A tap on the log action reaches JavaScript by up to four routes: the response listener, the
// last response at launch, Android's headless task, and the taps that the iOS module stored.
// All routes derive the same key, by which the handler ignores repeats.
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { getReminderTapsModule, type PendingTap } from '@/modules/reminder-taps';
import { createSerialQueue } from '@/utils/serial-queue';
import { createTimestamp } from '@/utils/timestamp';

import { logFailure } from '../log-failure';
import type { ReminderActionHandler } from '../reminder-scheduler';
import { nativeDevice } from './native-device';

export const LOG_ACTION_ID = 'logDrink';
const RESPONSE_TASK_NAME = 'reminderResponse';

/** An epoch time above this is in milliseconds: as seconds it would be past the year 5000. */
const MILLISECONDS_THRESHOLD = 1e11;

/** `deliveredAt` is milliseconds on Android and fractional seconds on iOS. */
function createActionKey(requestIdentifier: string, deliveredAt: number): string {
  const seconds = deliveredAt > MILLISECONDS_THRESHOLD ? deliveredAt / 1000 : deliveredAt;
  return `${requestIdentifier}/${LOG_ACTION_ID}/${Math.floor(seconds)}`;
}

function getTapKey(tap: PendingTap): string {
  return createActionKey(tap.requestIdentifier, tap.deliveredAtSeconds);
}

/** Returns the keys of all stored taps. A tap is removed only after its entry has committed. */
async function importPendingTaps(handler: ReminderActionHandler): Promise<string[]> {
  const tapsModule = getReminderTapsModule();
  if (!tapsModule) return [];
  const taps = await tapsModule.getPendingTapsAsync();
  taps.sort((first, second) => first.tappedAtSeconds - second.tappedAtSeconds);

  for (const tap of taps) {
    const persistedTapTime = createTimestamp(tap.tappedAtSeconds * 1000, tap.utcOffsetSeconds / 60);
    try {
      if (tap.actionIdentifier === LOG_ACTION_ID) {
        await handler({ key: getTapKey(tap), persistedTapTime });
      }
      await tapsModule.removePendingTapAsync(tap.id);
    } catch (error) {
      logFailure(error);
    }
  }
  return taps.map(getTapKey);
}

async function processResponse(
  handler: ReminderActionHandler,
  response: Notifications.NotificationResponse | null,
): Promise<void> {
  // Stored taps come first: they have the tap time, which a response lacks.
  const persistedKeys = await importPendingTaps(handler).catch(logFailure);
  if (response?.actionIdentifier !== LOG_ACTION_ID) return;

  const { request, date } = response.notification;
  const key = createActionKey(request.identifier, date);
  if (persistedKeys?.includes(key)) return;
  await handler({ key });
  await Notifications.dismissNotificationAsync(request.identifier);
}

export function subscribeToLogAction(handler: ReminderActionHandler): void {
  const enqueueTask = createSerialQueue();
  const enqueueResponse = (response: Notifications.NotificationResponse | null): Promise<void> =>
    enqueueTask(() => processResponse(handler, response)).catch(logFailure);

  if (Platform.OS === 'android') {
    // Android destroys the headless runtime after the task resolves, so the write is awaited.
    defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
      if ('actionIdentifier' in data) await enqueueResponse(data);
    });
    Notifications.registerTaskAsync(RESPONSE_TASK_NAME).catch(logFailure);
  } else {
    nativeDevice.subscribeToForeground(() => enqueueResponse(null));
  }

  Notifications.addNotificationResponseReceivedListener(enqueueResponse);
  void enqueueResponse(Notifications.getLastNotificationResponse());
  Notifications.clearLastNotificationResponse();
}
