import { createInstance, type i18n as I18n } from 'i18next';

import { en } from '@/locales/en';
import { ko } from '@/locales/ko';
import type { Language, LocaleSetting } from '@/types/model';

import { memoizeByArguments } from './memoize';

export const TRANSLATIONS = { en, ko };

/** For `system`, returns the first supported language in `deviceTags`, or English. */
export function resolveLanguage(locale: LocaleSetting, deviceTags: string[]): Language {
  if (locale !== 'system') return locale;
  const codes = deviceTags.map((tag) => tag.split('-')[0]);
  return codes.find((code) => code === 'en' || code === 'ko') ?? 'en';
}

/** For `system`, numbers follow the device's locale even where the app lacks its language. */
export function resolveNumberLocale(locale: LocaleSetting, deviceTags: string[]): string {
  return locale === 'system' ? (deviceTags[0] ?? 'en') : locale;
}

export const getNumberFormat = memoizeByArguments(
  (numberLocale: string) => new Intl.NumberFormat(numberLocale),
);

const getI18nInstance = memoizeByArguments((language: Language, numberLocale: string): I18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('integer', (value: number) =>
    getNumberFormat(numberLocale).format(value),
  );
  return instance;
});

/** Each instance has a fixed language, so screens and the headless task share no mutable state. */
export function getI18n(locale: LocaleSetting, deviceTags: string[]): I18n {
  return getI18nInstance(
    resolveLanguage(locale, deviceTags),
    resolveNumberLocale(locale, deviceTags),
  );
}
