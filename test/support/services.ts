import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCoreServices } from '@/services/core-services';
import { selectAllEntries } from '@/services/database/entry-queries';
import { registerReminderAction } from '@/services/reminder-action';
import { createFakeAdapters } from '@/test/fakes/fake-adapters';

export const START_TIME = '2027-01-08T15:41:00+09:00';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
}

/** Starts a runtime on `adapters`. Calling it again with the same adapters is a relaunch. */
export function launchServices(adapters) {
  const services = createCoreServices(adapters);
  registerReminderAction(services);
  return { ...adapters, ...services };
}

/** Returns services on fakes, with a clock that moves only through `clock.setTime`. */
export async function createTestServices({
  now = START_TIME,
  timeZone = 'Asia/Seoul',
  isSetupDone = true,
  settings = {},
} = {}) {
  const adapters = await createFakeAdapters();
  adapters.clock.timeZone = timeZone;
  adapters.clock.setTime = (time) => {
    adapters.clock.getNowMs = () => new Date(time).getTime();
  };
  adapters.clock.setTime(now);

  const services = launchServices(adapters);
  if (isSetupDone) await completeSetup(services, settings);
  return services;
}

export async function completeSetup(services, settings) {
  await changeSettings(services, {
    goalMl: 2000,
    onboardingDone: true,
    consentShown: true,
    ...settings,
  });
}

/** Also waits for the schedule sync that the change starts. */
export async function changeSettings(services, changes) {
  await services.settings.updateSettings(changes);
  await services.reminders.syncSchedule();
}

export function addDrink(services, amountMl, loggedAt) {
  return services.entries.addEntry({ amountMl, loggedAt, source: 'custom' });
}

export function readEntries(services) {
  return services.database.readSnapshot(selectAllEntries);
}

/** Returns `[amountMl, loggedAt]` of each entry, oldest first. */
export async function readDrinks(services) {
  return (await readEntries(services)).map((entry) => [entry.amountMl, entry.loggedAt]);
}

export async function readGoals(services) {
  return (await services.settings.readSettingsWithGoals()).goals;
}

/** Returns the schema and every row, read past any injected fault. */
export async function dumpDatabase({ rawConnection }) {
  const dump = { schemaVersion: await rawConnection.selectRows('PRAGMA user_version') };
  const tables = await rawConnection.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables)
    dump[name] = await rawConnection.selectRows(`SELECT * FROM ${name}`);
  return dump;
}

export function previewText(services, text, dateOrder) {
  return services.importer.previewImport(
    services.files.selectFile(text),
    () => undefined,
    dateOrder,
  );
}

export async function importText(services, text, dateOrder) {
  const { file } = await previewText(services, text, dateOrder);
  return services.importer.commitImport(file, () => undefined);
}

export async function exportText(services, format) {
  return (await services.exporter.buildFile(format)).text;
}
