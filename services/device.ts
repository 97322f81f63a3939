import type { HostInstance } from 'react-native';

import type { Weekday } from '@/utils/local-date';
import type { Unsubscribe } from '@/utils/observable';

export type DevicePreferences = {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  weekStartsOn: Weekday;
  fontScale: number;
};

/** The operating system features that screens use, other than files and notifications. */
export type Device = {
  appVersion: string;
  getPreferences: () => DevicePreferences;
  isInForeground: () => boolean;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  hideSplashScreen: () => void;
  playHapticTick: () => void;
  announceText: (text: string) => void;
  moveAccessibilityFocus: (view: HostInstance) => void;
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<unknown>;
};
