import { isCommit } from '@/test/fakes/sql-faults';
import {
  expectText,
  fillField,
  launchApp,
  listEntryLabels,
  listLabels,
  pressControl,
  simulateEvent,
} from '@/test/support/app';
import { addDrink } from '@/test/support/services';

test('a new goal applies to Today', async () => {
  await launchApp();
  await pressControl('Settings');
  await pressControl('Daily goal, 2,000 ml');
  fillField('Daily goal', '2,500');
  await pressControl('Save');
  await pressControl('Today');
  expectText('0 ml of 2,500 ml · 2,500 ml left');
});

test('a failed goal change is shown in its sheet', async () => {
  const { sqlFaults } = await launchApp();
  sqlFaults.shouldFail = isCommit;
  for (const label of ['Settings', 'Daily goal, 2,000 ml', 'Save']) await pressControl(label);
  expectText("Couldn't save, try again");
});

test('quick amounts can be duplicates', async () => {
  await launchApp();
  await pressControl('Settings');
  await pressControl(/^Quick amounts, /);
  fillField('Quick amount 1', '250');
  await pressControl('Save');
  await pressControl('Today');
  expect(listLabels(/^Log /)).toEqual(['Log 250 ml', 'Log 250 ml', 'Log 500 ml']);
});

test('choosing Korean applies at once', async () => {
  await launchApp({ prepare: (services) => addDrink(services, 1250) });
  for (const label of ['Settings', 'Language, System', '한국어', '오늘']) await pressControl(label);

  expectText('1월 8일 (금)');
  expectText('2,000ml 중 1,250ml · 750ml 남음');
  expect(listEntryLabels()).toEqual(['1,250ml, 오후 3:41']);
});

test("System follows a change of the phone's language", async () => {
  const { device } = await launchApp();
  device.preferences.languageTags = ['ko-KR'];
  await simulateEvent(device.enterForeground);
  expectText('직접 입력');
});

test('About shows the disclaimer and the version', async () => {
  await launchApp();
  await pressControl('Settings');
  await pressControl('About');
  expectText('Not a medical device. It gives no medical or nutritional advice.');
  expectText('Version 1.2.3');
});
