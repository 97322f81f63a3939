import { parseMilliliterCell, parseOunceCell } from '../amount-cell';
import { detectDateOrder, parseDateCell } from '../date-cell';
import { AmbiguousDateOrderError, ImportRowError } from '../errors';
import { parseOffsetCell, parseTimeCell } from '../time-cell';

describe('amounts', () => {
  test.each([
    '1300',
    '1,300',
    '1.300',
    '1 300',
    "1'300",
    '1300.0',
    '1.300,00',
    '1,300.00',
    '1.30E+03',
    '1300 ml',
  ])('%j is 1300 ml', (text) => {
    expect(parseMilliliterCell(text)).toBe(1300);
  });

  test.each(['', 'abc', '-250', '1,300,000', '1.3 l', '=1+1'])('%j is refused', (text) => {
    expect(() => parseMilliliterCell(text)).toThrow(ImportRowError);
  });

  test.each(['8.454', '8,454'])('%j oz is a decimal', (text) => {
    expect(Math.round(parseOunceCell(text))).toBe(250);
  });
});

describe('dates', () => {
  test.each([
    '2026-03-08',
    '2026/3/8',
    '2026. 3. 8.',
    '2026년 3월 8일',
    '20260308',
    '46089',
    '8.03.2026',
    '8/3/26',
    '08-Mar-26',
    '8 March 2026',
    'Sunday, March 8, 2026',
    'Mar 8, 2026',
  ])('%j is March 8, 2026', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBe('2026-03-08');
  });

  test.each(['', '2026-02-30', '1899-12-30', '8 Foo 2026', '26. 3. 8.', '########'])(
    '%j is refused',
    (text) => {
      expect(() => parseDateCell(text, 'dayFirst')).toThrow(ImportRowError);
    },
  );

  test.each([
    [['8.03.2026', '16.04.2026'], 'dayFirst'],
    [['3/8/26', '4/16/26'], 'monthFirst'],
  ])('%j proves %s', (texts, expected) => {
    expect(detectDateOrder(texts)).toBe(expected);
  });

  test.each([[['8.03.2026']], [['8/3/26', '16/4/26', '4/16/26']], [['8/3/26', '99/3/26']]])(
    '%j is ambiguous',
    (texts) => {
      expect(() => detectDateOrder(texts)).toThrow(AmbiguousDateOrderError);
    },
  );

  test('a date with one reading needs no question', () => {
    expect(() => detectDateOrder(['3/3/26'])).not.toThrow();
  });
});

describe('times', () => {
  test.each([
    ['8:05', '08:05:00'],
    ['23:50:07.250', '23:50:07'],
    ['12:05 AM', '00:05:00'],
    ['12:05 p.m.', '12:05:00'],
    ['01:40:00 PM', '13:40:00'],
    ['오후 3:05', '15:05:00'],
    ['오전 8시 5분', '08:05:00'],
  ])('%j is %s', (text, expected) => {
    expect(parseTimeCell(text)).toBe(expected);
  });

  test.each(['', '24:00', '8:60', '13:00 PM', '15:00.0', '8'])('%j is refused', (text) => {
    expect(() => parseTimeCell(text)).toThrow(ImportRowError);
  });

  test.each([
    ['UTC+0900', 540],
    ['UTC-0330', -210],
  ])('offset %j is %i minutes', (text, expected) => {
    expect(parseOffsetCell(text)).toBe(expected);
  });
});
