import { isCommit } from '@/test/fakes/sql-faults';
import {
  addDrink,
  createTestServices,
  dumpDatabase,
  exportText,
  readEntries,
  readFixture,
} from '@/test/support/services';

import { createDatabase } from '../database';
import { NewerSchemaError } from '../migrations';
import { selectSettings } from '../settings-table';

async function openVersion1Database() {
  const services = await createTestServices({ isSetupDone: false });
  await services.rawConnection.executeScript(readFixture('schema-v1.sql'));
  return services;
}

describe('a schema version 1 database', () => {
  test('opens with all entries, goals and settings', async () => {
    const { data } = JSON.parse(await exportText(await openVersion1Database(), 'json'));
    expect(data).toEqual(JSON.parse(readFixture('backup-v1.json')).data);
  });

  test('keeps its consent choices', async () => {
    const { settings } = await openVersion1Database();
    expect(await settings.readSettings()).toMatchObject({
      personalizedAds: false,
      diagnostics: true,
    });
  });

  test('keeps its handled notification actions', async () => {
    const services = await openVersion1Database();
    await services.entries.addNotificationEntry('reminder1200/logDrink/1796230800');
    expect(await readEntries(services)).toHaveLength(3);
  });
});

test('a newer schema version is refused and left unchanged', async () => {
  const services = await openVersion1Database();
  await services.rawConnection.executeScript('PRAGMA user_version = 99');
  const expected = await dumpDatabase(services);

  await expect(addDrink(services, 250)).rejects.toThrow(NewerSchemaError);
  expect(await dumpDatabase(services)).toEqual(expected);
});

test('a retry after a failed migration reuses the connection', async () => {
  const services = await createTestServices({ isSetupDone: false });
  const openConnection = jest.fn(services.openConnection);
  const database = createDatabase(openConnection);
  services.sqlFaults.shouldFail = isCommit;
  await expect(database.readSnapshot(selectSettings)).rejects.toThrow();
  services.sqlFaults.shouldFail = () => false;
  await database.readSnapshot(selectSettings);

  expect(openConnection).toHaveBeenCalledTimes(1);
});
