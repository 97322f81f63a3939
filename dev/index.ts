import { createCoreServices } from '@/services/core-services';
import { registerReminderAction } from '@/services/reminder-action';
import type { Services } from '@/services/services';
import { createFakeAds } from '@/test/fakes/fake-ads';
import { createFakeTelemetry } from '@/test/fakes/fake-telemetry';
import { createSqlFaults } from '@/test/fakes/sql-faults';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDevCommands } from './commands';
import { DevApp } from './dev-app';
import type { Host } from './host';

// Each host imports modules that the other cannot load, so only one is required.
/* eslint-disable @typescript-eslint/no-require-imports */
const host: Host =
  Platform.OS === 'web'
    ? require('./browser/browser-host').createBrowserHost()
    : require('./phone-host').createPhoneHost();
/* eslint-enable @typescript-eslint/no-require-imports */

const sqlFaults = createSqlFaults();
const coreServices = createCoreServices({
  ...host.adapters,
  openConnection: async () => sqlFaults.wrapConnection(await host.adapters.openConnection()),
});
const ads = createFakeAds(coreServices.consent);
const services: Services = {
  ...coreServices,
  ads,
  telemetry: createFakeTelemetry(),
  DateTimePicker: host.DateTimePicker,
};
const commands = { ...createDevCommands(services, sqlFaults, ads), ...host.commands };

// Lets Playwright run a panel command while a sheet covers the panel.
Object.assign(globalThis, { devCommands: commands });

registerReminderAction(services);
registerRootComponent(() => createElement(DevApp, { services, commands, systemUi: host.systemUi }));
