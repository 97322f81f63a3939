import { NativeDateTimePicker } from '@/components/native-date-time-picker';
import { createNativeAdapters } from '@/services/native/native-adapters';

import type { Host } from './host';

export function createPhoneHost(): Host {
  return { adapters: createNativeAdapters(), DateTimePicker: NativeDateTimePicker };
}
