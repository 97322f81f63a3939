import { joinHangulSyllables } from '../hangul';

test('a Korean word is joined, and the space between words is not', () => {
  expect(joinHangulSyllables('250ml를 기록').replaceAll('\u2060', '+')).toBe('250ml+를 기+록');
});

test('English is unchanged', () => {
  expect(joinHangulSyllables('Logged 250 ml')).toBe('Logged 250 ml');
});
