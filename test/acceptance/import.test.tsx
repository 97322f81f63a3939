import { screen } from '@testing-library/react-native';

import { isCommit } from '@/test/fakes/sql-faults';
import { expectText, launchApp, listLabels, pressControl } from '@/test/support/app';
import { readDrinks, readEntries, readFixture } from '@/test/support/services';

async function pickFromSettings(text) {
  const services = await launchApp();
  services.files.selectFile(text);
  await pressControl('Settings');
  await pressControl(/^Import, /);
  return services;
}

async function pickFromSetup(fileName) {
  const services = await launchApp({ isSetupDone: false });
  services.files.selectFile(readFixture(fileName));
  await pressControl('Restore from a backup');
  return services;
}

test('the preview shows the source, the dates and the counts, and writes nothing', async () => {
  const services = await pickFromSettings(readFixture('waterminder.csv'));

  expectText('WaterMinder');
  expectText('Mar 8, 2026 – Apr 16, 2026');
  expect(screen.getByTestId('import-newCount')).toHaveTextContent('New drinks4');
  expect(await readEntries(services)).toEqual([]);
});

test('confirmed drinks appear in History', async () => {
  await pickFromSettings(readFixture('waterminder.csv'));
  for (const label of ['Add 4 drinks', 'Done', 'History']) await pressControl(label);
  expectText('1,600 ml of 2,000 ml');
});

test('the preview says how ounces were read', async () => {
  await pickFromSettings(readFixture('waterminder-oz.csv'));
  expectText(/US fluid ounces/);
});

test('an unreadable row is listed with its number and cause', async () => {
  await pickFromSettings('date,time,amount_ml\n2026-03-08,09:00,250\n2026-03-08,25:00,250');
  expectText('Row 3');
  expectText("The time can't be read");
});

test('an ambiguous date order is asked', async () => {
  const services = await pickFromSettings('date,time,amount_ml\n8.03.2026,09:00,250');
  await pressControl('Aug 3, 2026, Month first');
  await pressControl('Add 1 drink');
  expect(await readDrinks(services)).toEqual([[250, '2026-08-03T09:00:00+09:00']]);
});

test('after a refused file, another can be chosen', async () => {
  const { files } = await pickFromSettings(readFixture('backup-v1-bad-checksum.json'));
  expectText('This backup was changed or damaged after it was exported.');

  files.selectFile(readFixture('backup-v1.json'));
  await pressControl('Choose another file');
  expectText('Add 3 drinks');
});

test('a picker failure is shown as an unreadable file', async () => {
  const { files } = await launchApp({ isSetupDone: false });
  files.pickFile = () => Promise.reject(new Error('ERR_FAILED_TO_READ_DOCUMENT'));
  await pressControl('Restore from a backup');
  expectText(/The file couldn't be read/);
});

test('a cancelled picker stays on the screen', async () => {
  await launchApp({ isSetupDone: false });
  await pressControl('Restore from a backup');
  expectText('Welcome to Mogeum');
});

test('a failed import says so and works on retry', async () => {
  const { sqlFaults } = await pickFromSettings(readFixture('export.csv'));
  sqlFaults.shouldFail = isCommit;
  await pressControl('Add 3 drinks');
  expectText("Couldn't save, try again");

  sqlFaults.shouldFail = () => false;
  await pressControl('Add 3 drinks');
  expectText('3 drinks added');
});

test('a backup restored during Setup completes it', async () => {
  await pickFromSetup('backup-v1.json');
  for (const label of ['Add 3 drinks', 'Done', 'No thanks']) await pressControl(label);

  expectText('0 ml of 2,200 ml · 2,200 ml left');
  expect(listLabels(/^Log /)).toEqual(['Log 200 ml', 'Log 300 ml', 'Log 500 ml']);
});

test('consent is asked only after the restore result is closed', async () => {
  const { consent } = await pickFromSetup('backup-v1.json');
  await pressControl('Add 3 drinks');
  expect(consent.isFormOpen.getValue()).toBe(false);

  await pressControl('Done');
  expectText('Your privacy choices');
});

test('Setup continues after a CSV is imported', async () => {
  const services = await pickFromSetup('export.csv');
  await pressControl('Add 3 drinks');
  await pressControl('Done');

  expectText('Welcome to Mogeum');
  expect(await readEntries(services)).toHaveLength(3);
});
