import { computeChecksum } from '@/test/support/checksum';
import {
  addDrink,
  changeSettings,
  createTestServices,
  exportText,
  importText,
  readFixture,
} from '@/test/support/services';

async function createRestoredServices() {
  const services = await createTestServices({ isSetupDone: false });
  await importText(services, readFixture('backup-v1.json'));
  return services;
}

test('the CSV equals the reference file', async () => {
  expect(await exportText(await createRestoredServices(), 'csv')).toBe(readFixture('export.csv'));
});

test('the backup has the fields of the reference file, and no consent choices', async () => {
  const services = await createRestoredServices();
  services.scheduler.permission = 'granted';
  await changeSettings(services, {
    remindersEnabled: true,
    consentShown: true,
    personalizedAds: true,
    diagnostics: true,
  });
  services.clock.setTime('2026-12-03T02:00:00.000Z');

  expect(JSON.parse(await exportText(services, 'json'))).toEqual(
    JSON.parse(readFixture('backup-v1.json')),
  );
});

test('with no entries, the CSV is its header', async () => {
  expect(await exportText(await createTestServices(), 'csv')).toBe(
    'id,date,time,amount_ml,source\n',
  );
});

test('with no entries, the backup has an empty array and a valid checksum', async () => {
  const { data, checksum } = JSON.parse(await exportText(await createTestServices(), 'json'));
  expect(data.entries).toEqual([]);
  expect(checksum.value).toBe(computeChecksum(data));
});

test.each(['en-US', 'ko-KR', 'de-DE'])(
  '1,250 ml is exported as 1250 under %s',
  async (languageTag) => {
    const services = await createTestServices();
    services.device.preferences.languageTags = [languageTag];
    await addDrink(services, 1250);
    const row = (await exportText(services, 'csv')).split('\n')[1];
    expect(row.split(',')).toEqual([
      expect.any(String),
      '2027-01-08',
      '15:41:00',
      '1250',
      'custom',
    ]);
  },
);

test.each([
  ['json', 'mogeum-backup-2027-01-09.json'],
  ['csv', 'mogeum-drinks-2027-01-09.csv'],
])('the %s file name has the local date', async (format, expected) => {
  const { exporter } = await createTestServices({ now: '2027-01-09T00:30:00+09:00' });
  expect((await exporter.buildFile(format)).name).toBe(expected);
});
