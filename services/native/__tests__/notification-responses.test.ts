import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { getReminderTapsModule } from '@/modules/reminder-taps';
import { isCommit } from '@/test/fakes/sql-faults';
import {
  createTestServices,
  launchServices,
  readDrinks,
  readEntries,
  START_TIME,
} from '@/test/support/services';

import { createNotificationScheduler } from '../notification-scheduler';

jest.mock('expo-notifications', () => jest.requireActual('@/test/support/mock-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/modules/reminder-taps');

const DELIVERED_AT_MS = Date.parse('2027-01-08T15:00:00.482+09:00');

/** Android serializes the delivery time in milliseconds, iOS in fractional seconds. */
function createResponse({ actionIdentifier = 'logDrink', deliveredAtMs = DELIVERED_AT_MS } = {}) {
  const isAndroid = Platform.OS === 'android';
  return {
    actionIdentifier,
    notification: {
      date: isAndroid ? deliveredAtMs : deliveredAtMs / 1000,
      request: {
        identifier: 'reminder1500',
        content: { title: 'Mogeum', categoryIdentifier: 'reminder' },
        trigger: isAndroid
          ? { type: 'daily', hour: 15, minute: 0, channelId: 'reminders' }
          : { type: 'calendar', repeats: true, dateComponents: { hour: 15, minute: 0 } },
      },
    },
  };
}

let services;

beforeEach(async () => {
  jest.clearAllMocks();
  getReminderTapsModule.mockReturnValue(null);
  services = await createTestServices();
});

function deliverToListener(response) {
  return Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function launchRuntime() {
  launchServices({ ...services, scheduler: createNotificationScheduler() });
  return flushPromises();
}

test('the action records one entry and dismisses its notification', async () => {
  await launchRuntime();
  await deliverToListener(createResponse());

  expect(await readDrinks(services)).toEqual([[250, START_TIME]]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder1500');
});

test('a body tap records nothing', async () => {
  await launchRuntime();
  await deliverToListener(
    createResponse({ actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER }),
  );
  expect(await readEntries(services)).toEqual([]);
});

test('a response from before the listener existed is recorded, then cleared', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse());
  await launchRuntime();

  expect(await readEntries(services)).toHaveLength(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the same reminder tomorrow adds a new entry', async () => {
  await launchRuntime();
  await deliverToListener(createResponse());
  await deliverToListener(createResponse({ deliveredAtMs: DELIVERED_AT_MS + 86_400_000 }));
  expect(await readEntries(services)).toHaveLength(2);
});

test('a failed write shows a notification and leaves the reminder for another tap', async () => {
  await launchRuntime();
  services.sqlFaults.shouldFail = isCommit;
  await deliverToListener(createResponse());

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.body).toBe(
    "Couldn't save, try again",
  );
  expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  const runTask = (data) => defineTask.mock.lastCall[1]({ data, error: null });

  test('the task that is registered is the one defined', async () => {
    await launchRuntime();
    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
  });

  test('the task resolves only after the entry has committed', async () => {
    await launchRuntime();
    await runTask(createResponse());
    expect(await services.rawConnection.selectRows('SELECT source FROM entries')).toEqual([
      { source: 'notification' },
    ]);
  });

  test('the task and the listener together record one entry', async () => {
    await launchRuntime();
    await Promise.all([runTask(createResponse()), deliverToListener(createResponse())]);
    expect(await readEntries(services)).toHaveLength(1);
  });
}

if (Platform.OS === 'ios') {
  test('no background task is registered', async () => {
    await launchRuntime();
    expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
  });

  describe('a tap stored by the native module', () => {
    const TAP_TIME = '2027-01-07T22:10:00-08:00';
    const TAP = {
      id: 'tap-1',
      requestIdentifier: 'reminder1500',
      actionIdentifier: 'logDrink',
      deliveredAtSeconds: DELIVERED_AT_MS / 1000,
      tappedAtSeconds: Date.parse(TAP_TIME) / 1000 + 0.25,
      utcOffsetSeconds: -8 * 3600,
    };
    let tapsById;

    beforeEach(() => {
      tapsById = new Map([[TAP.id, TAP]]);
      getReminderTapsModule.mockReturnValue({
        getPendingTapsAsync: async () => [...tapsById.values()],
        removePendingTapAsync: async (id) => tapsById.delete(id),
      });
    });

    test('is recorded once, at its own time and offset, although the response repeats it', async () => {
      Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse());
      await launchRuntime();
      await deliverToListener(createResponse());
      expect(await readDrinks(services)).toEqual([[250, TAP_TIME]]);
    });

    test('is kept through a failed write, and removed after the retry on foreground', async () => {
      services.sqlFaults.shouldFail = isCommit;
      await launchRuntime();
      expect(tapsById.size).toBe(1);

      services.sqlFaults.shouldFail = () => false;
      AppState.addEventListener.mock.lastCall[1]('active');
      await flushPromises();
      expect(await readDrinks(services)).toEqual([[250, TAP_TIME]]);
      expect(tapsById.size).toBe(0);
    });
  });
}
