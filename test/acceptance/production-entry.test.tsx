import { render } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppRegistry, AppState } from 'react-native';

import { openSqliteConnection } from '@/services/native/sqlite-connection';
import { openMemoryConnection } from '@/test/fakes/memory-connection';
import {
  finishDefaultSetup,
  listEntryLabels,
  pressControl,
  waitUntilIdle,
} from '@/test/support/app';
import { START_TIME } from '@/test/support/services';

jest.mock('@/services/native/sqlite-connection', () => ({ openSqliteConnection: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Asia/Seoul', uses24hourClock: true, firstWeekday: 1 }],
}));
jest.mock('expo-notifications', () => jest.requireActual('@/test/support/mock-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-tracking-transparency', () => ({}));

test('the production entry records an action without a screen, on the connection that screens use', async () => {
  openSqliteConnection.mockResolvedValueOnce(await openMemoryConnection());
  jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: ['queueMicrotask', 'nextTick'] });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  AppState.currentState = 'active';
  jest.requireActual('@/index');

  await Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    actionIdentifier: 'logDrink',
    notification: { date: Date.now(), request: { identifier: 'reminder1500' } },
  });
  const App = registerComponent.mock.lastCall[1]();
  render(<App />);
  await waitUntilIdle();
  await finishDefaultSetup();
  await pressControl('No thanks');
  await pressControl('Log 500 ml');

  expect(listEntryLabels()).toEqual(['500 ml, 15:41', '250 ml, 15:41, from a reminder']);
});
