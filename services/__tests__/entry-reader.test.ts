import { HISTORY_PAGE_SIZE } from '@/constants/limits';
import { addDrink, createTestServices, readGoals } from '@/test/support/services';
import { readHistoryItems, readTotalsByView } from '@/test/support/views';
import { computeTrend, getTrendRange } from '@/utils/trends';

import { getCurrentDate } from '../clock';

test('a day that spans two pages has one header with its full total', async () => {
  const services = await createTestServices();
  const entryCount = HISTORY_PAGE_SIZE + 5;
  for (let index = 0; index < entryCount; index += 1) await addDrink(services, 10);
  const items = await readHistoryItems(services);

  expect(items.filter((item) => item.type === 'day')).toMatchObject([
    { day: { totalMl: entryCount * 10 } },
  ]);
  expect(new Set(items.map((item) => item.key)).size).toBe(entryCount + 1);
});

test('00:30 on Jan 9 in Seoul is Jan 9 in every view', async () => {
  const services = await createTestServices({ now: '2027-01-09T00:30:00+09:00' });
  await addDrink(services, 300);
  const expected = { '2027-01-09': 300 };
  expect(await readTotalsByView(services, getTrendRange('2027-01-09', 7))).toEqual({
    today: expected,
    history: expected,
    trends: expected,
    csv: expected,
  });
});

test('the night after DST starts in Berlin, the 7-day range is Mar 23–29', async () => {
  const services = await createTestServices({
    now: '2027-03-29T00:30:00+02:00',
    timeZone: 'Europe/Berlin',
  });
  await addDrink(services, 250, '2027-03-01T12:00:00+01:00');
  const data = await services.entryReader.readTrendData(
    getTrendRange(getCurrentDate(services.clock), 7),
  );
  const { days } = computeTrend(data, await readGoals(services));

  expect(days.map((day) => day.date)).toEqual(
    [23, 24, 25, 26, 27, 28, 29].map((day) => `2027-03-${day}`),
  );
});

test('Today, History and Trends never scan the entries table', async () => {
  const services = await createTestServices();
  await addDrink(services, 250);
  const selectRows = jest.spyOn(services.rawConnection, 'selectRows');
  await services.entryReader.readDay('2027-01-08');
  await services.entryReader.readTrendData(getTrendRange('2027-01-08', 30));
  await readHistoryItems(services);

  const plans = await Promise.all(
    [...selectRows.mock.calls].map(([sql, parameters]) =>
      services.rawConnection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const planText = JSON.stringify(plans);
  expect(planText).toContain('SEARCH entries');
  expect(planText).not.toContain('SCAN entries');
});
