import { createHash, randomUUID } from 'node:crypto';

import type { Clock } from '@/services/clock';
import type { Adapters } from '@/services/core-services';
import type { SqlConnection } from '@/services/database/connection';

import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fake-reminder-scheduler';
import { openMemoryConnection } from './memory-connection';
import { createSqlFaults, type SqlFaults } from './sql-faults';

type FakeAdapters = Adapters & {
  clock: Clock & { timeZone: string };
  device: FakeDevice;
  files: FakeFiles;
  scheduler: FakeReminderScheduler;
  sqlFaults: SqlFaults;
  /** Bypasses `sqlFaults` and the database queue. */
  rawConnection: SqlConnection;
};

/** The adapters keep their state, so creating services from them again simulates a relaunch. */
export async function createFakeAdapters(): Promise<FakeAdapters> {
  const rawConnection = await openMemoryConnection();
  const sqlFaults = createSqlFaults();
  const clock: FakeAdapters['clock'] = {
    timeZone: 'Asia/Seoul',
    // Follows Jest's fake timers.
    getNowMs: () => Date.now(),
    getTimeZone: () => clock.timeZone,
  };

  return {
    rawConnection,
    sqlFaults,
    clock,
    openConnection: async () => sqlFaults.wrapConnection(rawConnection),
    crypto: {
      createUuid: randomUUID,
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    device: createFakeDevice(),
    files: createFakeFiles(),
    scheduler: createFakeReminderScheduler(),
  };
}
