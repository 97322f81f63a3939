import type { Device, DevicePreferences } from '@/services/device';
import { createEmitter } from '@/utils/observable';

export type FakeDevice = Device & {
  preferences: DevicePreferences;
  appState: 'active' | 'background';
  enterForeground: () => void;
  isSplashVisible: boolean;
  hapticTickCount: number;
  announcements: string[];
  focusedViews: unknown[];
  openedUrls: string[];
};

export function createFakeDevice(): FakeDevice {
  const foregroundEvents = createEmitter();
  const fake: FakeDevice = {
    preferences: { languageTags: ['en-US'], uses24HourClock: false, weekStartsOn: 0, fontScale: 1 },
    appState: 'active',
    enterForeground: () => {
      fake.appState = 'active';
      foregroundEvents.emit();
    },
    isSplashVisible: true,
    hapticTickCount: 0,
    announcements: [],
    focusedViews: [],
    openedUrls: [],

    appVersion: '1.2.3',
    getPreferences: () => ({ ...fake.preferences }),
    isInForeground: () => fake.appState === 'active',
    subscribeToForeground: foregroundEvents.subscribe,
    hideSplashScreen: () => {
      fake.isSplashVisible = false;
    },
    playHapticTick: () => {
      fake.hapticTickCount += 1;
    },
    announceText: (text) => void fake.announcements.push(text),
    moveAccessibilityFocus: (view) => void fake.focusedViews.push(view),
    openSystemSettings: async () => void fake.openedUrls.push('app-settings:'),
    openUrl: async (url) => fake.openedUrls.push(url),
  };
  return fake;
}
