import {
  addDrink,
  createTestServices,
  dumpDatabase,
  importText,
  readDrinks,
  readEntries,
  readFixture,
  START_TIME,
} from '@/test/support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function readTodayAmounts() {
  const { latestEntries } = await services.entryReader.readDay('2027-01-08');
  return latestEntries.map((entry) => entry.amountMl);
}

test.each([0, 5001, 250.5, NaN])('amountMl=%d is refused', async (amountMl) => {
  await expect(addDrink(services, amountMl)).rejects.toThrow(/Expected/);
  expect(await readEntries(services)).toEqual([]);
});

test('entries sort by instant, not by text', async () => {
  await addDrink(services, 100, '2027-01-08T01:00:00+00:00');
  await addDrink(services, 200, '2027-01-08T09:00:00+09:00');
  expect(await readTodayAmounts()).toEqual([100, 200]);
});

test('entries with one instant sort by insertion order', async () => {
  for (const amountMl of [200, 300, 100]) await addDrink(services, amountMl);
  expect(await readTodayAmounts()).toEqual([100, 300, 200]);
});

test('a queued write keeps the time of its tap', async () => {
  const write = addDrink(services, 250);
  services.clock.setTime('2027-01-09T00:00:05+09:00');
  await write;
  expect(await readDrinks(services)).toEqual([[250, START_TIME]]);
});

test('an edit changes only the amount, the time and updatedAt', async () => {
  await services.entries.addNotificationEntry('reminder0900');
  const [entry] = await readEntries(services);
  const changes = { amountMl: 150, loggedAt: '2027-01-07T10:00:00+09:00' };
  services.clock.setTime('2027-01-08T07:00:00.000Z');
  await services.entries.editEntry(entry.id, changes);

  expect(await readEntries(services)).toEqual([
    { ...entry, ...changes, updatedAt: '2027-01-08T07:00:00.000Z' },
  ]);
});

describe('undo', () => {
  test.each([
    ['an add', () => addDrink(services, 500)],
    [
      'an edit',
      ({ id }) =>
        services.entries.editEntry(id, { amountMl: 1, loggedAt: '2027-01-01T00:00:00+09:00' }),
    ],
    ['a delete', ({ id }) => services.entries.deleteEntry(id)],
  ])('of %s restores every stored value', async (_name, changeEntry) => {
    for (const amountMl of [100, 200, 300]) await addDrink(services, amountMl);
    const expected = await dumpDatabase(services);
    services.clock.setTime('2027-01-08T16:00:00+09:00');
    await changeEntry((await readEntries(services))[1]);
    await services.entries.undoLastChange();

    expect(await dumpDatabase(services)).toEqual(expected);
  });

  test('reverses only the latest change', async () => {
    await addDrink(services, 100);
    await addDrink(services, 200);
    await Promise.all([services.entries.undoLastChange(), services.entries.undoLastChange()]);
    expect(await readTodayAmounts()).toEqual([100]);
  });

  test('expires after 8 seconds', async () => {
    await addDrink(services, 100);
    services.clock.setTime('2027-01-08T15:41:08+09:00');
    await services.entries.undoLastChange();
    expect(await readTodayAmounts()).toEqual([100]);
  });

  test('ends with an import', async () => {
    await addDrink(services, 100);
    await importText(services, readFixture('export.csv'));
    await services.entries.undoLastChange();
    expect(await readEntries(services)).toHaveLength(4);
  });
});
