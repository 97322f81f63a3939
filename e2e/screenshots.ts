// Writes every state of every flow to screenshots/<variant>/<state>.png.
import { test } from './app';
import { FLOWS, waitUntilIdle } from './flows';

const DEVICES = [
  { name: '390x844', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: '320x568', viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  {
    name: '320x568-large-text',
    viewport: { width: 320, height: 568 },
    insets: { top: 20 },
    query: '?fontScale=2',
  },
  { name: '820x1180', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
];

const VARIANTS = DEVICES.flatMap((device) =>
  ['en-US', 'ko-KR'].flatMap((locale) =>
    ['light', 'dark'].map((colorScheme) => ({ ...device, locale, colorScheme })),
  ),
);

for (const { name, viewport, insets, query, locale, colorScheme } of VARIANTS) {
  const variantName = `${name}-${locale.slice(0, 2)}-${colorScheme}`;

  test.describe(variantName, () => {
    test.use({ viewport, locale, colorScheme, deviceScaleFactor: 2 });

    for (const runFlow of FLOWS) {
      test(runFlow.name, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await app.openApp(query);
        await page.addStyleTag({
          content: '[data-testid=dev-panel] { display: none } * { outline: none }',
        });

        await runFlow(app, async (stateName) => {
          await waitUntilIdle(page);
          await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
        });
      });
    }
  });
}
