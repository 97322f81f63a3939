import {
  createTestServices,
  dumpDatabase,
  importText,
  previewText,
  readDrinks,
  readEntries,
  readFixture,
} from '@/test/support/services';

const CSV_DRINKS = [
  [500, '2026-12-01T08:00:00+09:00'],
  [1300, '2026-12-01T23:50:00+09:00'],
  [250, '2026-12-02T20:25:00+09:00'],
];

const DRINKS_BY_FIXTURE = {
  'backup-v1.json': [...CSV_DRINKS.slice(0, 2), [250, '2026-12-02T20:25:00-05:00']],
  'export.csv': CSV_DRINKS,
  'export-resaved.csv': CSV_DRINKS,
  'waterminder.csv': [
    [300, '2026-03-08T09:05:00+09:00'],
    [300, '2026-03-08T09:05:00+09:00'],
    [1000, '2026-03-08T13:40:00+09:00'],
    [500, '2026-04-16T18:20:00+09:00'],
  ],
  'waterminder-oz.csv': [
    [237, '2026-03-08T09:05:00+09:00'],
    [500, '2026-03-08T13:40:00+09:00'],
  ],
  'samsung-health.csv': [
    [250, '2026-12-08T08:30:00+09:00'],
    [500, '2026-12-08T18:15:00-08:00'],
  ],
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe.each(Object.entries(DRINKS_BY_FIXTURE))('%s', (fileName, expected) => {
  test('gives its drinks', async () => {
    await importText(services, readFixture(fileName));
    expect(await readDrinks(services)).toEqual(expected);
  });

  test('adds nothing a second time, even in another zone', async () => {
    await importText(services, readFixture(fileName));
    const expectedDump = await dumpDatabase(services);
    services.clock.timeZone = 'America/Los_Angeles';

    expect(await importText(services, readFixture(fileName))).toMatchObject({
      newCount: 0,
      presentCount: expected.length,
    });
    expect(await dumpDatabase(services)).toEqual(expectedDump);
  });
});

test.each([
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['a sep= line', (text) => `sep=;\n${text.replaceAll(',', ';')}`],
  ['mixed line endings', (text) => text.replace('\n', '\r\n').replace(/app\n/, 'app\r')],
  ['uppercase', (text) => text.toUpperCase()],
  ['quoted cells', (text) => text.replace(/[^,\n]+/g, '"$&"')],
  [
    'reversed columns',
    (text) => text.replace(/.+/g, (line) => line.split(',').reverse().join(',')),
  ],
  ['empty trailing columns', (text) => text.replaceAll('\n', ',,\n')],
])('export.csv saved with %s gives the same drinks', async (_name, resaveText) => {
  await importText(services, resaveText(readFixture('export.csv')));
  expect(await readDrinks(services)).toEqual(CSV_DRINKS);
});

test('a backup with a byte order mark and CRLF passes its checksum', async () => {
  const text = `\uFEFF${readFixture('backup-v1.json').replaceAll('\n', '\r\n')}`;
  expect(await previewText(services, text)).toMatchObject({ newCount: 3 });
});

test.each(['waterminder-oz.csv', 'samsung-health.csv'])(
  'rows of %s get source custom',
  async (fileName) => {
    await importText(services, readFixture(fileName));
    expect((await readEntries(services)).map((entry) => entry.source)).toEqual([
      'custom',
      'custom',
    ]);
  },
);

test('a large import reports rising progress across event loop turns', async () => {
  const text = `date,time,amount_ml\n${'2026-03-08,09:00,250\n'.repeat(3000)}`;
  const { file } = await previewText(services, text);
  const events = [];
  await services.importer.commitImport(file, (fraction) => {
    events.push(Math.round(fraction * 100));
    setTimeout(() => events.push('timer'), 0);
  });
  expect(events).toEqual([47, 'timer', 73, 'timer', 100]);
});
