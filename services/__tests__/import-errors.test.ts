import { createChangedBackup } from '@/test/support/checksum';
import {
  createTestServices,
  dumpDatabase,
  importText,
  previewText,
  readFixture,
} from '@/test/support/services';

const HEADER = 'id,date,time,amount_ml,source';
const UUID = '00000000-0000-4000-8000-000000000001';
const VALID_ROW = `${UUID},2026-12-01,08:00,500,app`;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test.each([
  ['a changed backup', 'checksumMismatch', readFixture('backup-v1-bad-checksum.json')],
  ['a truncated backup', 'truncatedBackup', readFixture('backup-v1.json').slice(0, 900)],
  ['a version 2 backup', 'newerVersion', createChangedBackup((backup) => (backup.version = 2))],
  ['other JSON', 'unknownLayout', '{"name":"mogeum"}'],
  ['another CSV', 'unknownLayout', 'name,age\na,1'],
  ['two amount columns', 'unknownLayout', 'date,time,amount_ml,amount_ml\n2026-12-01,08:00,1,2'],
  [
    "Samsung's caffeine table",
    'unknownLayout',
    readFixture('samsung-health.csv').replace('water_', 'caffeine_'),
  ],
  ['a blank file', 'empty', '\uFEFF\n'],
  ['UTF-16', 'notUtf8', Buffer.from(HEADER, 'utf16le').toString('utf8')],
  ['200,001 rows', 'tooManyRows', `${HEADER}\n${'x\n'.repeat(200_001)}`],
])('%s is refused as %s', async (_name, code, text) => {
  await expect(previewText(services, text)).rejects.toMatchObject({ code });
});

test('an unclosed quote is refused with its row number', async () => {
  const text = [HEADER, VALID_ROW, `"${VALID_ROW}`, VALID_ROW].join('\n');
  await expect(previewText(services, text)).rejects.toMatchObject({
    code: 'brokenQuotes',
    detail: '3',
  });
});

test.each([
  ['data.settings.goalMl', ({ data }) => (data.settings.goalMl = 10)],
  ['data.settings.windowEnd', ({ data }) => (data.settings.windowEnd = '08:00')],
  ['data.goals.0.effectiveDate', ({ data }) => (data.goals[0].effectiveDate = '2026-02-30')],
  ['data.goals', ({ data }) => data.goals.push(data.goals[0])],
  ['data.entries', ({ data }) => delete data.entries],
])('a backup with an invalid %s is refused with that path', async (detail, changeBackup) => {
  await expect(previewText(services, createChangedBackup(changeBackup))).rejects.toMatchObject({
    code: 'invalidField',
    detail,
  });
});

test('a file above 50 MB is refused before it is read', async () => {
  const readText = jest.spyOn(services.files, 'readText');
  const pickedFile = { ...services.files.selectFile(HEADER), sizeBytes: 50_000_001 };

  await expect(services.importer.previewImport(pickedFile, jest.fn())).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('a read that throws is refused as unreadable, with the data unchanged', async () => {
  const expected = await dumpDatabase(services);
  services.files.readText = () => Promise.reject(new Error('EACCES'));

  await expect(importText(services, HEADER)).rejects.toMatchObject({ code: 'unreadable' });
  expect(await dumpDatabase(services)).toEqual(expected);
});

test.each([
  [',2026-12-01,09:00,"6,000",app', 'amount', '6000'],
  [',2026-12-01,09:00,250.5,app', 'amount', '250.5'],
  [',2026-02-30,09:00,250,app', 'date', '2026-02-30'],
  [',2026-12-01,,250,app', 'time', ''],
  [',2026-12-01,09:00,250,watch', 'source', 'watch'],
  [',2027-01-08,15:42,250,app', 'future', '2027-01-08 15:42'],
  [',2026-12-01,09:00,1,300,app', 'columnCount', ',2026-12-01,09:00,1,300,app'],
  [',2026-12-01,09:00,25', 'columnCount', ',2026-12-01,09:00,25'],
  [`${UUID},2026-12-01,09:00,250,app`, 'duplicateId', UUID],
])('row %j is listed as %s', async (row, code, value) => {
  const preview = await previewText(services, ['Title', HEADER, VALID_ROW, '', row].join('\n'));
  expect(preview).toMatchObject({
    newCount: 1,
    file: { problems: [{ rowNumber: 5, code, value }] },
  });
});

test("a backup's invalid entry is listed with its position and field", async () => {
  const text = createChangedBackup(({ data }) => delete data.entries[1].updatedAt);
  const { file } = await previewText(services, text);
  expect(file.problems).toEqual([{ rowNumber: 2, code: 'field', value: 'updatedAt' }]);
});

test("WaterMinder's 1.000, saved by a spreadsheet as 1, is listed instead of read as 1 ml", async () => {
  const { file } = await previewText(
    services,
    readFixture('waterminder.csv').replace('"1.000"', '1'),
  );
  expect(file.problems).toEqual([{ rowNumber: 5, code: 'ambiguousAmount', value: '1' }]);
});
