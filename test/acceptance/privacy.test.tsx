import { createHttpAds } from '@/services/http/http-ads';
import { createHttpTelemetry } from '@/services/http/http-telemetry';
import { isCommit } from '@/test/fakes/sql-faults';
import {
  fillField,
  finishDefaultSetup,
  launchApp,
  pickValue,
  pressControl,
  simulateEvent,
} from '@/test/support/app';
import { readFixture } from '@/test/support/services';

const ADVERTISING_ID = 'advertising-id';
let requestBodies;

/** Installs the production HTTP clients, with every request recorded. */
function installHttpClients(services) {
  requestBodies = [];
  globalThis.fetch = async (_url, { body }) => {
    requestBodies.push(JSON.parse(body));
    return { ok: true, text: async () => '' };
  };
  const tracking = {
    requestPermission: async () => undefined,
    getAdvertisingId: async () => ADVERTISING_ID,
  };
  services.ads = createHttpAds(services, { url: 'https://ads.invalid/', tracking });
  services.telemetry = createHttpTelemetry(services, { url: 'https://telemetry.invalid/' });
}

const ACCEPTED = { personalizedAds: true, diagnostics: true };

async function runEntryFlows(services) {
  for (const label of ['Log 250 ml', 'Undo', 'Custom']) await pressControl(label);
  fillField('Amount', '4321');
  await pickValue('Time', '07:13');
  for (const label of [
    'Save',
    /^4,321 ml, /,
    'Increase: Amount',
    'Save',
    /^4,330 ml, /,
    'Delete',
    'Delete entry',
  ])
    await pressControl(label);
  await simulateEvent(() => services.scheduler.tapAction({ key: 'reminder1500' }));
  services.sqlFaults.shouldFail = isCommit;
  await pressControl('Log 500 ml');
  services.sqlFaults.shouldFail = () => false;
}

async function runOtherFlows(services) {
  services.files.selectFile(readFixture('export.csv'));
  const labels = [
    'History',
    'Trends',
    'Settings',
    'Remind me',
    /^Daily goal, /,
    'Save',
    /^Export JSON/,
    /^Export CSV/,
    /^Import, /,
    'Add 3 drinks',
    'Done',
  ];
  for (const label of labels) await pressControl(label);
  await services.telemetry.recordError(new TypeError('amountMl=4321 at 07:13'));
}

test('no request precedes consent', async () => {
  const services = await launchApp({
    isSetupDone: false,
    prepare: (created) => {
      // The form closes without an answer being stored.
      created.consent.showForm = async () => undefined;
      installHttpClients(created);
    },
  });
  await finishDefaultSetup();
  await runEntryFlows(services);
  await runOtherFlows(services);

  expect(requestBodies).toEqual([]);
});

test('after declining, the only request is one non-personalized banner', async () => {
  const services = await launchApp({ isSetupDone: false, prepare: installHttpClients });
  await finishDefaultSetup();
  expect(requestBodies).toEqual([]);

  await pressControl('No thanks');
  await runEntryFlows(services);
  await runOtherFlows(services);
  expect(requestBodies).toEqual([{ language: 'en', personalized: false }]);
});

test('no entry causes a request', async () => {
  const services = await launchApp({ settings: ACCEPTED, prepare: installHttpClients });
  requestBodies = [];
  await runEntryFlows(services);
  expect(requestBodies).toEqual([]);
});

test('a background launch for a notification action makes no request', async () => {
  await launchApp({
    settings: ACCEPTED,
    prepare: (services) => {
      services.device.appState = 'background';
      installHttpClients(services);
    },
  });
  expect(requestBodies).toEqual([]);
});

test('no request contains an amount, an entry time or an error message', async () => {
  const services = await launchApp({ settings: ACCEPTED, prepare: installHttpClients });
  await runEntryFlows(services);
  jest.setSystemTime(new Date('2027-01-08T11:00:00Z'));
  await runOtherFlows(services);

  const eventNames = [
    'history_opened',
    'trends_opened',
    'settings_opened',
    'reminders_toggled',
    'export_json',
    'export_csv',
    'error_type',
  ];
  expect(requestBodies).toEqual([
    { language: 'en', personalized: true, advertisingId: ADVERTISING_ID },
    ...eventNames.map((name) => ({
      name,
      appVersion: '1.2.3',
      timestamp: expect.stringMatching(/^2027-01-08T11:00:/),
    })),
  ]);
});
