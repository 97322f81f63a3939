import { replaceEqualDeep } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useClockValue } from '@/hooks/use-clock-value';
import { DeviceStateContext } from '@/hooks/use-device-state';
import { useServices } from '@/hooks/use-services';
import { getCurrentDate } from '@/services/clock';

const SMALL_SCREEN_WIDTH = 360;
const LARGE_TEXT_SCALE = 1.3;

export function DeviceStateProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const isSmallScreen = useWindowDimensions().width < SMALL_SCREEN_WIDTH;
  const today = useClockValue(getCurrentDate);
  const timeZone = useClockValue((clock) => clock.getTimeZone());
  const [preferences, setPreferences] = useState(device.getPreferences);

  useEffect(
    () =>
      device.subscribeToForeground(() =>
        // Keeping the previous object when nothing changed avoids re-rendering every screen.
        setPreferences((previous) => replaceEqualDeep(previous, device.getPreferences())),
      ),
    [device],
  );

  const hasLargeText = preferences.fontScale >= LARGE_TEXT_SCALE;
  return (
    <DeviceStateContext value={{ ...preferences, today, timeZone, isSmallScreen, hasLargeText }}>
      {children}
    </DeviceStateContext>
  );
}
