import { fireEvent, screen } from '@testing-library/react-native';

import { isCommit } from '@/test/fakes/sql-faults';
import {
  advanceTime,
  expectText,
  getButton,
  launchApp,
  listEntryLabels,
  pressControl,
  relaunchApp,
  simulateEvent,
  waitUntilIdle,
} from '@/test/support/app';
import { addDrink, readEntries } from '@/test/support/services';

const CHECK_SETTINGS = { goalMl: 1800, quickAmounts: [200, 300, 500] };

test('check 2: a preset tap records a drink at the current time', async () => {
  await launchApp({ settings: CHECK_SETTINGS });
  await pressControl('Log 300 ml');

  expect(listEntryLabels()).toEqual(['300 ml, 3:41 PM']);
  expectText('300 ml of 1,800 ml · 1,500 ml left');
});

describe('with six entries', () => {
  beforeEach(() =>
    launchApp({
      prepare: async (services) => {
        for (const hour of [3, 1, 2, 6, 4, 5])
          await addDrink(services, hour * 100, `2027-01-08T0${hour}:00:00+09:00`);
      },
    }),
  );

  test('check 4: the latest five are listed, newest first, and all six are counted', () => {
    expect(listEntryLabels()).toEqual([
      '600 ml, 6:00 AM',
      '500 ml, 5:00 AM',
      '400 ml, 4:00 AM',
      '300 ml, 3:00 AM',
      '200 ml, 2:00 AM',
    ]);
    expectText('2,100 ml of 2,000 ml · Goal reached');
  });

  test('a link shows all of them in History', async () => {
    await pressControl('See all 6 in History');
    expect(listEntryLabels()).toHaveLength(6);
  });

  test('progress is capped at 100%', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });
});

test('ten fast taps are ten entries', async () => {
  const services = await launchApp();
  for (let tapIndex = 0; tapIndex < 10; tapIndex += 1) fireEvent.press(getButton('Log 150 ml'));
  await waitUntilIdle();

  expect(await readEntries(services)).toHaveLength(10);
  expectText('1,500 ml of 2,000 ml · 500 ml left');
});

test('a total is shown only after its write has committed', async () => {
  const { rawConnection } = await launchApp();
  const { executeScript } = rawConnection;
  let releaseCommit;
  rawConnection.executeScript = async (sql) => {
    if (isCommit(sql)) await new Promise((resolve) => (releaseCommit = resolve));
    return executeScript(sql);
  };
  await pressControl('Log 250 ml');
  expect(screen.getByTestId('today-total')).toHaveTextContent('0');

  await simulateEvent(releaseCommit);
  expect(screen.getByTestId('today-total')).toHaveTextContent('250');
});

test('a preset tap plays the haptic tick', async () => {
  const { device } = await launchApp();
  await pressControl('Log 250 ml');
  expect(device.hapticTickCount).toBe(1);
});

test('entries are there after a restart', async () => {
  const services = await launchApp();
  await pressControl('Log 500 ml');
  await relaunchApp(services);
  expectText('500 ml of 2,000 ml · 1,500 ml left');
});

test('the time since the last drink advances', async () => {
  await launchApp({ prepare: (services) => addDrink(services, 250, '2027-01-08T14:42:00+09:00') });
  expectText('Last drink 59 min ago');
  await advanceTime(120_000);
  expectText('Last drink 1 hr 1 min ago');
});

test('at midnight an open Today starts the new day', async () => {
  await launchApp({
    now: '2027-01-08T23:59:50+09:00',
    prepare: (services) => addDrink(services, 500),
  });
  await advanceTime(14_000);
  await waitUntilIdle();
  expectText('0 ml of 2,000 ml · 2,000 ml left');

  await pressControl('Log 250 ml');
  expectText('250 ml of 2,000 ml · 1,750 ml left');
  await pressControl('History');
  expect(screen.getByLabelText('Friday, Jan 8, 500 ml of 2,000 ml')).toBeOnTheScreen();
});

test('a tap makes no hidden tab read the database', async () => {
  const { rawConnection } = await launchApp({ prepare: (services) => addDrink(services, 250) });
  for (const tabName of ['History', 'Trends', 'Settings', 'Today']) await pressControl(tabName);
  const selectRows = jest.spyOn(rawConnection, 'selectRows');
  await pressControl('Log 250 ml');

  expect(selectRows).toHaveBeenCalledTimes(1);
});

test("times follow the phone's 24-hour setting, read again on foreground", async () => {
  const { device } = await launchApp({ prepare: (services) => addDrink(services, 250) });
  device.preferences.uses24HourClock = true;
  await simulateEvent(device.enterForeground);
  expect(listEntryLabels()).toEqual(['250 ml, 15:41']);
});
