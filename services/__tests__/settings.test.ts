import {
  addDrink,
  changeSettings,
  createTestServices,
  dumpDatabase,
  readGoals,
  START_TIME,
} from '@/test/support/services';
import { summarizeDay } from '@/utils/day-summary';

async function readSummary(services, date) {
  const { total } = await services.entryReader.readDay(date);
  return summarizeDay(total, await readGoals(services));
}

test('a past day keeps its goal', async () => {
  const services = await createTestServices({ now: '2027-01-07T12:00:00+09:00' });
  await addDrink(services, 2000);
  services.clock.setTime(START_TIME);
  await changeSettings(services, { goalMl: 3000 });

  expect(await readSummary(services, '2027-01-07')).toMatchObject({ goalMl: 2000, reached: true });
});

test('a day before Setup takes the earliest goal', async () => {
  const services = await createTestServices({ settings: { goalMl: 1800 } });
  await addDrink(services, 500, '2027-01-05T12:00:00+09:00');
  expect(await readSummary(services, '2027-01-05')).toMatchObject({ goalMl: 1800, reached: false });
});

test('changing the interval and the language leaves the goal and its records', async () => {
  const services = await createTestServices({ settings: { goalMl: 1800 } });
  services.clock.setTime('2027-01-10T12:00:00+09:00');
  await changeSettings(services, { intervalMinutes: 60, locale: 'ko' });

  expect(await services.settings.readSettingsWithGoals()).toMatchObject({
    settings: { goalMl: 1800 },
    goals: [{ effectiveDate: '2027-01-08', goalMl: 1800 }],
  });
});

test("a goal change replaces today's record and removes later ones", async () => {
  const services = await createTestServices();
  services.clock.setTime('2027-01-09T08:00:00+09:00');
  await changeSettings(services, { goalMl: 3000 });
  services.clock.timeZone = 'America/Los_Angeles';
  await changeSettings(services, { goalMl: 2500 });

  expect(await readGoals(services)).toEqual([{ effectiveDate: '2027-01-08', goalMl: 2500 }]);
});

test.each([
  { goalMl: 249 },
  { quickAmounts: [0, 250, 500] },
  { intervalMinutes: 29 },
  { windowStart: '22:00', windowEnd: '06:00' },
])('%j is refused', async (changes) => {
  const services = await createTestServices();
  const expected = await dumpDatabase(services);
  await expect(services.settings.updateSettings(changes)).rejects.toThrow();
  expect(await dumpDatabase(services)).toEqual(expected);
});
