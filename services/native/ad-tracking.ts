import {
  getAdvertisingId,
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import type { AdTracking } from '../ads';

// Android always reports the permission as granted. Its opt-out zeroes the advertising ID, which
// getAdvertisingId returns as null.
export const nativeAdTracking: AdTracking = {
  requestPermission: requestTrackingPermissionsAsync,
  getAdvertisingId: async () => {
    const { granted } = await getTrackingPermissionsAsync();
    return granted ? getAdvertisingId() : null;
  },
};
