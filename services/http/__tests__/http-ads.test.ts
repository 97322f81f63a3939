import { startLoopbackServer } from '@/test/support/loopback-server';
import { createTestServices } from '@/test/support/services';

import { createHttpAds } from '../http-ads';

const BANNER = {
  title: 'Bottle',
  text: 'Steel',
  imageUrl: 'https://example.com/a.png',
  linkUrl: 'https://example.com/',
};

let server;

beforeEach(async () => {
  server = await startLoopbackServer();
});

afterEach(() => server.stopServer());

async function createAds({ settings, advertisingId = 'id-1', ...options } = {}) {
  const services = await createTestServices({ settings });
  const tracking = { requestPermission: jest.fn(), getAdvertisingId: async () => advertisingId };
  return {
    ...createHttpAds(services, { url: server.url, tracking, ...options }),
    services,
    tracking,
  };
}

test('a valid banner is returned', async () => {
  server.respond = (response) => response.end(JSON.stringify(BANNER));
  const ads = await createAds({ settings: { personalizedAds: true } });
  expect(await ads.loadBanner()).toEqual(BANNER);
});

test('a non-personalized banner has no image, whose host could set a cookie', async () => {
  server.respond = (response) => response.end(JSON.stringify(BANNER));
  const ads = await createAds();
  expect(await ads.loadBanner()).toEqual({ ...BANNER, imageUrl: undefined });
});

test('status 204 means no banner', async () => {
  const ads = await createAds();
  expect(await ads.loadBanner()).toBeNull();
});

test.each([
  [false, 'id-1', { personalized: false }],
  [true, null, { personalized: false }],
  [true, 'id-1', { personalized: true, advertisingId: 'id-1' }],
])(
  'personalizedAds=%s with advertisingId=%s requests %j',
  async (personalizedAds, advertisingId, expected) => {
    const ads = await createAds({ settings: { personalizedAds }, advertisingId });
    await ads.loadBanner();
    expect(server.requests).toEqual([{ method: 'POST', body: { language: 'en', ...expected } }]);
  },
);

test.each([
  ['before consent', { settings: { consentShown: false } }],
  ['without an address', { url: undefined }],
])('no request is made %s', async (_name, options) => {
  const ads = await createAds(options);
  expect(await ads.loadBanner()).toBeNull();
  expect(server.requests).toEqual([]);
});

test.each([
  ['HTML', '<html>', /JSON/],
  ['no title', JSON.stringify({ ...BANNER, title: undefined }), /title/],
  ['an http image', JSON.stringify({ ...BANNER, imageUrl: 'http://example.com/a.png' }), /https/],
  ['a tel link', JSON.stringify({ ...BANNER, linkUrl: 'tel:123' }), /https/],
])('a body with %s is refused', async (_name, body, expectedMessage) => {
  server.respond = (response) => response.end(body);
  const ads = await createAds();
  await expect(ads.loadBanner()).rejects.toThrow(expectedMessage);
});

test('status 500 is refused', async () => {
  server.respond = (response) => response.writeHead(500).end(JSON.stringify(BANNER));
  const ads = await createAds();
  await expect(ads.loadBanner()).rejects.toThrow('status 500');
});

test('a redirect is not followed', async () => {
  server.respond = (response) => response.writeHead(307, { Location: server.url }).end();
  const ads = await createAds();
  await expect(ads.loadBanner()).rejects.toThrow();
  expect(server.requests).toHaveLength(1);
});

test('a response that never ends times out', async () => {
  server.respond = (response) => response.write('{');
  const ads = await createAds({ timeoutMs: 100 });
  await expect(ads.loadBanner()).rejects.toMatchObject({ name: 'AbortError' });
});

test.each([
  [true, 1],
  [false, 0],
])(
  "after saving personalizedAds=%s, the platform's prompt is requested %i times",
  async (personalizedAds, expectedCount) => {
    const { openPrivacyOptions, services, tracking } = await createAds();
    const flow = openPrivacyOptions();
    await services.consent.saveChoices({ personalizedAds, diagnostics: false });
    services.consent.isFormOpen.setValue(false);
    await flow;
    expect(tracking.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);
