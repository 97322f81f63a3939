// Replaces expo-notifications, whose native modules jest-expo does not mock on Android.
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

function createAsyncMock() {
  return jest.fn(async () => null);
}

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const clearLastNotificationResponse = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const setNotificationHandler = jest.fn();

export const cancelAllScheduledNotificationsAsync = createAsyncMock();
export const dismissAllNotificationsAsync = createAsyncMock();
export const dismissNotificationAsync = createAsyncMock();
export const getNotificationChannelAsync = createAsyncMock();
export const getPermissionsAsync = createAsyncMock();
export const registerTaskAsync = createAsyncMock();
export const requestPermissionsAsync = createAsyncMock();
export const scheduleNotificationAsync = createAsyncMock();
export const setNotificationCategoryAsync = createAsyncMock();
export const setNotificationChannelAsync = createAsyncMock();
