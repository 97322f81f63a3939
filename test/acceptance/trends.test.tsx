import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  expectNoText,
  expectText,
  launchApp,
  listLabels,
  pressControl,
  simulateEvent,
  waitUntilIdle,
} from '@/test/support/app';
import { addDrink } from '@/test/support/services';

async function openTrends(totalsByDate) {
  await launchApp({
    prepare: async (services) => {
      for (const [date, totalMl] of Object.entries(totalsByDate))
        await addDrink(services, totalMl, `${date}T09:00:00+09:00`);
    },
  });
  await pressControl('Trends');
}

function listBarLabels() {
  return listLabels(/ml of 2,000 ml/);
}

const FULL_WEEK = { '2027-01-02': 2000, '2027-01-05': 2500, '2027-01-08': 1000 };

test('check 10: entries on 3 of 7 days, 2 of them at goal', async () => {
  await openTrends(FULL_WEEK);
  expectText('2 of 7');
  expectText('786 ml');
  expectNoText('Trends fill in as you log');
});

test('a first entry 4 days ago clips the chart and the average, but not the day count', async () => {
  await openTrends({ '2027-01-04': 2000, '2027-01-05': 2500, '2027-01-08': 1000 });
  expectText('2 of 7');
  expectText('1,100 ml');
  expectText('Trends fill in as you log');
  expect(listBarLabels()).toHaveLength(5);
});

test('the 30-day range has 30 bars', async () => {
  await openTrends({ '2026-11-01': 500, ...FULL_WEEK });
  await pressControl('30 days');
  expectText('2 of 30');
  expect(listBarLabels()).toHaveLength(30);
});

test("tapping a bar shows that day's figures", async () => {
  await openTrends(FULL_WEEK);
  await pressControl('Tuesday, Jan 5, 2,500 ml of 2,000 ml, Goal reached');
  expect(screen.getByTestId('day-detail')).toHaveTextContent(/Tuesday, Jan 52,500 ml of 2,000 ml/);
});

test('dragging selects the bar under the finger', async () => {
  await openTrends(FULL_WEEK);
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 280 } },
  });
  await waitUntilIdle();
  await simulateEvent(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { x: 5 },
      { x: 15 },
      { x: 50 },
      { x: 50 },
    ]),
  );
  expect(screen.getByTestId('day-detail')).toHaveTextContent(/Sunday, Jan 3/);
});

test('with no entries, a button leads to Today', async () => {
  await openTrends({});
  await pressControl('Go to Today');
  expectText('0 ml of 2,000 ml · 2,000 ml left');
});
