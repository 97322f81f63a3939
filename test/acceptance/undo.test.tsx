import { isCommit } from '@/test/fakes/sql-faults';
import {
  advanceTime,
  expectNoText,
  expectText,
  launchApp,
  listEntryLabels,
  pickValue,
  pressControl,
} from '@/test/support/app';
import { addDrink, readEntries } from '@/test/support/services';

test('check 3: Undo within 8 seconds removes the entry and restores the totals', async () => {
  await launchApp();
  await pressControl('Log 250 ml');
  await advanceTime(7000);
  await pressControl('Undo');

  expect(listEntryLabels()).toEqual([]);
  expectText('0 ml of 2,000 ml · 2,000 ml left');
});

test('the snackbar disappears after 8 seconds', async () => {
  await launchApp();
  await pressControl('Log 250 ml');
  await advanceTime(7600);
  expectNoText('Undo');
});

test('Undo survives navigation', async () => {
  const services = await launchApp();
  await pressControl('Log 250 ml');
  await pressControl('Trends');
  await pressControl('Undo');
  expect(await readEntries(services)).toEqual([]);
});

test('Undo restores an entry deleted in the form', async () => {
  await launchApp({ prepare: (services) => addDrink(services, 250) });
  await pressControl('250 ml, 3:41 PM');
  await pressControl('Delete');
  await pressControl('Delete entry');
  expectText('Deleted 250 ml');

  await pressControl('Undo');
  expect(listEntryLabels()).toEqual(['250 ml, 3:41 PM']);
});

test('the snackbar names a date other than today', async () => {
  await launchApp();
  await pressControl('Custom');
  await pickValue('Date', '2027-01-05');
  await pressControl('Save');
  expectText('Logged 200 ml on Jan 5');
});

test('a failed Undo says so and works on retry', async () => {
  const { sqlFaults } = await launchApp();
  await pressControl('Log 250 ml');
  await advanceTime(7000);
  sqlFaults.shouldFail = isCommit;
  await pressControl('Undo');
  expectText("Couldn't save, try again");

  sqlFaults.shouldFail = () => false;
  await advanceTime(3000);
  await pressControl('Undo');
  expect(listEntryLabels()).toEqual([]);
});
