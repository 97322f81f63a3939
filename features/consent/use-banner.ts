import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useHasBeenInForeground } from '@/hooks/use-has-been-in-foreground';
import { useServices } from '@/hooks/use-services';
import type { AdsProvider, Banner } from '@/services/ads';
import { logFailure } from '@/services/log-failure';

const BANNER_QUERY_KEY = ['banner'];

async function loadBannerAfterConsent(ads: AdsProvider): Promise<Banner | null> {
  try {
    await ads.requestConsent();
    return await ads.loadBanner();
  } catch (error) {
    logFailure(error);
    return null;
  }
}

/** Runs the consent flow, then loads one banner a launch. Null while loading and on failure. */
export function useBanner(): Banner | null {
  const { ads } = useServices();
  // A restore completes Setup while the Import screen is still on top.
  const isFocused = useIsFocused();
  // A request during a background launch would reveal the time of a notification entry.
  const hasBeenInForeground = useHasBeenInForeground();
  const { data } = useQuery({
    queryKey: BANNER_QUERY_KEY,
    queryFn: () => loadBannerAfterConsent(ads),
    enabled: isFocused && hasBeenInForeground,
  });
  return data ?? null;
}

/** Returns a function that reopens the consent form, then reloads the banner under its choices. */
export function usePrivacyOptions(): () => Promise<void> {
  const { ads } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await ads.openPrivacyOptions().catch(logFailure);
    await queryClient.resetQueries({ queryKey: BANNER_QUERY_KEY });
  };
}
