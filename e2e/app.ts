import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { getI18n } from '@/utils/i18n';

const START_TIME = '2027-01-08T15:41:00+09:00';
const DRAG_STEP_COUNT = 12;

/** Drives the preview as a user would. */
function createApp(page, locale) {
  const { t } = getI18n('system', [locale]);
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const pressButton = (name) => getButton(name).click();
  const pressRow = (title) => pressButton(new RegExp(`^${title}(,|$)`));
  const fillField = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const waitUntilSheetCloses = () => expect(page.getByRole('dialog')).toHaveCount(0);

  async function runCommand(group, label) {
    await page.evaluate(
      ([groupName, name]) => globalThis.devCommands[groupName][name](),
      [group, label],
    );
  }

  async function openApp(query = '') {
    await page.goto(`${process.env.PREVIEW_URL}/${query}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
  }

  async function completeSetup({ goal = '2000', presets = [] } = {}) {
    await pressButton(t('setup.continue'));
    await fillField(t('settings.goal'), goal);
    await pressButton(t('setup.continue'));
    for (const [index, preset] of presets.entries()) {
      await fillField(t('settings.quickAmount', { position: index + 1 }), preset);
    }
    await pressButton(t('setup.finish'));
    await pressButton(t('consent.decline'));
    await waitUntilSheetCloses();
  }

  async function saveSheet() {
    await pressButton(t('common.save'));
    await waitUntilSheetCloses();
  }

  async function addCustomDrink(amount, date) {
    await pressButton(t('today.custom'));
    await fillField(t('entryForm.amount'), amount);
    if (date) {
      await pressRow(t('entryForm.date'));
      await fillField(t('entryForm.date'), date);
    }
    await saveSheet();
  }

  async function chooseFile(buttonTitle, file) {
    const chooser = page.waitForEvent('filechooser');
    await pressRow(buttonTitle);
    await (await chooser).setFiles(file);
  }

  async function downloadFile(rowTitle) {
    const download = page.waitForEvent('download');
    await pressRow(rowTitle);
    return readFile(await (await download).path(), 'utf8');
  }

  async function dragElement(locator, { x = 0, y = 0 }) {
    await locator.hover();
    const box = await locator.boundingBox();
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = step / DRAG_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: box.x + box.width / 2 + x * fraction, y: box.y + box.height / 2 + y * fraction },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  return {
    t,
    page,
    getButton,
    pressButton,
    pressRow,
    fillField,
    waitUntilSheetCloses,
    runCommand,
    openApp,
    completeSetup,
    saveSheet,
    addCustomDrink,
    chooseFile,
    downloadFile,
    dragElement,
    entryRows: page.getByRole('button', { name: /^[\d,]+ ?ml, / }),
    logDrink: (amountMl) => pressButton(t('today.logAmount', { amountMl })),
    openTab: (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    reminderSwitch: page.getByRole('switch', { name: t('reminders.toggle') }),
    expectText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
  };
}

export function createCsvFile(lines) {
  return { name: 'drinks.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export const test = base.extend({
  app: async ({ page, locale }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.clock.setFixedTime(START_TIME);
    await runTest(createApp(page, locale));
    expect(pageErrors).toEqual([]);
  },
});
