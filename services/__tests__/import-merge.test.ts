import { createChangedBackup } from '@/test/support/checksum';
import {
  createTestServices,
  exportText,
  importText,
  previewText,
  readEntries,
  readFixture,
  readGoals,
} from '@/test/support/services';

const BACKUP_TEXT = readFixture('backup-v1.json');
const BACKUP_DATA = JSON.parse(BACKUP_TEXT).data;

describe('with the reference backup already imported', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices();
    await importText(services, BACKUP_TEXT);
  });

  test.each([
    ['later', '2026-12-05T00:00:00.000Z', 1, 750],
    ['equal', '2026-11-30T23:00:00.000Z', 0, 500],
    ['earlier', '2026-12-01T07:00:00+09:00', 0, 500],
  ])(
    'a backup entry with an %s updatedAt (%s) updates %i',
    async (_name, updatedAt, updatedCount, expectedMl) => {
      const text = createChangedBackup(({ data }) =>
        Object.assign(data.entries[0], { amountMl: 750, updatedAt }),
      );

      expect(await importText(services, text)).toMatchObject({ newCount: 0, updatedCount });
      expect((await readEntries(services))[0].amountMl).toBe(expectedMl);
    },
  );

  test('a CSV row never overwrites', async () => {
    await importText(services, readFixture('export.csv').replace(',500,', ',750,'));
    expect(await readEntries(services)).toEqual(BACKUP_DATA.entries);
  });

  test('a backup with fewer entries deletes none', async () => {
    await importText(
      services,
      createChangedBackup(({ data }) => (data.entries = [])),
    );
    expect(await readEntries(services)).toEqual(BACKUP_DATA.entries);
  });
});

test('a further identical row is one new drink', async () => {
  const services = await createTestServices();
  const text = readFixture('waterminder.csv');
  await importText(services, text);
  expect(await previewText(services, text + text.split('\n')[2])).toMatchObject({
    newCount: 1,
    presentCount: 4,
  });
});

test('an id that is not a UUID never reaches an export', async () => {
  const services = await createTestServices();
  await importText(
    services,
    `id,date,time,amount_ml\n"=1+1'); DROP TABLE entries;--",2026-12-01,08:00,500`,
  );
  expect((await exportText(services, 'csv')).split('\n')[1]).toMatch(
    /^[0-9a-f-]{36},2026-12-01,08:00:00,500,custom$/,
  );
});

describe('a backup imported from Settings', () => {
  test('leaves the current settings', async () => {
    const services = await createTestServices();
    const expected = await services.settings.readSettings();
    await importText(services, BACKUP_TEXT);
    expect(await services.settings.readSettings()).toEqual(expected);
  });

  test('adds only the goal records before the earliest existing one', async () => {
    const services = await createTestServices({ now: '2026-12-02T12:00:00+09:00' });
    await importText(services, BACKUP_TEXT);
    expect(await readGoals(services)).toEqual([
      { effectiveDate: '2026-12-01', goalMl: 1800 },
      { effectiveDate: '2026-12-02', goalMl: 2000 },
    ]);
  });
});

describe('a version 1 backup restored during Setup', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({ isSetupDone: false });
  });

  test('opens whole, except for reminders and consent', async () => {
    await importText(services, BACKUP_TEXT);
    expect(JSON.parse(await exportText(services, 'json')).data).toEqual({
      ...BACKUP_DATA,
      settings: { ...BACKUP_DATA.settings, remindersEnabled: false, consentShown: false },
    });
  });

  test('neither prompts for nor schedules reminders', async () => {
    await importText(services, BACKUP_TEXT);
    await services.reminders.syncSchedule();
    expect(services.scheduler).toMatchObject({ promptCount: 0, scheduledTimes: [] });
  });

  test('gets a goal record if it has none', async () => {
    await importText(
      services,
      createChangedBackup(({ data }) => (data.goals = [])),
    );
    expect(await readGoals(services)).toEqual([{ effectiveDate: '2027-01-08', goalMl: 2200 }]);
  });
});
