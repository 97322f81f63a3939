import { isCommit } from '@/test/fakes/sql-faults';
import {
  addDrink,
  createTestServices,
  dumpDatabase,
  launchServices,
  previewText,
  readDrinks,
  readEntries,
  START_TIME,
} from '@/test/support/services';

const ACTION = { key: 'reminder2100/logDrink/1799409600' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test.each(['2027-01-09T07:10:00+09:00', '2027-01-09T09:02:00+09:00'])(
  'an action at %s, with the app terminated since Jan 8, records at tap time',
  async (tapTime) => {
    services.clock.setTime(tapTime);
    await launchServices(services).scheduler.tapAction(ACTION);
    expect(await readEntries(services)).toMatchObject([
      { amountMl: 250, loggedAt: tapTime, source: 'notification' },
    ]);
  },
);

test('one response delivered three times, and again after a relaunch, is one entry', async () => {
  await Promise.all([ACTION, ACTION, ACTION].map(services.scheduler.tapAction));
  await launchServices(services).scheduler.tapAction(ACTION);
  expect(await readEntries(services)).toHaveLength(1);
});

test('a replay does not restore a deleted entry', async () => {
  await services.scheduler.tapAction(ACTION);
  await services.entries.deleteEntry((await readEntries(services))[0].id);
  await services.scheduler.tapAction(ACTION);
  expect(await readEntries(services)).toEqual([]);
});

test('a replay does not end the undo of a later entry', async () => {
  await services.scheduler.tapAction(ACTION);
  await addDrink(services, 500);
  await services.scheduler.tapAction(ACTION);
  await services.entries.undoLastChange();
  expect(await readDrinks(services)).toEqual([[250, START_TIME]]);
});

test('a failed write records nothing and says so, even if settings cannot be read', async () => {
  services.sqlFaults.shouldFail = () => true;
  await services.scheduler.tapAction(ACTION);

  expect(services.scheduler.messages).toEqual(["Couldn't save, try again"]);
  expect((await dumpDatabase(services)).entries).toEqual([]);
});

test('a failed write of a persisted tap does not ask for another tap', async () => {
  services.sqlFaults.shouldFail = isCommit;
  await services.scheduler.tapAction({ ...ACTION, persistedTapTime: START_TIME });
  expect(services.scheduler.messages).toEqual([expect.stringContaining('will be added')]);
});

test('an action within a burst of taps loses and duplicates nothing', async () => {
  const addFiveDrinks = () => Array.from({ length: 5 }, () => addDrink(services, 100));
  await Promise.all([
    ...addFiveDrinks(),
    services.scheduler.tapAction(ACTION),
    ...addFiveDrinks(),
    services.scheduler.tapAction(ACTION),
  ]);
  expect((await services.entryReader.readDay('2027-01-08')).total).toMatchObject({
    count: 11,
    totalMl: 1250,
  });
});

test.each([
  ['commits', false, 2501],
  ['rolls back', true, 1],
])(
  'an action during an import that %s is recorded once',
  async (_name, isImportFailing, expectedCount) => {
    const { file } = await previewText(
      services,
      `date,time,amount_ml\n${'2026-03-08,09:00,100\n'.repeat(2500)}`,
    );
    let commitCount = 0;
    services.sqlFaults.shouldFail = (sql) =>
      isImportFailing && isCommit(sql) && (commitCount += 1) === 1;

    const taps = [];
    const tapDuringImport = () => taps.push(services.scheduler.tapAction(ACTION));
    await Promise.allSettled([services.importer.commitImport(file, tapDuringImport)]);
    await Promise.all(taps);
    expect(await readEntries(services)).toHaveLength(expectedCount);
  },
);
