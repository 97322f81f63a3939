import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { NativeDateTimePicker } from '@/components/native-date-time-picker';
import { createCoreServices } from '@/services/core-services';
import { createHttpAds } from '@/services/http/http-ads';
import { createHttpTelemetry } from '@/services/http/http-telemetry';
import { logFailure } from '@/services/log-failure';
import { nativeAdTracking } from '@/services/native/ad-tracking';
import { installGlobalErrorHandler } from '@/services/native/global-error-handler';
import { createNativeAdapters } from '@/services/native/native-adapters';
import { registerReminderAction } from '@/services/reminder-action';
import type { Services } from '@/services/services';

// Module scope: Android's headless task and the screens share these services and their connection.
const coreServices = createCoreServices(createNativeAdapters());
const services: Services = {
  ...coreServices,
  ads: createHttpAds(coreServices, {
    url: process.env.EXPO_PUBLIC_ADS_URL,
    tracking: nativeAdTracking,
  }),
  telemetry: createHttpTelemetry(coreServices, { url: process.env.EXPO_PUBLIC_TELEMETRY_URL }),
  DateTimePicker: NativeDateTimePicker,
};

preventAutoHideAsync().catch(logFailure);
installGlobalErrorHandler(services.telemetry);
registerReminderAction(services);
registerRootComponent(() => createElement(Root, { services }));
