import type { AdsProvider, Banner } from '@/services/ads';
import type { ConsentService } from '@/services/consent';

export const FAKE_BEHAVIORS = ['succeed', 'fail', 'hang'] as const;
type FakeBehavior = (typeof FAKE_BEHAVIORS)[number];

export type FakeAds = AdsProvider & {
  banner: Banner;
  bannerBehavior: FakeBehavior;
  consentBehavior: FakeBehavior;
  loadCount: number;
};

async function applyBehavior(behavior: FakeBehavior): Promise<void> {
  if (behavior === 'fail') throw new Error('FakeAds failed: behavior=fail');
  if (behavior === 'hang') await new Promise(() => undefined);
}

export function createFakeAds(consent: ConsentService): FakeAds {
  const fake: FakeAds = {
    banner: {
      title: 'Example bottle, 500 ml',
      text: 'Insulated steel, in six colors',
      linkUrl: 'https://example.com/',
    },
    bannerBehavior: 'succeed',
    consentBehavior: 'succeed',
    loadCount: 0,

    requestConsent: async () => {
      await applyBehavior(fake.consentBehavior);
      if (!(await consent.hasChoices())) await consent.showForm();
    },
    loadBanner: async () => {
      fake.loadCount += 1;
      await applyBehavior(fake.bannerBehavior);
      return fake.banner;
    },
    openPrivacyOptions: consent.showForm,
  };
  return fake;
}
