import { fireEvent, screen } from '@testing-library/react-native';

import { isCommit } from '@/test/fakes/sql-faults';
import {
  expectText,
  fillField,
  finishDefaultSetup,
  getButton,
  getField,
  launchApp,
  listLabels,
  pressControl,
} from '@/test/support/app';
import { readGoals } from '@/test/support/services';

test('check 1: Setup with goal 1800 and presets 200/300/500 opens an empty Today', async () => {
  await launchApp({ isSetupDone: false });
  await pressControl('Continue');
  fillField('Daily goal', '1800');
  await pressControl('Continue');
  fillField('Quick amount 1', '200');
  fillField('Quick amount 2', '300');
  await pressControl('Finish');
  await pressControl('No thanks');

  expectText('0 ml of 1,800 ml · 1,800 ml left');
  expect(listLabels(/^Log /)).toEqual(['Log 200 ml', 'Log 300 ml', 'Log 500 ml']);
  expectText('No drinks recorded today. Tap an amount above to start.');
});

test('a goal below the minimum is refused with the range', async () => {
  await launchApp({ isSetupDone: false });
  await pressControl('Continue');
  fillField('Daily goal', '200');
  await pressControl('Continue');

  expectText('Enter a whole number from 250 to 10,000 ml.');
});

test('Back keeps the typed goal', async () => {
  await launchApp({ isSetupDone: false });
  await pressControl('Continue');
  fillField('Daily goal', '1800');
  await pressControl('Continue');
  await pressControl('Back');

  expect(getField('Daily goal')).toHaveDisplayValue('1800');
});

test('step 3 previews a preset as it is edited', async () => {
  await launchApp({ isSetupDone: false });
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Increase: Quick amount 1');

  expect(screen.getByTestId('preset-preview')).toHaveTextContent('160ml250ml500ml');
});

test('Finish stores the first goal record, effective today', async () => {
  const services = await launchApp({ isSetupDone: false });
  await finishDefaultSetup();

  expect(await readGoals(services)).toEqual([{ effectiveDate: '2027-01-08', goalMl: 2000 }]);
});

test('a double tap on Finish is one write', async () => {
  const services = await launchApp({ isSetupDone: false });
  const updateSettings = jest.spyOn(services.settings, 'updateSettings');
  await pressControl('Continue');
  await pressControl('Continue');
  fireEvent.press(getButton('Finish'));
  await pressControl('Finish');

  expect(updateSettings).toHaveBeenCalledTimes(1);
});

test('a failed Finish says so and works on retry', async () => {
  const { sqlFaults } = await launchApp({ isSetupDone: false });
  sqlFaults.shouldFail = isCommit;
  await finishDefaultSetup();
  expectText("Couldn't save, try again");

  sqlFaults.shouldFail = () => false;
  await pressControl('Finish');
  expectText('0 ml of 2,000 ml · 2,000 ml left');
});
