import type { Device } from '@/services/device';
import { nativeDevice } from '@/services/native/native-device';
import type { Weekday } from '@/utils/local-date';
import { getCalendars } from 'expo-localization';

import { emulateFontScale } from './font-scale';
import { showSystemDialog } from './system-dialog';

/** The `fontScale` query parameter stands in for the system's text size, as in `/?fontScale=2`. */
export function createBrowserDevice(): Device {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
  if (fontScale !== 1) emulateFontScale(fontScale);

  return {
    ...nativeDevice,
    getPreferences: () => ({
      ...nativeDevice.getPreferences(),
      // Browsers number Monday as 1 and Sunday as 7.
      weekStartsOn: ((getCalendars()[0].firstWeekday ?? 7) % 7) as Weekday,
      fontScale,
    }),
    // A browser announces role="alert" and manages dialog focus by itself.
    announceText: () => undefined,
    moveAccessibilityFocus: () => undefined,
    openSystemSettings: async () => {
      await showSystemDialog('System settings', 'Set the permission in the dev panel.', ['OK']);
    },
  };
}
