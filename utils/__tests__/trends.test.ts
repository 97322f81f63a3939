import { computeTrend, getTrendRange } from '../trends';

const GOALS = [{ effectiveDate: '2027-01-01', goalMl: 2000 }];
const RANGE = getTrendRange('2027-01-08', 7);

test('the average rounds halves up', () => {
  const totals = [{ date: '2027-01-07', totalMl: 501, count: 1 }];
  expect(
    computeTrend({ range: RANGE, totals, firstEntryDate: '2027-01-07' }, GOALS).averageMl,
  ).toBe(251);
});

test('a first entry dated after today leaves one empty day', () => {
  const trend = computeTrend({ range: RANGE, totals: [], firstEntryDate: '2027-01-09' }, GOALS);
  expect(trend).toMatchObject({ averageMl: 0, days: [{ date: '2027-01-08', totalMl: 0 }] });
});
