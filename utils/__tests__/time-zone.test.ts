import { createZonedTimestamp, moveTimestamp, resolveWallClock } from '../time-zone';

test.each([
  ['2027-01-08T15:30:00Z', 'Asia/Seoul', '2027-01-09T00:30:00+09:00'],
  ['2027-01-08T00:00:00Z', 'UTC', '2027-01-08T00:00:00+00:00'],
  ['2027-01-08T00:00:00Z', 'Asia/Kathmandu', '2027-01-08T05:45:00+05:45'],
  ['2027-01-08T00:00:00Z', 'America/St_Johns', '2027-01-07T20:30:00-03:30'],
  ['2027-03-28T00:59:59Z', 'Europe/Berlin', '2027-03-28T01:59:59+01:00'],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', '2027-03-28T03:00:00+02:00'],
])('%s in %s is %s', (instant, timeZone, expected) => {
  expect(createZonedTimestamp(Date.parse(instant), timeZone)).toBe(expected);
});

describe('resolveWallClock', () => {
  test.each([
    ["takes the zone's offset at that time", '2026-07-01', '2026-07-01T02:30:00+02:00'],
    ['moves a skipped time forward', '2027-03-28', '2027-03-28T03:30:00+02:00'],
    ['takes the earlier instant of a repeated time', '2027-10-31', '2027-10-31T02:30:00+02:00'],
  ])('%s', (_name, date, expected) => {
    expect(resolveWallClock({ date, time: '02:30' }, 'Europe/Berlin')).toBe(expected);
  });

  test('takes the new offset later on a transition day', () => {
    expect(resolveWallClock({ date: '2027-03-14', time: '09:00' }, 'America/Los_Angeles')).toBe(
      '2027-03-14T09:00:00-07:00',
    );
  });
});

describe('moveTimestamp on a device in Berlin', () => {
  test.each([
    [
      'keeps the seconds of an unmoved time',
      '2027-01-08T09:05:37+01:00',
      '2027-01-08',
      '09:05',
      '2027-01-08T09:05:37+01:00',
    ],
    [
      "keeps another zone's offset",
      '2027-01-08T09:00:00+09:00',
      '2027-07-01',
      '10:00',
      '2027-07-01T10:00:00+09:00',
    ],
    [
      'follows the zone across DST',
      '2027-03-29T09:00:00+02:00',
      '2027-03-27',
      '09:00',
      '2027-03-27T09:00:00+01:00',
    ],
    [
      'keeps the offset within a repeated hour',
      '2027-10-31T02:30:00+01:00',
      '2027-10-31',
      '02:40',
      '2027-10-31T02:40:00+01:00',
    ],
  ])('%s', (_name, timestamp, date, time, expected) => {
    expect(moveTimestamp(timestamp, { date, time }, 'Europe/Berlin')).toBe(expected);
  });
});
