import { fireEvent, screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  fillField,
  finishDefaultSetup,
  launchApp,
  pressControl,
  relaunchApp,
} from '@/test/support/app';
import { addDrink, readEntries } from '@/test/support/services';

function queryBanner() {
  return screen.queryByLabelText(/^Ad: /);
}

test.each(['fail', 'hang'])(
  'check 12: when ads %s, logging, editing and deleting work',
  async (bannerBehavior) => {
    const services = await launchApp({
      prepare: async (created) => {
        created.ads.bannerBehavior = bannerBehavior;
        await addDrink(created, 500, '2027-01-08T08:00:00+09:00');
      },
    });
    const entriesBefore = await readEntries(services);

    await pressControl('Log 250 ml');
    await pressControl('250 ml, 3:41 PM');
    fillField('Amount', '150');
    for (const label of ['Save', '150 ml, 3:41 PM', 'Delete', 'Delete entry'])
      await pressControl(label);

    expect(queryBanner()).toBeNull();
    expect(await readEntries(services)).toEqual(entriesBefore);
  },
);

test('the consent form appears after Setup, with both choices off', async () => {
  await launchApp({ isSetupDone: false });
  expectNoText('Your privacy choices');

  await finishDefaultSetup();
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

test.each(['No thanks', 'Save choices', 'Close'])(
  'after "%s" the form does not return',
  async (label) => {
    const services = await launchApp({ settings: { consentShown: false } });
    await pressControl(label);
    await relaunchApp(services);
    expectNoText('Your privacy choices');
  },
);

test('"No thanks" declines a choice that was switched on', async () => {
  const { settings } = await launchApp({ settings: { consentShown: false } });
  await pressControl('Anonymous diagnostics');
  await pressControl('No thanks');
  expect(await settings.readSettings()).toMatchObject({ diagnostics: false });
});

test('a failed consent form loads no ad and is shown at the next launch', async () => {
  const services = await launchApp({
    settings: { consentShown: false },
    prepare: ({ ads }) => (ads.consentBehavior = 'fail'),
  });
  expect(services.ads.loadCount).toBe(0);

  await relaunchApp(services);
  expectText('Your privacy choices');
});

test('closing the form from Settings keeps the saved choices', async () => {
  await launchApp({ settings: { diagnostics: true } });
  for (const label of ['Settings', 'Ad privacy options', 'Close', 'Ad privacy options'])
    await pressControl(label);
  expect(screen.getByRole('switch', { name: 'Anonymous diagnostics' })).toBeChecked();
});

test('the banner opens its link', async () => {
  const { device } = await launchApp();
  await pressControl(/^Ad: /);
  expect(device.openedUrls).toEqual(['https://example.com/']);
});

test('the banner is only on Today', async () => {
  await launchApp();
  await pressControl('History');
  expect(queryBanner()).toBeNull();
});

test('the slot collapses when the image fails', async () => {
  await launchApp({ prepare: ({ ads }) => (ads.banner.imageUrl = 'https://example.com/a.png') });
  fireEvent(screen.getByTestId('banner-image'), 'error');
  expect(queryBanner()).toBeNull();
});
