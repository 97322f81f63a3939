import { isCommit } from '@/test/fakes/sql-faults';
import {
  addDrink,
  createTestServices,
  dumpDatabase,
  previewText,
  readDrinks,
  readFixture,
  START_TIME,
} from '@/test/support/services';

import { migrateSchema } from '../migrations';

const FIRST_ENTRY_ID = 'entry-1';

async function prepareImport(services, fileName) {
  const { file } = await previewText(services, readFixture(fileName));
  return () => services.importer.commitImport(file, () => undefined);
}

// `prepare` returns the operation to test.
const CASES = [
  {
    name: 'migration',
    isSetupDone: false,
    prepare: async ({ openConnection }) => {
      const connection = await openConnection();
      return () => migrateSchema(connection);
    },
  },
  {
    name: 'Setup',
    isSetupDone: false,
    prepare: async ({ settings }) => {
      await settings.readSettings();
      return () =>
        settings.updateSettings({ goalMl: 1800, quickAmounts: [1, 2, 3], onboardingDone: true });
    },
  },
  { name: 'add', prepare: (services) => () => addDrink(services, 250) },
  {
    name: 'edit',
    prepare: (services) => () =>
      services.entries.editEntry(FIRST_ENTRY_ID, { amountMl: 1, loggedAt: START_TIME }),
  },
  { name: 'delete', prepare: (services) => () => services.entries.deleteEntry(FIRST_ENTRY_ID) },
  { name: 'undo', prepare: (services) => services.entries.undoLastChange },
  {
    name: 'goal change',
    prepare: (services) => () => services.settings.updateSettings({ goalMl: 3000 }),
  },
  {
    name: 'notification action',
    prepare: (services) => () => services.entries.addNotificationEntry('reminder0900'),
  },
  { name: 'import', prepare: (services) => prepareImport(services, 'backup-v1.json') },
  {
    name: 'restore',
    isSetupDone: false,
    prepare: (services) => prepareImport(services, 'backup-v1.json'),
  },
];

async function createScenario({ isSetupDone = true, prepare }) {
  const services = await createTestServices({ isSetupDone });
  services.crypto.createUuid = () => FIRST_ENTRY_ID;
  if (isSetupDone) await addDrink(services, 500);
  services.crypto.createUuid = () => 'entry-2';
  return { services, runOperation: await prepare(services) };
}

/** Returns the database after a run without faults, and the statement count through COMMIT. */
async function runWithoutFaults(testCase) {
  const { services, runOperation } = await createScenario(testCase);
  const statements = [];
  services.sqlFaults.shouldFail = (sql) => void statements.push(sql);
  await runOperation();
  return {
    dumpAfter: await dumpDatabase(services),
    statementCount: statements.findIndex(isCommit) + 1,
  };
}

test.each(CASES)(
  '$name: a failure of any statement rejects, changes nothing, and works on retry',
  async (testCase) => {
    const { dumpAfter, statementCount } = await runWithoutFaults(testCase);
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const { services, runOperation } = await createScenario(testCase);
      const dumpBefore = await dumpDatabase(services);
      let statementIndex = -1;
      services.sqlFaults.shouldFail = () => (statementIndex += 1) === failingIndex;

      await expect(runOperation()).rejects.toThrow('injected fault');
      expect(await dumpDatabase(services)).toEqual(dumpBefore);
      await runOperation();
      expect(await dumpDatabase(services)).toEqual(dumpAfter);
      expect(dumpAfter).not.toEqual(dumpBefore);
    }
  },
);

test('after a failed ROLLBACK, no later write commits the failed one', async () => {
  const services = await createTestServices();
  services.sqlFaults.shouldFail = (sql) => ['COMMIT', 'ROLLBACK'].includes(sql);
  await expect(addDrink(services, 100)).rejects.toThrow();
  services.sqlFaults.shouldFail = () => false;

  await expect(addDrink(services, 200)).rejects.toThrow('within a transaction');
  await addDrink(services, 200);
  expect(await readDrinks(services)).toEqual([[200, START_TIME]]);
});
