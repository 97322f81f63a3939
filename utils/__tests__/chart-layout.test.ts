import { computeChartLayout } from '../chart-layout';

test.each([
  [15_000, 250, [0, 5000, 10_000, 15_000]],
  [0, 250, [0, 100, 200, 300]],
  [2450, 2000, [0, 1000, 2000, 3000]],
  [150, 10_000, [0, 2500, 5000, 7500, 10_000]],
])('a total of %i with a goal of %i has ticks %j', (totalMl, goalMl, expected) => {
  const { ticks } = computeChartLayout([{ totalMl, goalMl }], 280);
  expect(ticks.map((tick) => tick.valueMl)).toEqual(expected);
});

test('the goal line steps where the goal changed', () => {
  const days = [1000, 2000].map((goalMl) => ({ totalMl: 0, goalMl }));
  expect(computeChartLayout(days, 200).goalPath).toBe('M0 106H100V18H200');
});
