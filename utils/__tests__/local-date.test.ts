import { getMonthGridRange, getWeekRange, isLocalDate } from '../local-date';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-8', false],
  ['', false],
])('isLocalDate(%j) is %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

test.each([
  [0, '2027-01-03', '2027-01-09'],
  [1, '2026-12-28', '2027-01-03'],
])(
  'with weekStartsOn=%i, the week of Sunday, Jan 3 is %s to %s',
  (weekStartsOn, startDate, endDate) => {
    expect(getWeekRange('2027-01-03', weekStartsOn)).toEqual({ startDate, endDate });
  },
);

test('a month grid covers whole weeks', () => {
  expect(getMonthGridRange('2027-01-08', 0)).toEqual({
    startDate: '2026-12-27',
    endDate: '2027-02-06',
  });
});
