import { fireEvent, screen } from '@testing-library/react-native';

import { isCommit } from '@/test/fakes/sql-faults';
import {
  expectText,
  getButton,
  launchApp,
  listEntryLabels,
  pressControl,
  relaunchApp,
  simulateEvent,
  waitUntilIdle,
} from '@/test/support/app';
import { addDrink } from '@/test/support/services';

test('a failed preset tap says so and leaves the total', async () => {
  const { sqlFaults } = await launchApp();
  sqlFaults.shouldFail = isCommit;
  await pressControl('Log 250 ml');

  expectText("Couldn't save, try again");
  expectText('0 ml of 2,000 ml · 2,000 ml left');
});

test('a failed delete from the list says so and keeps the row', async () => {
  const { sqlFaults } = await launchApp({ prepare: (services) => addDrink(services, 250) });
  sqlFaults.shouldFail = isCommit;
  fireEvent(getButton('250 ml, 3:41 PM'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await waitUntilIdle();

  expectText("Couldn't save, try again");
  expect(listEntryLabels()).toEqual(['250 ml, 3:41 PM']);
});

describe('a database that does not open', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ prepare: (created) => addDrink(created, 250) });
    services.sqlFaults.shouldFail = () => true;
    services.device.isSplashVisible = true;
    await relaunchApp(services);
  });

  test('replaces the splash screen with an error', () => {
    expectText("Couldn't open your records");
    expect(services.device.isSplashVisible).toBe(false);
  });

  test('opens whole on Retry', async () => {
    services.sqlFaults.shouldFail = () => false;
    await pressControl('Retry');
    expect(listEntryLabels()).toEqual(['250 ml, 3:41 PM']);
  });
});

test('a newer schema version asks for an update', async () => {
  await launchApp({
    prepare: ({ rawConnection }) => rawConnection.executeScript('PRAGMA user_version = 99'),
  });
  expectText(/saved by a newer version of Mogeum/);
});

test('the splash screen stays until Today has its data', async () => {
  let resolveDay;
  const { device } = await launchApp({
    prepare: ({ entryReader }) => {
      entryReader.readDay = () => new Promise((resolve) => (resolveDay = resolve));
    },
  });
  expect(device.isSplashVisible).toBe(true);

  await simulateEvent(() =>
    resolveDay({ total: { date: '2027-01-08', totalMl: 0, count: 0 }, latestEntries: [] }),
  );
  expect(device.isSplashVisible).toBe(false);
});

test.each(['History', 'Trends'])('a failed read on %s offers Retry', async (tabName) => {
  const { sqlFaults } = await launchApp({ prepare: (services) => addDrink(services, 250) });
  sqlFaults.shouldFail = () => true;
  await pressControl(tabName);
  sqlFaults.shouldFail = () => false;
  await pressControl('Retry');

  expectText('250 ml of 2,000 ml');
  expect(screen.getByLabelText('Friday, Jan 8, 250 ml of 2,000 ml')).toBeOnTheScreen();
});

describe('a render error', () => {
  let services;

  beforeEach(async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    services = await launchApp({
      prepare: (created) => {
        created.DateTimePicker = () => {
          throw new RangeError('Invalid time value');
        };
      },
    });
    await pressControl('Custom');
    await pressControl('Date, Today');
    consoleError.mockRestore();
  });

  test('shows a screen whose Retry returns to Today', async () => {
    expectText('Something went wrong');
    await pressControl('Retry');
    expectText('0 ml of 2,000 ml · 2,000 ml left');
  });

  test('is recorded', () => {
    expect(services.telemetry.eventNames).toEqual(['error_range']);
  });
});
