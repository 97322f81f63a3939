export type Banner = { title: string; text: string; imageUrl?: string; linkUrl: string };

export type AdsProvider = {
  /** Shows the consent form, unless the user has answered it. */
  requestConsent: () => Promise<void>;
  /** Resolves to null when there is no banner to show. */
  loadBanner: () => Promise<Banner | null>;
  openPrivacyOptions: () => Promise<void>;
};

/** The platform's own control over ad tracking. */
export type AdTracking = {
  requestPermission: () => Promise<unknown>;
  /** Resolves to null when the platform does not permit tracking. */
  getAdvertisingId: () => Promise<string | null>;
};
