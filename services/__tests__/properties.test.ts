import * as fc from 'fast-check';

import { applyOperations, operationsArbitrary, timeZoneArbitrary } from '@/test/support/operations';
import {
  createTestServices,
  exportText,
  importText,
  previewText,
  readEntries,
  readFixture,
  readGoals,
} from '@/test/support/services';
import { readTotalsByView, sumByDate } from '@/test/support/views';
import { AmbiguousDateOrderError, ImportFileError } from '@/utils/import/errors';

const SEED = 20270108;
// Berlin's DST transition is on the next day.
const NOW = '2027-03-27T12:00:00Z';
const RANGE = { startDate: '2027-03-23', endDate: '2027-04-21' };

test("Today, History, Trends and CSV agree on every day's total", async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const services = await createTestServices({ now: NOW });
    const drinks = await applyOperations(services, operations);
    const expected = sumByDate(
      drinks.map((drink) => ({ date: drink.loggedAt.split('T')[0], totalMl: drink.amountMl })),
    );

    expect(await readTotalsByView(services, RANGE)).toEqual({
      today: expected,
      history: expected,
      trends: expected,
      csv: expected,
    });
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('a restore in another zone and language gives identical entries and goal records', async () => {
  const property = fc.asyncProperty(
    operationsArbitrary,
    timeZoneArbitrary,
    async (operations, timeZone) => {
      const source = await createTestServices({ now: NOW, settings: { locale: 'ko' } });
      await applyOperations(source, operations);
      const target = await createTestServices({ now: NOW, timeZone, isSetupDone: false });
      await importText(target, await exportText(source, 'json'));

      expect(await readEntries(target)).toEqual(await readEntries(source));
      expect(await readGoals(target)).toEqual(await readGoals(source));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('a mutated file is refused with a known error, or adds exactly the drinks it previews', async () => {
  const fixtureArbitrary = fc.constantFrom(
    'backup-v1.json',
    'export.csv',
    'export-resaved.csv',
    'samsung-health.csv',
    'waterminder.csv',
    'waterminder-oz.csv',
  );
  const mutationArbitrary = fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.constantFrom(0, 1, 1, 5, 40, 5000),
    insertion: fc.oneof(
      fc.constantFrom('', '"', ',', ';', '\n', '9', '0', '-', '{', '\0'),
      fc.string({ unit: 'binary' }),
    ),
  });

  function applyMutation(text, { position, deleteCount, insertion }) {
    const index = position % (text.length + 1);
    return text.slice(0, index) + insertion + text.slice(index + deleteCount);
  }

  const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(
    fixtureArbitrary,
    mutationsArbitrary,
    async (fileName, mutations) => {
      const services = await createTestServices();
      const text = mutations.reduce(applyMutation, readFixture(fileName));
      const preview = await previewText(services, text).catch((error) => {
        expect([ImportFileError, AmbiguousDateOrderError]).toContain(error.constructor);
      });
      if (preview) await services.importer.commitImport(preview.file, () => undefined);

      expect(await readEntries(services)).toHaveLength(preview?.newCount ?? 0);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 500 });
});
