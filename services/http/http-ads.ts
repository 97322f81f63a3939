import * as v from 'valibot';

import { resolveLanguage } from '@/utils/i18n';

import type { AdsProvider, AdTracking, Banner } from '../ads';
import type { CoreServices } from '../core-services';
import { postJson } from './post-json';

const httpsUrlSchema = v.pipe(v.string(), v.startsWith('https://'), v.url());

const bannerSchema: v.GenericSchema<Banner> = v.object({
  title: v.pipe(v.string(), v.nonEmpty(), v.maxLength(80)),
  text: v.pipe(v.string(), v.maxLength(160)),
  imageUrl: v.optional(httpsUrlSchema),
  linkUrl: httpsUrlSchema,
});

type Options = { url: string | undefined; tracking: AdTracking; timeoutMs?: number };

/** With `url` unset, the provider makes no request. */
export function createHttpAds(
  { consent, settings, device }: CoreServices,
  { url, tracking, timeoutMs }: Options,
): AdsProvider {
  async function openPrivacyOptions(): Promise<void> {
    await consent.showForm();
    const { personalizedAds } = await settings.readSettings();
    if (personalizedAds) await tracking.requestPermission();
  }

  return {
    openPrivacyOptions,

    requestConsent: async () => {
      if (!(await consent.hasChoices())) await openPrivacyOptions();
    },

    loadBanner: async () => {
      if (!url) return null;
      const { consentShown, personalizedAds, locale } = await settings.readSettings();
      if (!consentShown) return null;

      const advertisingId = personalizedAds ? await tracking.getAdvertisingId() : null;
      const language = resolveLanguage(locale, device.getPreferences().languageTags);
      const request = advertisingId
        ? { language, personalized: true, advertisingId }
        : { language, personalized: false };
      const responseBody = await postJson(url, request, timeoutMs);
      if (responseBody === '') return null;

      const banner = v.parse(bannerSchema, JSON.parse(responseBody));
      // The platform's image loader stores cookies, which would identify the device.
      return request.personalized ? banner : { ...banner, imageUrl: undefined };
    },
  };
}
