import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  expectText,
  launchApp,
  listEntryLabels,
  pickValue,
  pressControl,
  simulateEvent,
} from '@/test/support/app';
import { addDrink, changeSettings, readDrinks } from '@/test/support/services';

async function openHistory(drinks, options) {
  const services = await launchApp({
    ...options,
    prepare: async (created) => {
      for (const [amountMl, loggedAt] of drinks) await addDrink(created, amountMl, loggedAt);
    },
  });
  await pressControl('History');
  return services;
}

const DRINKS = [
  [500, '2025-12-24T10:00:00+09:00'],
  [2100, '2027-01-07T20:20:00+09:00'],
  [250, '2027-01-08T08:00:00+09:00'],
];

test('the empty state explains where entries appear', async () => {
  await openHistory([]);
  expectText('Your entries appear here, day by day, after your first drink.');
});

test('entries are listed newest first', async () => {
  await openHistory(DRINKS);
  expect(listEntryLabels()).toEqual(['250 ml, 8:00 AM', '2,100 ml, 8:20 PM', '500 ml, 10:00 AM']);
});

test('a day header shows its total, its goal and that it was reached', async () => {
  await openHistory(DRINKS);
  expect(screen.getByRole('heading', { name: /Yesterday/ })).toHaveTextContent(
    /2,100 ml of 2,000 ml.*Goal reached/,
  );
});

test('selecting an old date lists entries from that date', async () => {
  await openHistory(DRINKS);
  for (const label of ['Month', 'Previous year', 'Previous month', /^Wednesday, Dec 24,/])
    await pressControl(label);

  expectText('Wed, Dec 24, 2025');
  expect(listEntryLabels()).toEqual(['500 ml, 10:00 AM']);
});

test('one tap returns to today', async () => {
  await openHistory(DRINKS);
  await pressControl(/^Monday, Jan 4,/);
  await pressControl('Back to today');
  expect(listEntryLabels()).toContain('250 ml, 8:00 AM');
});

test('a drink can be added to a selected day that has no entries', async () => {
  await openHistory([]);
  await pressControl(/^Monday, Jan 4,/);
  expectText('No drinks recorded on this day.');

  await pressControl('Add a drink');
  await pressControl('Save');
  expect(screen.getByLabelText('Monday, Jan 4, 200 ml of 2,000 ml')).toBeOnTheScreen();
});

test.each([0, 10])(
  'a drink logged after History was hidden for %i minutes appears on return',
  async (minuteCount) => {
    await openHistory([]);
    await pressControl('Today');
    await advanceTime(minuteCount * 60_000);
    await pressControl('Log 250 ml');
    await pressControl('History');
    expect(listEntryLabels()).toEqual([`250 ml, 3:${41 + minuteCount} PM`]);
  },
);

test('a drink logged before a goal change, both with History hidden, appears on return', async () => {
  const services = await openHistory([[500, '2027-01-08T08:00:00+09:00']]);
  await pressControl('Today');
  await pressControl('Log 250 ml');
  await simulateEvent(() => changeSettings(services, { goalMl: 2500 }));
  await pressControl('History');
  expect(listEntryLabels()).toEqual(['250 ml, 3:41 PM', '500 ml, 8:00 AM']);
});

describe('after travel from Seoul to Los Angeles', () => {
  const ENTRY_LABEL = '500 ml, 8:00 AM (UTC+09:00)';
  let services;

  beforeEach(async () => {
    services = await openHistory([[500, '2027-01-09T08:00:00+09:00']], {
      now: '2027-01-09T09:00:00+09:00',
    });
    services.clock.timeZone = 'America/Los_Angeles';
    await simulateEvent(services.device.enterForeground);
  });

  test('the entry keeps its date and wall-clock time', () => {
    expectText('Saturday, Jan 9');
    expect(listEntryLabels()).toEqual([ENTRY_LABEL]);
  });

  test('the entry is absent from Today', async () => {
    await pressControl('Today');
    expectText('Fri, Jan 8');
    expect(listEntryLabels()).toEqual([]);
  });

  test('an edit keeps the stored offset', async () => {
    await pressControl(ENTRY_LABEL);
    await pickValue('Time', '07:30');
    await pressControl('Save');
    expect(await readDrinks(services)).toEqual([[500, '2027-01-09T07:30:00+09:00']]);
  });
});
