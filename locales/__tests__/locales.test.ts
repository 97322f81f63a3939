import { getI18n } from '@/utils/i18n';

import { en } from '../en';
import { ko } from '../ko';

function listPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('each Korean text has the placeholders of its English text', () => {
  expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', 1, 'Add 1 drink'],
  ['en', 1200, 'Add 1,200 drinks'],
  ['ko', 1, '기록 1개 추가'],
])('without Intl.PluralRules, %s with count=%i is %j', (locale, count, expected) => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const text = getI18n(locale, []).t('import.add', { count });
  Intl.PluralRules = PluralRules;

  expect(text).toBe(expected);
});
