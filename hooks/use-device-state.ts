import type { DevicePreferences } from '@/services/device';
import type { LocalDate } from '@/types/model';

import { createRequiredContext } from './required-context';

type DeviceState = DevicePreferences & {
  today: LocalDate;
  timeZone: string;
  isSmallScreen: boolean;
  hasLargeText: boolean;
};

export const [DeviceStateContext, useDeviceState] =
  createRequiredContext<DeviceState>('DeviceStateContext');
