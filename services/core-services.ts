import type { Clock } from './clock';
import { type ConsentService, createConsentService } from './consent';
import type { CryptoProvider } from './crypto';
import type { SqlConnection } from './database/connection';
import { createDatabase, type Database } from './database/database';
import type { Device } from './device';
import { createEntryService, type EntryService } from './entries';
import { createEntryReader, type EntryReader } from './entry-reader';
import { createExporter, type Exporter } from './exporter';
import type { FileService } from './files';
import { createImporter, type Importer } from './importer';
import { logFailure } from './log-failure';
import type { ReminderScheduler } from './reminder-scheduler';
import { createReminderService, type ReminderService } from './reminders';
import { createSettingsService, type SettingsService } from './settings';

/** The host's I/O. Each entry point supplies its own. */
export type Adapters = {
  openConnection: () => Promise<SqlConnection>;
  clock: Clock;
  crypto: CryptoProvider;
  device: Device;
  files: FileService;
  scheduler: ReminderScheduler;
};

/** The services that need neither React nor a network. */
export type CoreServices = Pick<Adapters, 'clock' | 'device' | 'files' | 'scheduler'> & {
  database: Database;
  entries: EntryService;
  entryReader: EntryReader;
  settings: SettingsService;
  reminders: ReminderService;
  consent: ConsentService;
  exporter: Exporter;
  importer: Importer;
};

export function createCoreServices(adapters: Adapters): CoreServices {
  const { clock, crypto, device, files, scheduler } = adapters;
  const database = createDatabase(adapters.openConnection);
  const settings = createSettingsService(database, clock);
  const entries = createEntryService({
    database,
    clock,
    crypto,
    onLoggedInApp: () => void scheduler.dismissDisplayed().catch(logFailure),
  });
  const reminders = createReminderService({ scheduler, settings, clock, device });

  database.subscribe((scope) => {
    if (scope === 'settings') reminders.syncSchedule().catch(logFailure);
  });

  return {
    clock,
    device,
    files,
    scheduler,
    database,
    settings,
    entries,
    entryReader: createEntryReader(database),
    reminders,
    consent: createConsentService(settings),
    exporter: createExporter({ database, clock, crypto }),
    importer: createImporter({ database, entries, files, clock, crypto }),
  };
}
