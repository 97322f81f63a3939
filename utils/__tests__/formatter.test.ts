import { createFormatter } from '../formatter';

function createTestFormatter(options) {
  return createFormatter({
    locale: 'system',
    languageTags: ['en-US'],
    uses24HourClock: false,
    timeZone: 'America/Los_Angeles',
    today: '2027-01-08',
    ...options,
  });
}

test('date key 2027-01-06 is labelled Jan 6 in Los Angeles', () => {
  expect(createTestFormatter().formatDayName('2027-01-06')).toBe('Wednesday, Jan 6');
});

test.each([
  ['en', false, '3:05 PM'],
  ['ko', false, '오후 3:05'],
  ['ko', true, '15:05'],
])('15:05 in %s with uses24HourClock=%s is %s', (locale, uses24HourClock, expected) => {
  expect(createTestFormatter({ locale, uses24HourClock }).formatTime('15:05')).toBe(expected);
});

test("a summer entry from the device's zone shows no offset in winter", () => {
  expect(createTestFormatter().formatEntryTime('2026-07-01T08:00:00-07:00')).toBe('8:00 AM');
});

test.each([
  ['system', '1.250'],
  ['en', '1,250'],
])('on a German phone, locale=%s formats 1250 as %s', (locale, expected) => {
  expect(createTestFormatter({ locale, languageTags: ['de-DE'] }).formatNumber(1250)).toBe(
    expected,
  );
});
