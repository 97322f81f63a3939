import { startLoopbackServer } from '@/test/support/loopback-server';
import { createTestServices } from '@/test/support/services';

import { createHttpTelemetry } from '../http-telemetry';

let server;

beforeEach(async () => {
  server = await startLoopbackServer();
});

afterEach(() => server.stopServer());

async function createTelemetry({ diagnostics = true, ...options } = {}) {
  return createHttpTelemetry(await createTestServices({ settings: { diagnostics } }), {
    url: server.url,
    ...options,
  });
}

function createRequest(name) {
  return {
    method: 'POST',
    body: { name, appVersion: '1.2.3', timestamp: '2027-01-08T06:41:00.000Z' },
  };
}

test('an event is exactly name, appVersion and timestamp', async () => {
  const telemetry = await createTelemetry();
  await telemetry.track('trends_opened');
  expect(server.requests).toEqual([createRequest('trends_opened')]);
});

test.each([
  [new TypeError('amountMl=250'), 'error_type'],
  [Object.assign(new Error(), { name: 'amountMl=250' }), 'error_other'],
  ['amountMl=250', 'error_other'],
])('%s is sent as %s', async (error, expectedName) => {
  const telemetry = await createTelemetry();
  await telemetry.recordError(error);
  expect(server.requests).toEqual([createRequest(expectedName)]);
});

test.each([
  ['diagnostics off', { diagnostics: false }],
  ['no address', { url: undefined }],
])('nothing is sent with %s', async (_name, options) => {
  const telemetry = await createTelemetry(options);
  await telemetry.track('trends_opened');
  expect(server.requests).toEqual([]);
});

test('a failed event is not sent again', async () => {
  server.respond = (response) => response.writeHead(500).end('<html>');
  const telemetry = await createTelemetry();
  await telemetry.track('trends_opened');
  await telemetry.track('export_csv');
  expect(server.requests).toEqual(['trends_opened', 'export_csv'].map(createRequest));
});

test('an event is dropped when the server hangs', async () => {
  server.respond = () => undefined;
  const telemetry = await createTelemetry({ timeoutMs: 100 });
  await expect(telemetry.track('trends_opened')).resolves.toBeUndefined();
});

test('an event is dropped when the connection fails', async () => {
  server.respond = (response) => response.destroy();
  const telemetry = await createTelemetry();
  await expect(telemetry.track('trends_opened')).resolves.toBeUndefined();
});
