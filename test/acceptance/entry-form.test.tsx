import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { isCommit } from '@/test/fakes/sql-faults';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  getButton,
  getField,
  launchApp,
  listEntryLabels,
  listLabels,
  pickValue,
  pressControl,
  simulateEvent,
} from '@/test/support/app';
import { addDrink, readDrinks, readEntries } from '@/test/support/services';

const RANGE_MESSAGE = 'Enter a whole number from 1 to 5,000 ml.';

describe('Custom Amount', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await pressControl('Custom');
  });

  async function saveAmount(text) {
    fillField('Amount', text);
    await pressControl('Save');
  }

  test('check 5: 0 and 6000 are refused, then 330 is saved', async () => {
    await saveAmount('0');
    expectText(RANGE_MESSAGE);
    await saveAmount('6000');
    expectText(RANGE_MESSAGE);
    await saveAmount('330');

    expectNoText('Custom amount');
    expect(await readEntries(services)).toMatchObject([{ amountMl: 330, source: 'custom' }]);
  });

  test('a time in the future is refused', async () => {
    await pickValue('Time', '15:42');
    await pressControl('Save');

    expectText("Choose a time that isn't in the future.");
    expect(await readEntries(services)).toEqual([]);
  });

  test('a past date and time are saved', async () => {
    await pickValue('Date', '2027-01-05');
    await pickValue('Time', '22:30');
    await saveAmount('330');
    expect(await readDrinks(services)).toEqual([[330, '2027-01-05T22:30:00+09:00']]);
  });

  test('an untouched time is the time of Save', async () => {
    await advanceTime(120_000);
    await saveAmount('330');
    expect(listEntryLabels()).toEqual(['330 ml, 3:43 PM']);
  });

  test('a double tap on Save is one entry', async () => {
    fireEvent.press(getButton('Save'));
    await advanceTime(50);
    await pressControl('Save');
    expect(await readEntries(services)).toHaveLength(1);
  });

  test('a failed save keeps the form and its input for a retry', async () => {
    services.sqlFaults.shouldFail = isCommit;
    await saveAmount('330');
    expectText("Couldn't save, try again");

    services.sqlFaults.shouldFail = () => false;
    await pressControl('Save');
    expect(listEntryLabels()).toEqual(['330 ml, 3:41 PM']);
  });

  test('the three latest distinct custom amounts are offered', async () => {
    for (const text of ['100', '350', '330', '750', '330']) {
      await saveAmount(text);
      await pressControl('Custom');
    }
    expect(listLabels(/^Use /)).toEqual(['Use 330 ml', 'Use 750 ml', 'Use 350 ml']);
  });

  test('dragging down closes an untouched form', async () => {
    await simulateEvent(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { translationY: 0 },
        { translationY: 200 },
      ]),
    );
    expectNoText('Custom amount');
  });

  test('the backdrop asks before discarding typed text', async () => {
    fillField('Amount', '330');
    await simulateEvent(
      screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }).props
        .onResponderRelease,
    );
    await pressControl('Keep editing');
    expect(getField('Amount')).toHaveDisplayValue('330');
  });
});

describe('Edit Entry', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({
      prepare: (created) => addDrink(created, 250, '2027-01-08T09:05:37+09:00'),
    });
    await pressControl('250 ml, 9:05 AM');
  });

  test('check 6: editing 250 to 150, then deleting, lowers the total each time', async () => {
    fillField('Amount', '150');
    await pressControl('Save');
    expectText('150 ml of 2,000 ml · 1,850 ml left');

    await pressControl('150 ml, 9:05 AM');
    await pressControl('Delete');
    await pressControl('Delete entry');
    expectText('0 ml of 2,000 ml · 2,000 ml left');
  });

  test('changing only the amount leaves loggedAt identical', async () => {
    fillField('Amount', '150');
    await pressControl('Save');
    expect(await readDrinks(services)).toEqual([[150, '2027-01-08T09:05:37+09:00']]);
  });

  test('declining the confirmation keeps the entry', async () => {
    await pressControl('Delete');
    await pressControl('Keep entry');
    expect(await readEntries(services)).toHaveLength(1);
  });

  test('Cancel saves nothing', async () => {
    fillField('Amount', '150');
    await pressControl('Cancel');
    expect(listEntryLabels()).toEqual(['250 ml, 9:05 AM']);
  });
});
