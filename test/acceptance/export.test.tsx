import { advanceTime, expectText, launchApp, pressControl, relaunchApp } from '@/test/support/app';
import { computeChecksum } from '@/test/support/checksum';

let services;

beforeEach(async () => {
  services = await launchApp();
  for (const label of ['Log 250 ml', 'Log 500 ml', 'Settings']) await pressControl(label);
});

test('check 11: the JSON checksum matches an independent SHA-256 of data', async () => {
  await pressControl(/^Export JSON/);
  const backup = JSON.parse(services.files.sharedFiles[0].text);

  expect(backup.data.entries).toHaveLength(2);
  expect(backup.checksum).toEqual({ algorithm: 'SHA-256', value: computeChecksum(backup.data) });
});

test('check 11: the CSV has its header and one row an entry', async () => {
  await pressControl(/^Export CSV/);
  const [header, ...rows] = services.files.sharedFiles[0].text.trimEnd().split('\n');

  expect(header).toBe('id,date,time,amount_ml,source');
  expect(rows).toHaveLength(2);
});

test('a running export shows progress and ignores further taps', async () => {
  services.files.shareFile = jest.fn(() => new Promise(() => undefined));
  await pressControl('Export JSON, Full backup');
  await pressControl('Export JSON, Preparing…');
  await pressControl(/^Export CSV/);
  expect(services.files.shareFile).toHaveBeenCalledTimes(1);
});

test('a failed export shows an error snackbar', async () => {
  services.files.shareFile = () => Promise.reject(new Error('ENOSPC'));
  await pressControl(/^Export JSON/);
  expectText("Couldn't export, try again");
});

test('a later launch deletes cached files older than an hour', async () => {
  const deleteCachedFiles = jest.spyOn(services.files, 'deleteCachedFiles');
  jest.setSystemTime(new Date('2027-01-09T10:00:00Z'));
  await relaunchApp(services);
  await advanceTime(3000);
  expect(deleteCachedFiles.mock.calls).toEqual([[Date.parse('2027-01-09T09:00:03Z')]]);
});
