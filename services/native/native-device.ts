import Constants from 'expo-constants';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AccessibilityInfo, AppState, PixelRatio, Platform } from 'react-native';

import type { Weekday } from '@/utils/local-date';

import type { Device } from '../device';
import { logFailure } from '../log-failure';

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',

  getPreferences: () => {
    const [calendar] = getCalendars();
    return {
      languageTags: getLocales().map((locale) => locale.languageTag),
      uses24HourClock: calendar.uses24hourClock ?? false,
      // expo-localization numbers Sunday as 1.
      weekStartsOn: ((calendar.firstWeekday ?? 1) - 1) as Weekday,
      fontScale: PixelRatio.getFontScale(),
    };
  },

  isInForeground: () => AppState.currentState === 'active',

  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  playHapticTick: () => {
    // On Android, selectionAsync drives the vibrator and ignores the touch feedback setting.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    feedback.catch(logFailure);
  },

  hideSplashScreen,
  // Queued, so that VoiceOver does not drop it while reading the control that was activated.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  openSystemSettings: openSettings,
  openUrl: openURL,
};
