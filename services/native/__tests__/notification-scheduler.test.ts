import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from '../notification-scheduler';

jest.mock('expo-notifications', () => jest.requireActual('@/test/support/mock-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const TEXTS = {
  channelName: 'Reminders',
  title: 'Mogeum',
  body: 'Time for a sip? Tap to log.',
  actionTitle: 'Log 250 ml',
};

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  scheduler = createNotificationScheduler();
});

test('each time is one daily trigger on the reminder channel', async () => {
  await scheduler.scheduleDaily(['09:00', '10:30'], TEXTS);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'reminder1030',
    content: { title: 'Mogeum', body: TEXTS.body, categoryIdentifier: 'reminder', sound: true },
    trigger: { type: 'daily', hour: 10, minute: 30, channelId: 'reminders' },
  });
});

test('the only action does not open the app', async () => {
  await scheduler.scheduleDaily(['09:00'], TEXTS);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
    { identifier: 'logDrink', buttonTitle: 'Log 250 ml', options: { opensAppToForeground: false } },
  ]);
});

test('status decides the permission where granted disagrees', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });
  expect(await scheduler.getPermission()).toBe('denied');
});

test('a reminder that arrives in the foreground is shown', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('only a body tap opens the app', () => {
  const onOpen = jest.fn();
  scheduler.onOpen(onOpen);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ actionIdentifier: 'logDrink' });
  listener({ actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' });
  expect(onOpen).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the channel exists before the prompt', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
    await scheduler.requestPermission(TEXTS);
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('a channel with importance NONE is blocked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
    expect(await scheduler.getPermission()).toBe('channelBlocked');
  });
}
